import {computeDepotKpis} from '../../src/domain/kpis';
import {buildVehicle} from '../support/builders';

function computeKpis(vehicleOverrides, inputOverrides = {}) {
  return computeDepotKpis({
    vehicles: vehicleOverrides.map(buildVehicle),
    openTaskVehicleIds: new Set(),
    availableStateIds: ['available'],
    ...inputOverrides,
  });
}

const buildStates = stateIds => stateIds.map(stateId => ({stateId}));

describe('computeDepotKpis', () => {
  it.each([
    [['available', 'available', 'damaged'], 66.7],
    [['available', 'damaged', 'lost'], 33.3],
    [['available', ...Array(15).fill('damaged')], 6.3],
    [['available', 'retired'], 100],
    [['damaged'], 0],
    [['retired'], null],
    [[], null],
  ])('gives states %j an availability of %p', (stateIds, expectedPct) => {
    expect(computeKpis(buildStates(stateIds)).availabilityPct).toBe(
      expectedPct,
    );
  });

  it('counts the states that the operator defines as available, except retired', () => {
    const kpis = computeKpis(
      buildStates(['charging', 'available', 'retired']),
      {
        availableStateIds: ['charging', 'retired'],
      },
    );

    expect(kpis).toMatchObject({availableCount: 1, activeCount: 2});
  });

  it.each([
    [[80, null, 41], 60.5],
    [[0, 100], 50],
    [[null], null],
    [[], null],
  ])('averages battery levels %j to %p', (levels, expectedPct) => {
    const kpis = computeKpis(levels.map(batteryPct => ({batteryPct})));

    expect(kpis.averageBatteryPct).toBe(expectedPct);
  });

  it('ignores an open task whose vehicle is not in the depot', () => {
    const kpis = computeKpis([{id: 'vehicle-1'}, {id: 'vehicle-2'}], {
      openTaskVehicleIds: new Set(['vehicle-1', 'vehicle-3']),
    });

    expect(kpis.openTaskVehicleCount).toBe(1);
  });

  it('counts every vehicle in its state category', () => {
    const kpis = computeKpis(
      buildStates(['in_rental', 'damaged', 'lost', 'retired']),
    );

    expect(kpis.categoryCounts).toEqual({
      functional: 1,
      service: 0,
      location: 0,
      problem: 2,
      other: 1,
    });
  });
});
