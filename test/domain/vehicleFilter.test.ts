import {parseVehicle} from '../../src/domain/documents/vehicleDocument';
import {
  EMPTY_FILTER,
  filterVehicles,
  findVehicleIdsWithTask,
} from '../../src/domain/vehicleFilter';
import {buildTask, buildVehicle} from '../support/builders';

describe('filterVehicles', () => {
  it.each([
    [0, 100, [104, -1, null, 0]],
    [0, 99, [0]],
    [1, 100, [104]],
    [0, 0, [0]],
  ])(
    'field case 4: the range from %i to %i passes the reported levels %j',
    (minPct, maxPct, expectedLevels) => {
      const vehicles = [104, -1, null, 0].map(batteryPct =>
        parseVehicle(String(batteryPct), buildVehicle({batteryPct})),
      );
      const filter = {...EMPTY_FILTER, batteryRange: {minPct, maxPct}};

      const matches = filterVehicles(vehicles, filter, null).vehicles;

      expect(matches.map(({id}) => id)).toEqual(expectedLevels.map(String));
    },
  );

  it('requires every criterion', () => {
    const match = buildVehicle({id: 'match', type: 'car', stateId: 'lost'});
    const vehicles = [
      match,
      {...match, type: 'moped'},
      {...match, stateId: 'available'},
      {...match, id: 'without-task'},
    ];
    const filter = {
      ...EMPTY_FILTER,
      stateCategories: ['problem'],
      vehicleTypes: ['car'],
    };

    expect(
      filterVehicles(vehicles, filter, new Set(['match'])).vehicles,
    ).toEqual([match]);
  });

  it('counts the categories that are not selected', () => {
    const vehicles = [
      buildVehicle({stateId: 'available'}),
      buildVehicle({stateId: 'lost'}),
      buildVehicle({stateId: 'lost', type: 'car'}),
    ];
    const filter = {
      ...EMPTY_FILTER,
      stateCategories: ['problem'],
      vehicleTypes: ['scooter'],
    };

    expect(filterVehicles(vehicles, filter, null).categoryCounts).toMatchObject(
      {functional: 1, problem: 1},
    );
  });
});

describe('findVehicleIdsWithTask', () => {
  it.each([
    ['off', null],
    ['any', new Set(['first', 'second'])],
    ['repair', new Set(['second'])],
  ])('applies the criterion %s', (criterion, expectedIds) => {
    const tasks = [
      buildTask({vehicleId: 'first', category: 'cleaning'}),
      buildTask({vehicleId: 'second', category: 'repair'}),
    ];

    expect(findVehicleIdsWithTask(tasks, criterion)).toEqual(expectedIds);
  });
});
