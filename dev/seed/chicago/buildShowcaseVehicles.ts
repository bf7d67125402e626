import type {LatLng} from '../../../src/domain/geo';
import {MINUTE_MS} from '../../../src/domain/time';
import type {VehicleSpec} from '../seed.types';
import {SHOWCASE_CODES} from '../showcaseVehicles';
import {SHOWCASE_REPORTS} from './showcaseReports';
import {SHOWCASE_TASKS} from './showcaseTasks';

/** Returns the street position nearest to an offset from the user. */
export type StreetLocator = (eastMeters: number, northMeters: number) => LatLng;

export function buildShowcaseVehicles(
  locateStreet: StreetLocator,
): VehicleSpec[] {
  return [
    {
      code: SHOWCASE_CODES.scooter,
      type: 'scooter',
      stateId: 'needs_swap',
      batteryPct: 12,
      position: locateStreet(0, 120),
      lastSeenAgeMs: 2 * MINUTE_MS,
      previousStateIds: [
        'low_battery_ok',
        'available',
        'needs_cleaning',
        'available',
        'in_inspection',
        'in_workshop',
        'damaged',
        'available',
      ],
      rentalPhotos: 'day',
      tasks: SHOWCASE_TASKS.scooter,
      reports: SHOWCASE_REPORTS.scooter,
    },
    {
      code: SHOWCASE_CODES.ebike,
      type: 'ebike',
      stateId: 'available',
      batteryPct: 76,
      position: locateStreet(-190, 0),
      rentalPhotos: 'day',
      tasks: SHOWCASE_TASKS.ebike,
      reports: SHOWCASE_REPORTS.ebike,
    },
    {
      code: SHOWCASE_CODES.moped,
      type: 'moped',
      stateId: 'damaged',
      batteryPct: 54,
      position: locateStreet(250, 90),
      rentalPhotos: 'night',
      reports: SHOWCASE_REPORTS.moped,
    },
    {
      code: SHOWCASE_CODES.car,
      type: 'car',
      stateId: 'needs_cleaning',
      batteryPct: 71,
      position: locateStreet(250, -260),
      rentalPhotos: 'day',
      tasks: SHOWCASE_TASKS.car,
      reports: SHOWCASE_REPORTS.car,
    },
    {
      code: SHOWCASE_CODES.available,
      type: 'scooter',
      stateId: 'available',
      batteryPct: 93,
      position: locateStreet(0, -70),
      rentalPhotos: 'night',
    },
    {
      code: SHOWCASE_CODES.rented,
      type: 'ebike',
      stateId: 'in_rental',
      batteryPct: 88,
      position: locateStreet(-120, 170),
    },
    {
      code: SHOWCASE_CODES.withoutRentalPhotos,
      type: 'scooter',
      stateId: 'available',
      batteryPct: 67,
      position: locateStreet(130, -90),
      rentalPhotos: 'none',
    },
    {
      code: SHOWCASE_CODES.withoutBatteryReading,
      type: 'car',
      stateId: 'available',
      batteryPct: null,
      position: locateStreet(-340, 90),
    },
    {
      code: SHOWCASE_CODES.withTaskInProgress,
      type: 'ebike',
      stateId: 'in_maintenance',
      batteryPct: 58,
      position: locateStreet(130, 400),
      tasks: SHOWCASE_TASKS.inProgress,
    },
    {
      code: SHOWCASE_CODES.withReleasedTask,
      type: 'scooter',
      stateId: 'needs_relocation',
      batteryPct: 46,
      position: locateStreet(-380, 280),
      tasks: SHOWCASE_TASKS.released,
    },
    {
      code: SHOWCASE_CODES.scooterInspection,
      type: 'scooter',
      stateId: 'in_inspection',
      batteryPct: 81,
      position: locateStreet(500, 290),
      tasks: SHOWCASE_TASKS.inspection,
    },
    {
      code: SHOWCASE_CODES.mopedInspection,
      type: 'moped',
      stateId: 'in_inspection',
      batteryPct: 64,
      position: locateStreet(0, 720),
      tasks: SHOWCASE_TASKS.inspection,
      reports: SHOWCASE_REPORTS.mopedInspection,
    },
    {
      code: SHOWCASE_CODES.carInspection,
      type: 'car',
      stateId: 'in_inspection',
      batteryPct: 85,
      position: locateStreet(720, 0),
      tasks: SHOWCASE_TASKS.inspection,
    },
    {
      code: SHOWCASE_CODES.damagedScooter,
      type: 'scooter',
      stateId: 'damaged',
      batteryPct: 39,
      position: locateStreet(370, 620),
      reports: SHOWCASE_REPORTS.damagedScooter,
    },
    {
      code: SHOWCASE_CODES.damagedEbike,
      type: 'ebike',
      stateId: 'damaged',
      batteryPct: 42,
      position: locateStreet(620, -350),
      reports: SHOWCASE_REPORTS.damagedEbike,
    },
  ];
}
