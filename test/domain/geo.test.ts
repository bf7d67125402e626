import {getBearingDegrees, getDistanceMeters} from '../../src/domain/geo';

describe('getDistanceMeters', () => {
  it('measures one degree of latitude as 111.2 km', () => {
    expect(
      getDistanceMeters({lat: 41, lng: -87}, {lat: 42, lng: -87}),
    ).toBeCloseTo(111_195, -1);
  });

  it('takes the shorter arc across the antimeridian', () => {
    expect(
      getDistanceMeters({lat: 0, lng: 179.5}, {lat: 0, lng: -179.5}),
    ).toBeCloseTo(111_195, -1);
  });
});

describe('getBearingDegrees', () => {
  it.each([
    [{lat: 1, lng: 10}, 0],
    [{lat: 0, lng: 11}, 90],
    [{lat: -1, lng: 10}, 180],
    [{lat: 0, lng: 9}, 270],
  ])('returns the bearing to %p as %p degrees', (to, expectedDegrees) => {
    expect(getBearingDegrees({lat: 0, lng: 10}, to)).toBeCloseTo(
      expectedDegrees,
    );
  });
});
