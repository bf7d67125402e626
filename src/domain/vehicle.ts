import type {LatLng} from './geo';
import type {StateId} from './vehicleState';
import type {VehicleType} from './vehicleTypes';

export const CHARGE_STATUSES = ['charging', 'not_charging', 'unknown'] as const;
export type ChargeStatus = (typeof CHARGE_STATUSES)[number];

export const RENTAL_STATUSES = ['available', 'rented', 'reserved'] as const;
export type RentalStatus = (typeof RENTAL_STATUSES)[number];

export const LOW_BATTERY_PCT = 20;

/** Times in domain types are epoch milliseconds on the server's clock. */
export interface Vehicle {
  id: string;
  branchId: string;
  depotId: string;
  code: string;
  type: VehicleType;
  stateId: StateId;
  /** Orders state changes. Telemetry advances only `updatedAt`. */
  stateChangedAt: number;
  stateChangedBy: string | null;
  batteryPct: number | null;
  chargeStatus: ChargeStatus;
  rentalStatus: RentalStatus;
  position: LatLng | null;
  lastSeenAt: number | null;
  bleId: string | null;
  bleKeyRef: string | null;
  updatedAt: number;
}

export interface Rental {
  id: string;
  vehicleId: string;
  endedAt: number;
  photoIds: string[];
}

export function isBatteryLow(batteryPct: number | null): boolean {
  return batteryPct !== null && batteryPct < LOW_BATTERY_PCT;
}
