import {parsePosition} from '../../../src/domain/geo';
import type {Vehicle} from '../../../src/domain/vehicle';
import type {VehicleType} from '../../../src/domain/vehicleTypes';
import {validateGbfsFeed, type GbfsVehicle} from './gbfsSchema';

export interface FeedVehicle extends Pick<
  Vehicle,
  'type' | 'position' | 'batteryPct'
> {
  isReserved: boolean;
  isDisabled: boolean;
}

/** The first match wins. */
const TYPE_PATTERNS: [VehicleType, RegExp][] = [
  ['moped', /moped|motor.?(scooter|cycle|bike)/],
  ['scooter', /scooter/],
  ['car', /(?<![a-z])(e?car|van)s?(?![a-z])/],
];
const FUEL_PATTERN = /combustion|diesel|hybrid|hydrogen/;

function getTypeLabel(entry: GbfsVehicle): string {
  return [entry.form_factor, entry.vehicle_type, entry.vehicle_type_id]
    .map(label =>
      String(label ?? '')
        .trim()
        .toLowerCase(),
    )
    .join(' ');
}

/** GBFS treats a vehicle of unspecified type as a bicycle. */
function inferType(entry: GbfsVehicle): VehicleType {
  const label = getTypeLabel(entry);
  return (
    TYPE_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? 'ebike'
  );
}

function hasBattery(entry: GbfsVehicle): boolean {
  return !FUEL_PATTERN.test(getTypeLabel(entry));
}

/** The longest range of a type stands for a full battery of that type. */
function getFullRanges(entries: GbfsVehicle[]): Map<VehicleType, number> {
  const fullRanges = new Map<VehicleType, number>();
  for (const entry of entries.filter(hasBattery)) {
    const type = inferType(entry);
    fullRanges.set(
      type,
      Math.max(fullRanges.get(type) ?? 0, entry.current_range_meters ?? 0),
    );
  }
  return fullRanges;
}

function convertToPercent(
  level: number | undefined,
  fullLevel: number | undefined,
): number | null {
  return level !== undefined && level >= 0 && fullLevel
    ? Math.min(100, Math.round((100 * level) / fullLevel))
    : null;
}

export function parseFeedVehicles(feed: unknown): FeedVehicle[] {
  const entries = validateGbfsFeed(feed);
  const fullRanges = getFullRanges(entries);
  // GBFS defines `current_fuel_percent` from 0 to 1, but some feeds use 0 to 100.
  const fullFuelLevel = entries.some(
    entry => (entry.current_fuel_percent ?? 0) >= 2,
  )
    ? 100
    : 1;
  return entries.map(entry => {
    const type = inferType(entry);
    const batteryPct =
      convertToPercent(entry.current_fuel_percent, fullFuelLevel) ??
      convertToPercent(entry.current_range_meters, fullRanges.get(type));
    return {
      type,
      position: parsePosition(entry.lat, entry.lon),
      batteryPct: hasBattery(entry) ? batteryPct : null,
      isReserved: entry.is_reserved,
      isDisabled: entry.is_disabled,
    };
  });
}
