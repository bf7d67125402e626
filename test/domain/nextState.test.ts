import {getNextState} from '../../src/domain/nextState';
import {getStateIds} from '../../src/domain/vehicleState';
import {buildVehicle} from '../support/builders';

function buildCondition({
  unresolvedReports = [],
  otherOpenTasks = [],
  ...vehicle
} = {}) {
  return {
    vehicle: buildVehicle({stateId: 'needs_swap', ...vehicle}),
    unresolvedReports,
    otherOpenTasks,
  };
}

describe('getNextState', () => {
  it.each([
    ['battery_swap', 'needs_swap', 'available'],
    ['battery_swap', 'low_battery_ok', 'available'],
    ['cleaning', 'needs_cleaning', 'available'],
    ['inspection', 'in_inspection', 'available'],
    ['maintenance', 'in_maintenance', 'available'],
    ['repair', 'in_workshop', 'available'],
    ['relocation', 'out_of_zone', 'available'],
    ['charging', 'charging', 'available'],
    ['deployment', 'in_storage', 'available'],
    ['search', 'missing_gps', 'available'],
    ['iot_check', 'missing_gps', 'available'],
    ['collection', 'available', 'in_transit'],
  ])('after %s in %s offers %s', (category, stateId, expectedStateId) => {
    expect(getNextState(category, buildCondition({stateId}))).toEqual({
      status: 'offered',
      stateId: expectedStateId,
    });
  });

  it.each([
    ['other', 'needs_swap'],
    ['cleaning', 'available'],
    ['collection', 'in_transit'],
  ])('after %s leaves %s unchanged', (category, stateId) => {
    expect(getNextState(category, buildCondition({stateId}))).toEqual({
      status: 'unchanged',
    });
  });

  it.each([
    ...getStateIds('problem'),
    'retired',
    'on_hold',
    'new_unregistered',
    'reserved_ops',
    'needs_cleaning',
    'in_workshop',
    'in_storage',
  ])('withholds Available after a swap in %s', stateId => {
    expect(getNextState('battery_swap', buildCondition({stateId}))).toEqual({
      status: 'withheld',
      stateId: 'available',
      blocker: {reason: 'currentState', stateId},
    });
  });

  it.each([
    ['rented', {rentalStatus: 'rented'}],
    [
      'severeDamage',
      {unresolvedReports: [{status: 'approved', severity: 'severe'}]},
    ],
    [
      'severeDamage',
      {unresolvedReports: [{status: 'approved', severity: 'critical'}]},
    ],
    [
      'unreviewedDamage',
      {unresolvedReports: [{status: 'pending', severity: 'minor'}]},
    ],
    ['openTask', {otherOpenTasks: [{category: 'repair'}]}],
  ])('withholds Available with reason %s for %j', (reason, overrides) => {
    expect(
      getNextState('battery_swap', buildCondition(overrides)),
    ).toMatchObject({status: 'withheld', blocker: {reason}});
  });

  it('offers Available despite approved moderate damage', () => {
    const condition = buildCondition({
      unresolvedReports: [{status: 'approved', severity: 'moderate'}],
    });

    expect(getNextState('battery_swap', condition).status).toBe('offered');
  });

  it('offers In transit despite other open work', () => {
    const condition = buildCondition({otherOpenTasks: [{category: 'repair'}]});

    expect(getNextState('collection', condition).status).toBe('offered');
  });

  it('keeps a Problem state after a collection', () => {
    const condition = buildCondition({stateId: 'damaged'});

    expect(getNextState('collection', condition).status).toBe('withheld');
  });
});
