import fc from 'fast-check';
import {
  getAngleDelta,
  getNearbyOffsets,
  getRangeMeters,
  getSectorIndex,
  isWithinArrivalRadius,
} from '../../src/domain/radar';

describe('getAngleDelta', () => {
  it.each([
    [350, 10, 20],
    [10, 350, -20],
    [-710, 0, -10],
  ])('rotates from %d° to %d° by %d°', (from, to, expectedDelta) => {
    expect(getAngleDelta(from, to)).toBe(expectedDelta);
  });

  it('reaches any angle within half a turn', () => {
    const angles = fc.integer({min: -3600, max: 3600});
    fc.assert(
      fc.property(angles, angles, (from, to) => {
        const delta = getAngleDelta(from, to);
        expect(Math.abs(delta)).toBeLessThanOrEqual(180);
        expect(Math.abs((from + delta - to) % 360)).toBe(0);
      }),
      {seed: 1},
    );
  });
});

describe('getSectorIndex', () => {
  it.each([
    [350, null, 0],
    [90, null, 2],
    [180, null, 4],
    [-45, null, 7],
    [25, null, 1],
    [25, 0, 0],
    [30, 0, 1],
    [340, 7, 7],
  ])(
    'maps %d° after sector %p to %d',
    (degrees, previousIndex, expectedIndex) => {
      expect(getSectorIndex(degrees, previousIndex)).toBe(expectedIndex);
    },
  );
});

describe('isWithinArrivalRadius', () => {
  it.each([
    {distance: 15, accuracy: 5, wasWithin: false, expected: true},
    {distance: 16, accuracy: 5, wasWithin: false, expected: false},
    {distance: 24, accuracy: 5, wasWithin: true, expected: true},
    {distance: 26, accuracy: 5, wasWithin: true, expected: false},
    {distance: 24, accuracy: 25, wasWithin: false, expected: true},
    {distance: 100, accuracy: 2000, wasWithin: false, expected: false},
  ])(
    'is $expected at $distance m ±$accuracy m after $wasWithin',
    ({distance, accuracy, wasWithin, expected}) => {
      expect(isWithinArrivalRadius(distance, accuracy, wasWithin)).toBe(
        expected,
      );
    },
  );
});

describe('getRangeMeters', () => {
  it.each([
    [0, 200],
    [120, 800],
    [200, 800],
    [500, 3200],
  ])('shows a target at %d m in a range of %d m', (distance, expectedRange) => {
    expect(getRangeMeters(distance)).toBe(expectedRange);
  });
});

describe('getNearbyOffsets', () => {
  it('omits targets beyond the range', () => {
    const targets = [0.001, 0.01].map(lng => ({position: {lat: 0, lng}}));

    expect(getNearbyOffsets({lat: 0, lng: 0}, targets, 200)).toEqual([
      {bearingDegrees: 90, distanceMeters: expect.closeTo(111, 0)},
    ]);
  });
});
