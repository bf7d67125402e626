import type {Vehicle} from './vehicle';
import {
  createCategoryCounts,
  getStateCategory,
  type CategoryCounts,
  type StateId,
} from './vehicleState';

export interface DepotKpis {
  vehicleCount: number;
  /** Vehicles that are not retired: the denominator of `availabilityPct`. */
  activeCount: number;
  availableCount: number;
  availableStateIds: StateId[];
  availabilityPct: number | null;
  averageBatteryPct: number | null;
  openTaskVehicleCount: number;
  categoryCounts: CategoryCounts;
}

export interface DepotKpiInput {
  vehicles: readonly Pick<Vehicle, 'id' | 'stateId' | 'batteryPct'>[];
  openTaskVehicleIds: ReadonlySet<string>;
  availableStateIds: StateId[];
}

function divideToOneDecimal(dividend: number, divisor: number): number | null {
  return divisor === 0 ? null : Math.round((dividend * 10) / divisor) / 10;
}

export function computeDepotKpis({
  vehicles,
  openTaskVehicleIds,
  availableStateIds,
}: DepotKpiInput): DepotKpis {
  const categoryCounts = createCategoryCounts();
  for (const vehicle of vehicles) {
    categoryCounts[getStateCategory(vehicle.stateId)] += 1;
  }
  const activeVehicles = vehicles.filter(({stateId}) => stateId !== 'retired');
  const availableCount = activeVehicles.filter(({stateId}) =>
    availableStateIds.includes(stateId),
  ).length;
  const batteryLevels = vehicles.flatMap(({batteryPct}) => batteryPct ?? []);
  const batterySum = batteryLevels.reduce((sum, level) => sum + level, 0);

  return {
    vehicleCount: vehicles.length,
    activeCount: activeVehicles.length,
    availableCount,
    availableStateIds,
    availabilityPct: divideToOneDecimal(
      availableCount * 100,
      activeVehicles.length,
    ),
    averageBatteryPct: divideToOneDecimal(batterySum, batteryLevels.length),
    openTaskVehicleCount: vehicles.filter(({id}) => openTaskVehicleIds.has(id))
      .length,
    categoryCounts,
  };
}
