import {advanceTelemetry} from '../../../dev/seed/advanceTelemetry';
import {offsetPosition} from '../../../dev/seed/geometry';
import {buildVehicle} from '../../support/builders';

const ORIGIN = {lat: 41.89, lng: -87.63};
const STREET = [-50, 50, 100].map(eastMeters =>
  offsetPosition(ORIGIN, eastMeters, 0),
);
const DESTINATION = offsetPosition(ORIGIN, 900, 300);

describe('advanceTelemetry', () => {
  it('moves a rented vehicle one step along the street toward its destination', () => {
    const vehicle = buildVehicle({position: ORIGIN, rentalStatus: 'rented'});

    expect(advanceTelemetry(vehicle, DESTINATION, STREET).position).toEqual(
      STREET[1],
    );
  });

  it('keeps the position of a parked vehicle', () => {
    const vehicle = buildVehicle({position: ORIGIN, rentalStatus: 'available'});

    expect(advanceTelemetry(vehicle, DESTINATION, STREET).position).toEqual(
      ORIGIN,
    );
  });

  it.each([
    [{batteryPct: 50, rentalStatus: 'rented'}, 49],
    [{batteryPct: 20, rentalStatus: 'rented'}, 20],
    [{batteryPct: null, rentalStatus: 'rented'}, null],
    [{batteryPct: 50, chargeStatus: 'charging'}, 51],
    [{batteryPct: 100, chargeStatus: 'charging'}, 100],
    [{batteryPct: 50}, 50],
  ])('advances the battery of %j to %j', (overrides, expectedPct) => {
    const {batteryPct} = advanceTelemetry(
      buildVehicle(overrides),
      DESTINATION,
      STREET,
    );

    expect(batteryPct).toBe(expectedPct);
  });
});
