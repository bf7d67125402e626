import type {Faker} from '@faker-js/faker';
import {getDistanceMeters, type LatLng} from '../../../src/domain/geo';
import {isBatteryLow} from '../../../src/domain/vehicle';
import type {StateId} from '../../../src/domain/vehicleState';
import {getVehicleTypeSpec} from '../../../src/domain/vehicleTypes';
import {generateTasks} from '../generateTasks';
import {offsetPosition} from '../geometry';
import {MAIN_BRANCH_ID} from '../operators';
import type {FleetFeed} from '../readFleetFeed';
import type {DepotSpec, FleetSpec, VehicleSpec} from '../seed.types';
import {createCodeGenerator} from '../vehicleCodes';
import {buildGeofence, findDensestPosition} from './feedGeography';
import type {FeedVehicle} from './parseFeedVehicles';

const SWAP_TASK_COUNT = 8;
/** One available vehicle receives the task of each of these states. */
const ROUTINE_TASK_STATE_IDS: StateId[] = [
  'in_inspection',
  'needs_cleaning',
  'needs_relocation',
  'in_maintenance',
];

function inferStateId({isDisabled, batteryPct, type}: FeedVehicle): StateId {
  if (!isBatteryLow(batteryPct)) {
    return isDisabled ? 'on_hold' : 'available';
  }
  if (!isDisabled) {
    return 'low_battery_ok';
  }
  return getVehicleTypeSpec(type).hasSwappableBattery
    ? 'needs_swap'
    : 'on_hold';
}

/** Sets `tasks` on a few of the `vehicles` nearest to `userPosition`. */
function assignTasks(
  faker: Faker,
  vehicles: VehicleSpec[],
  userPosition: LatLng,
): void {
  const nearestFirst = vehicles
    .flatMap(vehicle =>
      vehicle.position
        ? {vehicle, distance: getDistanceMeters(vehicle.position, userPosition)}
        : [],
    )
    .sort((first, second) => first.distance - second.distance)
    .map(({vehicle}) => vehicle);
  const available = nearestFirst.filter(({stateId}) => stateId === 'available');
  const swappable = nearestFirst.filter(
    ({batteryPct, type}) =>
      isBatteryLow(batteryPct) && getVehicleTypeSpec(type).hasSwappableBattery,
  );
  for (const vehicle of swappable.slice(0, SWAP_TASK_COUNT)) {
    vehicle.tasks = generateTasks(faker, 'needs_swap', MAIN_BRANCH_ID);
  }
  ROUTINE_TASK_STATE_IDS.forEach((stateId, index) => {
    const vehicle = available[index];
    if (vehicle) {
      vehicle.tasks = generateTasks(faker, stateId, MAIN_BRANCH_ID);
    }
  });
}

/** Returns `fleet` with the vehicles of `feed` as its main branch's only depot. */
export function replaceMainBranch(
  faker: Faker,
  fleet: FleetSpec,
  feed: FleetFeed,
): FleetSpec {
  const positions = feed.vehicles.flatMap(({position}) => position ?? []);
  const center = findDensestPosition(positions) ?? fleet.userPosition;
  // The offset keeps the user's location marker clear of the vehicle at `center`.
  const userPosition = offsetPosition(center, 30, -30);
  const generateCode = createCodeGenerator();
  const vehicles = feed.vehicles.map(vehicle => ({
    ...vehicle,
    code: generateCode(vehicle.type),
    stateId: inferStateId(vehicle),
  }));
  assignTasks(faker, vehicles, userPosition);
  const depot: DepotSpec = {
    branchId: MAIN_BRANCH_ID,
    depotId: 'depot-feed',
    name: feed.name,
    geofence: buildGeofence(positions, center),
    vehicles,
  };
  return {
    userPosition,
    branches: fleet.branches.map(branch =>
      branch.id === MAIN_BRANCH_ID
        ? {...branch, name: 'Imported fleet'}
        : branch,
    ),
    depots: [
      depot,
      ...fleet.depots.filter(({branchId}) => branchId !== MAIN_BRANCH_ID),
    ],
  };
}
