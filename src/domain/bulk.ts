import {MAX_BULK_VEHICLE_COUNT} from './limits';
import type {Task, TaskCategory} from './task';
import type {Vehicle} from './vehicle';
import {getVehicleTypeSpec} from './vehicleTypes';

export interface BulkStatePlan {
  targets: Vehicle[];
  rentedVehicles: Vehicle[];
}

export interface BulkTaskPlan {
  targets: Vehicle[];
  /** Eligible vehicles beyond `MAX_BULK_VEHICLE_COUNT`, left for the next batch. */
  deferredCount: number;
  /** Vehicles that already have an open task of the category. */
  duplicates: Vehicle[];
  /** Vehicles of a type to which the category does not apply. */
  inapplicable: Vehicle[];
}

export function planBulkState(
  vehicles: readonly Vehicle[],
  includesRented: boolean,
): BulkStatePlan {
  const isRented = (vehicle: Vehicle) => vehicle.rentalStatus === 'rented';
  return {
    targets: vehicles.filter(vehicle => includesRented || !isRented(vehicle)),
    rentedVehicles: vehicles.filter(isRented),
  };
}

/** A null `category`, which is not chosen yet, skips no vehicle. */
export function planBulkTasks(
  vehicles: readonly Vehicle[],
  category: TaskCategory | null,
  openTasksByVehicleId: ReadonlyMap<string, readonly Task[]>,
): BulkTaskPlan {
  const plan: BulkTaskPlan = {
    targets: [],
    deferredCount: 0,
    duplicates: [],
    inapplicable: [],
  };
  for (const vehicle of vehicles) {
    const openTasks = openTasksByVehicleId.get(vehicle.id) ?? [];
    const {hasSwappableBattery} = getVehicleTypeSpec(vehicle.type);
    if (category === 'battery_swap' && !hasSwappableBattery) {
      plan.inapplicable.push(vehicle);
    } else if (openTasks.some(task => task.category === category)) {
      plan.duplicates.push(vehicle);
    } else if (plan.targets.length < MAX_BULK_VEHICLE_COUNT) {
      plan.targets.push(vehicle);
    } else {
      plan.deferredCount += 1;
    }
  }
  return plan;
}

/** Returns the value that all of `values` share, or undefined. */
export function getCommonValue<Value>(values: Value[]): Value | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}
