import {isInsideGeofence} from '../../../dev/seed/geometry';
import {SHOWCASE_CODES} from '../../../dev/seed/showcaseVehicles';
import {getDistanceMeters} from '../../../src/domain/geo';
import {HOUR_MS} from '../../../src/domain/time';
import {VEHICLE_TYPES} from '../../../src/domain/vehicleTypes';
import {buildParsedSeed, NOW} from './seedFixtures';

describe('the Chicago seed', () => {
  const seed = buildParsedSeed();
  const findVehicle = code =>
    seed.vehicles.find(vehicle => vehicle.code === code);

  it('is deterministic', () => {
    expect([...buildParsedSeed().documents]).toEqual([...seed.documents]);
  });

  it.each(['code', 'bleId'])('gives each vehicle a unique %s', fieldName => {
    const values = new Set(seed.vehicles.map(vehicle => vehicle[fieldName]));

    expect(values.size).toBe(seed.vehicles.length);
  });

  it('contains every showcase vehicle', () => {
    expect(seed.vehicles.map(({code}) => code)).toEqual(
      expect.arrayContaining(Object.values(SHOWCASE_CODES)),
    );
  });

  it.each([
    ['scooter', {stateId: 'needs_swap', batteryPct: 12}],
    ['rented', {stateId: 'in_rental', rentalStatus: 'rented'}],
    ['withoutBatteryReading', {batteryPct: null, chargeStatus: 'unknown'}],
    ['withoutPosition', {position: null}],
    ['withStalePosition', {updatedAt: NOW, lastSeenAt: NOW - 6 * HOUR_MS}],
  ])(
    'gives the showcase vehicle %s its documented fields',
    (key, expectedFields) => {
      expect(findVehicle(SHOWCASE_CODES[key])).toMatchObject(expectedFields);
    },
  );

  it('puts only out-of-zone and stolen vehicles outside their geofence', () => {
    const outsideVehicles = seed.vehicles.filter(({position, depotId}) => {
      const {geofence} = seed.depots.find(({id}) => id === depotId);
      return position && !isInsideGeofence(position, geofence);
    });

    expect(new Set(outsideVehicles.map(({stateId}) => stateId))).toEqual(
      new Set(['out_of_zone', 'stolen']),
    );
  });

  it('stacks ten vehicles among 45 within 20 m', () => {
    const center = findVehicle(SHOWCASE_CODES.stacked).position;

    const distances = seed.vehicles.flatMap(({position}) =>
      position ? getDistanceMeters(center, position) : [],
    );

    expect(distances.filter(distance => distance === 0)).toHaveLength(10);
    expect(distances.filter(distance => distance < 20)).toHaveLength(45);
  });

  it.each(VEHICLE_TYPES)('has a %s report in every status', type => {
    const statuses = seed.reports
      .filter(({vehicleType}) => vehicleType === type)
      .map(({repairedAt, status}) => (repairedAt ? 'repaired' : status));

    expect(new Set(statuses)).toEqual(
      new Set(['pending', 'approved', 'rejected', 'repaired']),
    );
  });

  it('links each approved report and its repair task in both directions', () => {
    const expectedTasks = seed.reports
      .filter(({status}) => status === 'approved')
      .map(report => ({
        id: report.repairTaskId,
        damageReportId: report.id,
        completedAt: report.repairedAt,
      }));

    expect(seed.tasks.filter(task => task.damageReportId)).toMatchObject(
      expectedTasks,
    );
  });

  it('refers only to photos of the same branch', () => {
    const storedPhotos = seed.photos.map(
      ({details}) => `${details.branchId}/${details.photoId}`,
    );

    const referencedPhotos = [...seed.rentals, ...seed.reports].flatMap(
      ({branchId, photoIds}) =>
        photoIds.map(photoId => `${branchId}/${photoId}`),
    );

    expect(new Set(referencedPhotos)).toEqual(new Set(storedPhotos));
  });
});

describe('a seed from a feed', () => {
  const LYON = {lat: 45.76, lng: 4.83};

  function buildFeedSeed(...overrides) {
    const vehicles = overrides.map(override => ({
      type: 'scooter',
      position: LYON,
      batteryPct: 80,
      isReserved: false,
      isDisabled: false,
      ...override,
    }));
    const seed = buildParsedSeed({name: 'Lyon', vehicles});
    const depot = seed.depots.find(({name}) => name === 'Lyon');
    return {
      ...seed,
      depot,
      vehicles: seed.vehicles.filter(
        ({branchId}) => branchId === depot.branchId,
      ),
    };
  }

  it('holds exactly the vehicles of the feed in the main branch', () => {
    const {vehicles} = buildFeedSeed({}, {position: null}, {type: 'car'});

    expect(vehicles.map(({code}) => code)).toEqual([
      'SC-1001',
      'SC-1002',
      'CR-0011',
    ]);
  });

  it.each([
    [{isReserved: true}, {stateId: 'available', rentalStatus: 'reserved'}],
    [{batteryPct: 10}, {stateId: 'low_battery_ok'}],
    [{isDisabled: true}, {stateId: 'on_hold'}],
    [{isDisabled: true, batteryPct: 3}, {stateId: 'needs_swap'}],
  ])('converts %j to %j', (override, expectedFields) => {
    expect(buildFeedSeed(override).vehicles).toMatchObject([expectedFields]);
  });

  it('excludes a distant vehicle from the geofence', () => {
    const {depot, vehicles} = buildFeedSeed(
      {position: {lat: 56, lng: 10}},
      {},
      {},
      {position: {lat: 45.79, lng: 4.9}},
    );

    expect(
      vehicles.map(({position}) => isInsideGeofence(position, depot.geofence)),
    ).toEqual([false, true, true, true]);
  });

  it('puts the user next to the densest group of vehicles', () => {
    const {userPosition} = buildFeedSeed(
      {position: {lat: 56, lng: 10}},
      {},
      {},
    );

    expect(getDistanceMeters(userPosition, LYON)).toBeLessThan(100);
  });

  it('creates an empty depot from a feed without vehicles', () => {
    expect(buildFeedSeed()).toMatchObject({
      vehicles: [],
      depot: {geofence: []},
    });
  });
});
