import {getLikelyStateIds} from '../../src/domain/likelyStates';
import {getStateIds, STATE_IDS} from '../../src/domain/vehicleState';
import {VEHICLE_TYPES} from '../../src/domain/vehicleTypes';
import {buildVehicle} from '../support/builders';

const ALL_INPUTS = STATE_IDS.flatMap(stateId =>
  VEHICLE_TYPES.flatMap(type =>
    [null, 0, 19, 20].map(batteryPct => ({stateId, type, batteryPct})),
  ),
);

describe('getLikelyStateIds', () => {
  it('returns three distinct states other than the current one', () => {
    const invalidInputs = ALL_INPUTS.filter(input => {
      const stateIds = getLikelyStateIds(input);
      return (
        stateIds.length !== 3 ||
        new Set([input.stateId, ...stateIds]).size !== 4
      );
    });

    expect(invalidInputs).toEqual([]);
  });

  it.each([
    ['scooter', 19, 'needs_swap'],
    ['ebike', 0, 'needs_swap'],
    ['moped', 19, 'needs_swap'],
    ['car', 19, 'charging'],
    ['scooter', 20, 'needs_cleaning'],
    ['car', null, 'needs_cleaning'],
  ])(
    'for an available %s with batteryPct %s starts with %s',
    (type, batteryPct, expectedStateId) => {
      const vehicle = buildVehicle({stateId: 'available', type, batteryPct});

      expect(getLikelyStateIds(vehicle)[0]).toBe(expectedStateId);
    },
  );

  it('never suggests a battery swap for a car', () => {
    const carInputs = ALL_INPUTS.filter(({type}) => type === 'car');

    expect(carInputs.flatMap(getLikelyStateIds)).not.toContain('needs_swap');
  });

  it.each(getStateIds('problem'))(
    'does not suggest available after %s',
    stateId => {
      expect(getLikelyStateIds(buildVehicle({stateId}))).not.toContain(
        'available',
      );
    },
  );
});
