import type {StateId} from '../../../src/domain/vehicleState';
import type {VehicleType} from '../../../src/domain/vehicleTypes';

/** The number of generated vehicles in each state. */
export type StateCounts = Partial<Record<StateId, number>>;

export const RIVER_NORTH_STATE_COUNTS: StateCounts = {
  available: 222,
  in_rental: 30,
  low_battery_ok: 17,
  reserved_ops: 3,
  needs_cleaning: 4,
  needs_swap: 12,
  in_inspection: 2,
  in_maintenance: 3,
  in_workshop: 5,
  charging: 9,
  out_of_zone: 3,
  needs_relocation: 5,
  in_transit: 3,
  in_storage: 5,
  damaged: 2,
  vandalised: 1,
  lost: 1,
  iot_fault: 2,
  retired: 3,
  new_unregistered: 2,
  on_hold: 2,
};

export const HYDE_PARK_STATE_COUNTS: StateCounts = {
  available: 19,
  in_rental: 3,
  low_battery_ok: 1,
  needs_swap: 3,
  needs_cleaning: 1,
  needs_relocation: 2,
  retired: 1,
};

export const BATTERY_RANGES: Partial<
  Record<StateId, {min: number; max: number}>
> = {
  low_battery_ok: {min: 15, max: 29},
  needs_swap: {min: 2, max: 14},
  charging: {min: 10, max: 75},
  lost: {min: 0, max: 0},
  new_unregistered: {min: 100, max: 100},
};

export const TYPE_WEIGHTS: {value: VehicleType; weight: number}[] = [
  {value: 'scooter', weight: 46},
  {value: 'ebike', weight: 30},
  {value: 'moped', weight: 14},
  {value: 'car', weight: 10},
];
