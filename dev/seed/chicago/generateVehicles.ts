import type {Faker} from '@faker-js/faker';
import {getDistanceMeters, type LatLng} from '../../../src/domain/geo';
import {parseGeofence} from '../../../src/domain/geofence';
import {DAY_MS} from '../../../src/domain/time';
import {STATE_IDS, type StateId} from '../../../src/domain/vehicleState';
import {
  getVehicleTypeSpec,
  type VehicleType,
} from '../../../src/domain/vehicleTypes';
import {generateTasks} from '../generateTasks';
import {isInsideGeofence, offsetPosition} from '../geometry';
import type {DepotSpec, VehicleSpec} from '../seed.types';
import type {CodeGenerator} from '../vehicleCodes';
import {DEMAND_CENTERS} from './geography';
import {BATTERY_RANGES, TYPE_WEIGHTS, type StateCounts} from './stateProfiles';

const DEMAND_RADIUS_METERS = 150;
const PEAK_DEMAND_WEIGHT = 20;
const MAX_OUT_OF_ZONE_METERS = 400;
const DEFAULT_BATTERY_RANGE = {min: 32, max: 100};
const TASK_PROBABILITY = 0.6;

export interface GeneratorSources {
  faker: Faker;
  streetPositions: LatLng[];
  generateCode: CodeGenerator;
}

function getDemandWeight(position: LatLng): number {
  const distance = Math.min(
    ...DEMAND_CENTERS.map(center => getDistanceMeters(center, position)),
  );
  return 1 + PEAK_DEMAND_WEIGHT * Math.exp(-distance / DEMAND_RADIUS_METERS);
}

/** A weighted shuffle: positions near a demand centre tend to come first. */
function shuffleByDemand(faker: Faker, positions: LatLng[]): LatLng[] {
  return positions
    .map(position => ({
      position,
      sortKey: faker.number.float() ** (1 / getDemandWeight(position)),
    }))
    .sort((first, second) => second.sortKey - first.sortKey)
    .map(({position}) => position);
}

function generateType(faker: Faker, stateId: StateId): VehicleType {
  return faker.helpers.weightedArrayElement(
    TYPE_WEIGHTS.filter(
      ({value}) =>
        stateId !== 'needs_swap' ||
        getVehicleTypeSpec(value).hasSwappableBattery,
    ),
  );
}

function generateBatteryPct(
  faker: Faker,
  type: VehicleType,
  stateId: StateId,
): number | null {
  const range = BATTERY_RANGES[stateId];
  const hasCombustionEngine =
    type === 'car' && !range && faker.datatype.boolean(0.3);
  return hasCombustionEngine
    ? null
    : faker.number.int(range ?? DEFAULT_BATTERY_RANGE);
}

export function generateVehicles(
  {faker, streetPositions, generateCode}: GeneratorSources,
  depot: Omit<DepotSpec, 'vehicles'>,
  stateCounts: StateCounts,
): VehicleSpec[] {
  const geofence = parseGeofence(JSON.stringify(depot.geofence));
  const isInside = (position: LatLng) => isInsideGeofence(position, geofence);
  const insidePositions = shuffleByDemand(
    faker,
    streetPositions.filter(isInside),
  );
  const outsidePositions = streetPositions.filter(
    position =>
      !isInside(position) &&
      isInside(offsetPosition(position, MAX_OUT_OF_ZONE_METERS, 0)),
  );
  const stateIds = STATE_IDS.flatMap(stateId =>
    Array<StateId>(stateCounts[stateId] ?? 0).fill(stateId),
  );

  return faker.helpers.shuffle(stateIds).map((stateId, index) => {
    const type = generateType(faker, stateId);
    return {
      code: generateCode(type),
      type,
      stateId,
      batteryPct: generateBatteryPct(faker, type, stateId),
      position:
        stateId === 'out_of_zone'
          ? faker.helpers.arrayElement(outsidePositions)
          : (insidePositions[index] ?? null),
      isReserved: stateId === 'available' && faker.datatype.boolean(0.03),
      lastSeenAgeMs: stateId === 'lost' ? 2 * DAY_MS : undefined,
      tasks: faker.datatype.boolean(TASK_PROBABILITY)
        ? generateTasks(faker, stateId, depot.branchId)
        : [],
    };
  });
}
