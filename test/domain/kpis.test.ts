import {computeDepotKpis} from '../../src/domain/kpis';

function computeKpis(countsByStateId, overrides = {}) {
  return computeDepotKpis({
    vehicleCountByStateId: new Map(Object.entries(countsByStateId)),
    battery: {levelCount: 0, levelSum: 0},
    openTaskVehicleCount: 0,
    availableStateIds: ['available'],
    ...overrides,
  });
}

describe('computeDepotKpis', () => {
  it.each([
    [{available: 2, damaged: 1}, 66.7],
    [{available: 1, damaged: 1, lost: 1}, 33.3],
    [{available: 1, damaged: 15}, 6.3],
    [{available: 1, retired: 1}, 100],
    [{damaged: 1}, 0],
    [{retired: 1}, null],
    [{}, null],
  ])('gives states %j an availability of %p', (counts, expectedPct) => {
    expect(computeKpis(counts).availabilityPct).toBe(expectedPct);
  });

  it('counts the states that the operator defines as available, except retired', () => {
    const kpis = computeKpis(
      {charging: 1, available: 1, retired: 1},
      {availableStateIds: ['charging', 'retired']},
    );

    expect(kpis).toMatchObject({availableCount: 1, activeCount: 2});
  });

  it.each([
    [{levelCount: 2, levelSum: 121}, 60.5],
    [{levelCount: 1, levelSum: 0}, 0],
    [{levelCount: 0, levelSum: 0}, null],
  ])('averages battery totals %j to %p', (battery, expectedPct) => {
    expect(computeKpis({}, {battery}).averageBatteryPct).toBe(expectedPct);
  });

  it('counts every vehicle in its state category', () => {
    const kpis = computeKpis({in_rental: 1, damaged: 2, lost: 1, retired: 1});

    expect(kpis.categoryCounts).toEqual({
      functional: 1,
      service: 0,
      location: 0,
      problem: 3,
      other: 1,
    });
  });
});
