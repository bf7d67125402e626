import type {TFunction} from 'i18next';
import type {Vehicle} from '../../domain/vehicle';

const MAX_LISTED_CODE_COUNT = 3;

/** Returns a list such as "SC-1501, SC-1502, SC-1503 and 7 more". */
export function formatVehicleCodes(vehicles: Vehicle[], t: TFunction): string {
  const codes = vehicles
    .slice(0, MAX_LISTED_CODE_COUNT)
    .map(vehicle => vehicle.code)
    .join(', ');
  const remainingCount = vehicles.length - MAX_LISTED_CODE_COUNT;
  return remainingCount > 0
    ? t('bulk.moreCodes', {codes, count: remainingCount})
    : codes;
}
