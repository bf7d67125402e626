import {parseVehicle} from '../../../src/domain/documents/vehicleDocument';

function parseWith(overrides) {
  return parseVehicle('vehicle-1', {
    branchId: 'branch-1',
    depotId: 'depot-1',
    code: 'SC-1042',
    type: 'scooter',
    stateId: 'available',
    lat: 41.89,
    lng: -87.63,
    ...overrides,
  });
}

describe('parseVehicle', () => {
  it.each([
    [104, 100],
    [-1, null],
    [null, null],
    [0, 0],
    [54.6, 55],
    [NaN, null],
  ])('field case 4: reads batteryPct %p as %p', (batteryPct, expected) => {
    expect(parseWith({batteryPct}).batteryPct).toBe(expected);
  });

  it('field case 5: reads an unrecognised stateId as unknown', () => {
    expect(parseWith({stateId: 'impounded'}).stateId).toBe('unknown');
  });

  it.each(['branchId', 'depotId', 'code', 'type'])(
    'field case 5: rejects a document without %s',
    fieldName => {
      expect(parseWith({[fieldName]: undefined})).toBeNull();
    },
  );

  it.each([
    [0, 0],
    [undefined, undefined],
    [91, 10],
    [NaN, 10],
  ])('reads lat %p, lng %p as no position', (lat, lng) => {
    expect(parseWith({lat, lng}).position).toBeNull();
  });

  it('keeps a position on the prime meridian', () => {
    expect(parseWith({lat: 51.48, lng: 0}).position).toEqual({
      lat: 51.48,
      lng: 0,
    });
  });
});
