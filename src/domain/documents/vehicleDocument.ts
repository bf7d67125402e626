import {parsePosition} from '../geo';
import {CHARGE_STATUSES, RENTAL_STATUSES, type Vehicle} from '../vehicle';
import {STATE_IDS, type StateId} from '../vehicleState';
import {VEHICLE_TYPES} from '../vehicleTypes';
import {readEnum, readString, readTime, type DocumentFields} from './fields';

export function readStateId(value: unknown): StateId {
  return readEnum(value, STATE_IDS) ?? 'unknown';
}

/** Trackers report a negative level for "no reading" and can exceed 100. */
function readBatteryPct(value: unknown): number | null {
  return typeof value === 'number' && value >= 0
    ? Math.min(100, Math.round(value))
    : null;
}

/** Returns null when `branchId`, `depotId`, `code` or `type` is unusable. */
export function parseVehicle(
  id: string,
  fields: DocumentFields,
): Vehicle | null {
  const branchId = readString(fields.branchId);
  const depotId = readString(fields.depotId);
  const code = readString(fields.code);
  const type = readEnum(fields.type, VEHICLE_TYPES);
  if (!branchId || !depotId || !code || !type) {
    return null;
  }
  return {
    id,
    branchId,
    depotId,
    code,
    type,
    stateId: readStateId(fields.stateId),
    stateChangedAt: readTime(fields.stateChangedAt) ?? 0,
    stateChangedBy: readString(fields.stateChangedBy),
    batteryPct: readBatteryPct(fields.batteryPct),
    chargeStatus: readEnum(fields.chargeStatus, CHARGE_STATUSES) ?? 'unknown',
    rentalStatus: readEnum(fields.rentalStatus, RENTAL_STATUSES) ?? 'available',
    position: parsePosition(fields.lat, fields.lng),
    lastSeenAt: readTime(fields.lastSeenAt),
    bleId: readString(fields.bleId),
    bleKeyRef: readString(fields.bleKeyRef),
    updatedAt: readTime(fields.updatedAt) ?? 0,
  };
}
