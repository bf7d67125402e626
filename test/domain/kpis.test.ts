import {computeDepotKpis} from '../../src/domain/kpis';

function computeKpis(
  countsByStateId,
  {
    battery = {levelCount: 0, levelSum: 0},
    availableStateIds = ['available'],
  } = {},
) {
  const countVehiclesInStates = async stateIds =>
    stateIds.reduce((sum, stateId) => sum + (countsByStateId[stateId] ?? 0), 0);
  const aggregator = {
    countVehicles: () => countVehiclesInStates(Object.keys(countsByStateId)),
    countVehiclesInStates,
    countOpenTaskVehicles: async () => 0,
    sumBatteryLevels: async () => battery,
  };
  return computeDepotKpis(aggregator, availableStateIds);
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
  ])('gives states %j an availability of %p', async (counts, expectedPct) => {
    expect((await computeKpis(counts)).availabilityPct).toBe(expectedPct);
  });

  it('counts the states that the operator defines as available, except retired', async () => {
    const kpis = await computeKpis(
      {charging: 1, available: 1, retired: 1},
      {availableStateIds: ['charging', 'retired']},
    );

    expect(kpis).toMatchObject({availableCount: 1, activeCount: 2});
  });

  it.each([
    [{levelCount: 2, levelSum: 121}, 60.5],
    [{levelCount: 1, levelSum: 0}, 0],
    [{levelCount: 0, levelSum: 0}, null],
  ])('averages battery totals %j to %p', async (battery, expectedPct) => {
    expect((await computeKpis({}, {battery})).averageBatteryPct).toBe(
      expectedPct,
    );
  });

  it('counts every vehicle in its state category', async () => {
    const kpis = await computeKpis({
      in_rental: 1,
      damaged: 2,
      lost: 1,
      retired: 1,
    });

    expect(kpis.categoryCounts).toEqual({
      functional: 1,
      service: 0,
      location: 0,
      problem: 3,
      other: 1,
    });
  });
});
