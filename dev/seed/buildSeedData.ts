import {base, Faker} from '@faker-js/faker';
import type {LatLng} from '../../src/domain/geo';
import {buildChicagoFleet} from './chicago/buildChicagoFleet';
import {addVehicle} from './documents/addVehicle';
import {replaceMainBranch} from './feed/replaceMainBranch';
import type {FleetFeed} from './readFleetFeed';
import type {SeedData} from './seed.types';

const RANDOM_SEED = 1042;

interface SeedOptions {
  now: number;
  streetPositions: LatLng[];
  feed?: FleetFeed;
}

/** Equal options give equal data, IDs included. */
export function buildSeedData({
  now,
  streetPositions,
  feed,
}: SeedOptions): SeedData & {userPosition: LatLng} {
  const faker = new Faker({locale: base, seed: RANDOM_SEED});
  const chicagoFleet = buildChicagoFleet(faker, streetPositions);
  const {branches, depots, userPosition} = feed
    ? replaceMainBranch(faker, chicagoFleet, feed)
    : chicagoFleet;
  const data: SeedData = {documents: new Map(), photos: []};

  for (const {id, name} of branches) {
    data.documents.set(`branches/${id}`, {name});
  }
  for (const {branchId, depotId, name, geofence, vehicles} of depots) {
    data.documents.set(`depots/${depotId}`, {
      branchId,
      name,
      geofence: JSON.stringify(geofence),
    });
    for (const vehicle of vehicles) {
      const scope = {branchId, depotId, vehicleId: faker.string.uuid()};
      addVehicle({data, faker, now, vehicle, scope});
    }
  }
  return {...data, userPosition};
}
