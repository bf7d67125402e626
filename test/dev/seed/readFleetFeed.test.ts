import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {readFleetFeed} from '../../../dev/seed/readFleetFeed';

const feedDirectory = mkdtempSync(path.join(tmpdir(), 'fleet-feed-'));

afterAll(() => rmSync(feedDirectory, {recursive: true}));

function readFeedText(text, fileName = 'feed.json') {
  const feedPath = path.join(feedDirectory, fileName);
  writeFileSync(feedPath, text);
  return readFleetFeed(feedPath);
}

function buildFeedText(...overrides) {
  const bikes = overrides.map((override, index) => ({
    bike_id: `bike-${index}`,
    lat: 45.76,
    lon: 4.83,
    ...override,
  }));
  return JSON.stringify({data: {bikes}});
}

describe('readFleetFeed', () => {
  it('names the fleet after the file', async () => {
    const {name} = await readFeedText(
      buildFeedText({}),
      'saint-étienne_bikes.json',
    );

    expect(name).toBe('Saint Étienne Bikes');
  });

  it('reads a GBFS 3.0 feed', async () => {
    const text = JSON.stringify({
      data: {vehicles: [{vehicle_id: 'a', lat: 1, lon: 2, is_disabled: true}]},
    });

    const {vehicles} = await readFeedText(text);

    expect(vehicles).toEqual([
      {
        type: 'ebike',
        position: {lat: 1, lng: 2},
        batteryPct: null,
        isReserved: false,
        isDisabled: true,
      },
    ]);
  });

  it('ignores a byte order mark', async () => {
    const {vehicles} = await readFeedText(`\uFEFF${buildFeedText({})}`);

    expect(vehicles).toHaveLength(1);
  });

  it.each([
    [
      {is_reserved: 1, is_disabled: 0},
      {isReserved: true, isDisabled: false},
    ],
    [{lat: '45.5', lon: ' 4.5'}, {position: {lat: 45.5, lng: 4.5}}],
    [{lat: null, lon: undefined, station_id: '7'}, {position: null}],
    [{lat: 0, lon: 0}, {position: null}],
    [{vehicle_type: 'Scooter'}, {type: 'scooter'}],
    [{vehicle_type_id: 'motor_scooter'}, {type: 'moped'}],
    [{vehicle_type_id: 'acme:car-electric'}, {type: 'car'}],
    [{vehicle_type_id: 'cargo_bicycle'}, {type: 'ebike'}],
    [{current_fuel_percent: 0.42}, {batteryPct: 42}],
    [{current_fuel_percent: 42}, {batteryPct: 42}],
    [{current_fuel_percent: 1.04}, {batteryPct: 100}],
    [{current_fuel_percent: -1}, {batteryPct: null}],
  ])('converts %j to %j', async (override, expectedFields) => {
    const {vehicles} = await readFeedText(buildFeedText(override));

    expect(vehicles).toMatchObject([expectedFields]);
  });

  it('estimates the battery from the longest electric range of the type', async () => {
    const text = buildFeedText(
      {vehicle_type_id: 'car-electric', current_range_meters: 400_000},
      {vehicle_type_id: 'car-electric', current_range_meters: 100_000},
      {vehicle_type_id: 'car-combustion', current_range_meters: 800_000},
    );

    const {vehicles} = await readFeedText(text);

    expect(vehicles.map(({batteryPct}) => batteryPct)).toEqual([100, 25, null]);
  });

  it.each([
    ['', 'not valid UTF-8 JSON'],
    ['<html>\n<body>', 'not valid UTF-8 JSON'],
    ['{}', '"data" is required'],
    ['{"data": {"stations": []}}', 'bikes, vehicles'],
    [buildFeedText({}, {lat: 'north'}), '1].lat" must be a number'],
  ])(
    'rejects %j with one line that names the cause',
    async (text, expectedCause) => {
      await expect(readFeedText(text)).rejects.toThrow(
        new RegExp(`^.*feed\\.json: .*${expectedCause}.*$`),
      );
    },
  );

  it('rejects a missing file', async () => {
    const feedPath = path.join(feedDirectory, 'missing.json');

    await expect(readFleetFeed(feedPath)).rejects.toThrow(
      'missing.json: the file does not exist',
    );
  });
});
