import {isBatteryLow, type Vehicle} from './vehicle';
import type {StateId} from './vehicleState';
import {getVehicleTypeSpec} from './vehicleTypes';

export const LIKELY_STATE_COUNT = 3;

/** The states that most often follow each state, most frequent first. */
const SUCCESSORS_BY_STATE_ID: Record<StateId, StateId[]> = {
  available: ['needs_cleaning', 'needs_relocation', 'damaged'],
  reserved_ops: ['available', 'in_inspection', 'in_transit'],
  in_rental: ['available', 'needs_cleaning', 'damaged'],
  low_battery_ok: ['needs_swap', 'available', 'in_transit'],
  needs_cleaning: ['available', 'in_transit', 'damaged'],
  needs_swap: ['available', 'in_transit', 'damaged'],
  in_inspection: ['available', 'in_workshop', 'damaged'],
  in_maintenance: ['available', 'in_workshop', 'in_transit'],
  in_workshop: ['available', 'in_storage', 'in_transit'],
  charging: ['available', 'in_storage', 'in_transit'],
  out_of_zone: ['in_transit', 'available', 'lost'],
  needs_relocation: ['in_transit', 'available', 'damaged'],
  in_transit: ['available', 'in_workshop', 'in_storage'],
  in_storage: ['in_transit', 'available', 'charging'],
  missing_gps: ['available', 'iot_fault', 'lost'],
  damaged: ['in_transit', 'in_workshop', 'in_inspection'],
  vandalised: ['in_transit', 'in_workshop', 'needs_cleaning'],
  stolen: ['in_inspection', 'in_transit', 'retired'],
  lost: ['in_inspection', 'in_transit', 'stolen'],
  iot_fault: ['in_inspection', 'in_transit', 'in_workshop'],
  retired: ['in_storage', 'in_transit', 'in_inspection'],
  new_unregistered: ['in_inspection', 'in_storage', 'available'],
  on_hold: ['available', 'in_inspection', 'in_storage'],
  unknown: ['available', 'in_inspection', 'missing_gps'],
};

/** States from which a low battery makes recharging the next step. */
const RECHARGEABLE_STATE_IDS: readonly StateId[] = [
  'available',
  'reserved_ops',
  'in_rental',
  'low_battery_ok',
  'needs_cleaning',
  'in_inspection',
  'in_maintenance',
];

/** Returns `LIKELY_STATE_COUNT` distinct states other than `stateId`. */
export function getLikelyStateIds({
  stateId,
  type,
  batteryPct,
}: Pick<Vehicle, 'stateId' | 'type' | 'batteryPct'>): StateId[] {
  const rechargeStateId = getVehicleTypeSpec(type).hasSwappableBattery
    ? 'needs_swap'
    : 'charging';
  const stateIds = SUCCESSORS_BY_STATE_ID[stateId].map(successorId =>
    successorId === 'needs_swap' ? rechargeStateId : successorId,
  );
  if (isBatteryLow(batteryPct) && RECHARGEABLE_STATE_IDS.includes(stateId)) {
    stateIds.unshift(rechargeStateId);
  }
  return [...new Set(stateIds)].slice(0, LIKELY_STATE_COUNT);
}
