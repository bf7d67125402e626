import type {Faker} from '@faker-js/faker';
import {getDistanceMeters, type LatLng} from '../../../src/domain/geo';
import {findNearestPosition, offsetPosition} from '../geometry';
import {MAIN_BRANCH_ID, SECOND_BRANCH_ID} from '../operators';
import type {FleetSpec} from '../seed.types';
import {createCodeGenerator} from '../vehicleCodes';
import {buildEdgeCaseVehicles} from './buildEdgeCaseVehicles';
import {
  buildShowcaseVehicles,
  type StreetLocator,
} from './buildShowcaseVehicles';
import {generateVehicles} from './generateVehicles';
import {GEOFENCES, USER_POSITION} from './geography';
import {
  HYDE_PARK_STATE_COUNTS,
  RIVER_NORTH_STATE_COUNTS,
} from './stateProfiles';

const SHOWCASE_RADIUS_METERS = 1000;

const RIVER_NORTH = {
  branchId: MAIN_BRANCH_ID,
  depotId: 'depot-river-north',
  name: 'River North',
  geofence: GEOFENCES.riverNorth,
};
const WEST_LOOP = {
  branchId: MAIN_BRANCH_ID,
  depotId: 'depot-west-loop',
  name: 'West Loop',
  geofence: GEOFENCES.westLoop,
};
const HYDE_PARK = {
  branchId: SECOND_BRANCH_ID,
  depotId: 'depot-hyde-park',
  name: 'Hyde Park',
  geofence: GEOFENCES.hydePark,
};

export function buildChicagoFleet(
  faker: Faker,
  streetPositions: LatLng[],
): FleetSpec {
  const nearbyPositions = streetPositions.filter(
    position =>
      getDistanceMeters(position, USER_POSITION) < SHOWCASE_RADIUS_METERS,
  );
  const locateStreet: StreetLocator = (eastMeters, northMeters) =>
    findNearestPosition(
      nearbyPositions,
      offsetPosition(USER_POSITION, eastMeters, northMeters),
    );
  const fixedVehicles = [
    ...buildShowcaseVehicles(locateStreet),
    ...buildEdgeCaseVehicles(locateStreet),
  ];
  const generateCode = createCodeGenerator(fixedVehicles.map(({code}) => code));
  const sources = {faker, streetPositions, generateCode};

  return {
    userPosition: USER_POSITION,
    branches: [
      {id: MAIN_BRANCH_ID, name: 'Chicago North'},
      {id: SECOND_BRANCH_ID, name: 'Chicago South'},
    ],
    depots: [
      {
        ...RIVER_NORTH,
        vehicles: [
          ...fixedVehicles,
          ...generateVehicles(sources, RIVER_NORTH, RIVER_NORTH_STATE_COUNTS),
        ],
      },
      {...WEST_LOOP, vehicles: []},
      {
        ...HYDE_PARK,
        vehicles: generateVehicles(sources, HYDE_PARK, HYDE_PARK_STATE_COUNTS),
      },
    ],
  };
}
