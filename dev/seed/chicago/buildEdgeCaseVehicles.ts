import type {LatLng} from '../../../src/domain/geo';
import {HOUR_MS} from '../../../src/domain/time';
import {offsetPosition} from '../geometry';
import type {VehicleSpec} from '../seed.types';
import {SHOWCASE_CODES} from '../showcaseVehicles';
import type {StreetLocator} from './buildShowcaseVehicles';

const CLUSTER_VEHICLE_COUNT = 45;
const STACKED_VEHICLE_COUNT = 10;
const CLUSTER_COLUMN_COUNT = 9;
const DISTANT_POSITION: LatLng = {lat: 41.3083, lng: -73.1};

/** Scooters in rows 1.5 m apart, the first ten exactly on `center`. */
function buildDenseCluster(center: LatLng): VehicleSpec[] {
  const [prefix, firstNumber] = SHOWCASE_CODES.stacked.split('-');
  return Array.from({length: CLUSTER_VEHICLE_COUNT}, (_, index) => ({
    code: `${prefix}-${Number(firstNumber) + index}`,
    type: 'scooter',
    stateId: 'available',
    batteryPct: 100 - ((index * 7) % 40),
    position:
      index < STACKED_VEHICLE_COUNT
        ? center
        : offsetPosition(
            center,
            (index % CLUSTER_COLUMN_COUNT) * 1.5,
            Math.floor(index / CLUSTER_COLUMN_COUNT) * 1.5,
          ),
  }));
}

export function buildEdgeCaseVehicles(
  locateStreet: StreetLocator,
): VehicleSpec[] {
  return [
    ...buildDenseCluster(locateStreet(-60, -440)),
    {
      code: SHOWCASE_CODES.withoutPosition,
      type: 'scooter',
      stateId: 'missing_gps',
      batteryPct: 33,
      position: null,
      tasks: [
        {
          category: 'search',
          note: 'The last ride ended in a parking garage on Kinzie Street.',
        },
      ],
    },
    {
      code: SHOWCASE_CODES.withStalePosition,
      type: 'ebike',
      stateId: 'missing_gps',
      batteryPct: 49,
      position: locateStreet(-240, -180),
      lastSeenAgeMs: 6 * HOUR_MS,
    },
    {
      code: SHOWCASE_CODES.distant,
      type: 'moped',
      stateId: 'stolen',
      batteryPct: 21,
      position: DISTANT_POSITION,
    },
  ];
}
