import type {Task, TaskCategory} from './task';
import {LOW_BATTERY_PCT, type Vehicle} from './vehicle';
import type {VehicleGroup} from './vehicleGroup';
import {
  createCategoryCounts,
  getStateCategory,
  type StateCategory,
} from './vehicleState';
import type {VehicleType} from './vehicleTypes';

/** Both bounds are inclusive. */
export interface BatteryRange {
  minPct: number;
  maxPct: number;
}

/** `any` requires an open task of any category; `off` requires none. */
export type TaskCriterion = TaskCategory | 'any' | 'off';

/** A vehicle must pass every criterion. An empty list passes every vehicle. */
export interface VehicleFilter {
  stateCategories: StateCategory[];
  vehicleTypes: VehicleType[];
  batteryRange: BatteryRange;
  taskCategory: TaskCriterion;
}

export const FULL_BATTERY_RANGE: BatteryRange = {minPct: 0, maxPct: 100};
export const LOW_BATTERY_RANGE: BatteryRange = {
  minPct: 0,
  maxPct: LOW_BATTERY_PCT - 1,
};

export const EMPTY_FILTER: VehicleFilter = {
  stateCategories: [],
  vehicleTypes: [],
  batteryRange: FULL_BATTERY_RANGE,
  taskCategory: 'off',
};

export function areRangesEqual(
  first: BatteryRange,
  second: BatteryRange,
): boolean {
  return first.minPct === second.minPct && first.maxPct === second.maxPct;
}

export function countActiveCriteria(filter: VehicleFilter): number {
  return [
    filter.stateCategories.length > 0,
    filter.vehicleTypes.length > 0,
    !areRangesEqual(filter.batteryRange, FULL_BATTERY_RANGE),
    filter.taskCategory !== 'off',
  ].filter(Boolean).length;
}

/** Returns the IDs of the vehicles that pass `criterion`, or null when all do. */
export function findVehicleIdsWithTask(
  openTasks: Task[],
  criterion: TaskCriterion,
): Set<string> | null {
  if (criterion === 'off') {
    return null;
  }
  return new Set(
    openTasks
      .filter(({category}) => criterion === 'any' || category === criterion)
      .map(({vehicleId}) => vehicleId),
  );
}

/**
 * Returns the vehicles that pass `filter`. The counts ignore its state
 * categories, so each tells how many vehicles selecting that category shows.
 */
export function filterVehicles(
  vehicles: Vehicle[],
  {stateCategories, vehicleTypes, batteryRange}: VehicleFilter,
  vehicleIdsWithTask: Set<string> | null,
): VehicleGroup {
  const {minPct, maxPct} = batteryRange;
  const allowsAnyBattery = areRangesEqual(batteryRange, FULL_BATTERY_RANGE);
  const categoryCounts = createCategoryCounts();
  const matchingVehicles: Vehicle[] = [];

  for (const vehicle of vehicles) {
    const {batteryPct} = vehicle;
    const passesBattery =
      allowsAnyBattery ||
      (batteryPct !== null && batteryPct >= minPct && batteryPct <= maxPct);
    const passesType =
      vehicleTypes.length === 0 || vehicleTypes.includes(vehicle.type);
    const passesTask = vehicleIdsWithTask?.has(vehicle.id) ?? true;
    if (passesBattery && passesType && passesTask) {
      const category = getStateCategory(vehicle.stateId);
      categoryCounts[category] += 1;
      if (stateCategories.length === 0 || stateCategories.includes(category)) {
        matchingVehicles.push(vehicle);
      }
    }
  }
  return {vehicles: matchingVehicles, categoryCounts};
}
