import {
  applyFrozenOrder,
  sortTasks,
  sortTasksForUser,
} from '../../src/domain/taskOrder';
import {buildTask, DEPOT_CENTER} from '../support/builders';
import {getPositionNorth} from '../support/taskFixtures';

function buildLocatedTask(id, distanceMeters, overrides = {}) {
  return {
    task: buildTask({id, ...overrides}),
    position: distanceMeters === null ? null : getPositionNorth(distanceMeters),
  };
}

const getSortedIds = (tasks, origin) =>
  sortTasks(tasks, origin).map(({task}) => task.id);

describe('sortTasks', () => {
  it('puts the nearest task first, whatever its priority', () => {
    const tasks = [
      buildLocatedTask('far', 500, {priority: 'high'}),
      buildLocatedTask('near', 100, {priority: 'low'}),
    ];

    expect(getSortedIds(tasks, DEPOT_CENTER)).toEqual(['near', 'far']);
  });

  it('sorts by priority, then due time, without an origin', () => {
    const tasks = [
      buildLocatedTask('low', 10, {priority: 'low', dueAt: 1}),
      buildLocatedTask('withoutDueTime', 20),
      buildLocatedTask('dueLater', 30, {dueAt: 3}),
      buildLocatedTask('dueSooner', 40, {dueAt: 2}),
      buildLocatedTask('high', 50, {priority: 'high'}),
    ];

    expect(getSortedIds(tasks, null)).toEqual([
      'high',
      'dueSooner',
      'dueLater',
      'withoutDueTime',
      'low',
    ]);
  });

  it('sorts the tasks of one position by priority', () => {
    const tasks = [
      buildLocatedTask('normal', 100),
      buildLocatedTask('urgent', 100, {priority: 'high'}),
    ];

    expect(getSortedIds(tasks, DEPOT_CENTER)).toEqual(['urgent', 'normal']);
  });

  it.each([DEPOT_CENTER, null])(
    'puts a task without a position last for origin %j',
    origin => {
      const tasks = [
        buildLocatedTask('withoutPosition', null, {priority: 'high'}),
        buildLocatedTask('far', 9000, {priority: 'low'}),
      ];

      expect(getSortedIds(tasks, origin)).toEqual(['far', 'withoutPosition']);
    },
  );
});

describe('sortTasksForUser', () => {
  it('puts the tasks that the user can work on first', () => {
    const tasks = [
      buildTask({id: 'colleague', assigneeId: 'user-2', priority: 'high'}),
      buildTask({id: 'unassigned'}),
      buildTask({id: 'assigned', assigneeId: 'user-1'}),
      buildTask({id: 'started', assigneeId: 'user-1', status: 'in_progress'}),
    ];

    expect(sortTasksForUser(tasks, 'user-1').map(task => task.id)).toEqual([
      'started',
      'assigned',
      'unassigned',
      'colleague',
    ]);
  });
});

describe('applyFrozenOrder', () => {
  it.each([
    ['keeps the frozen order', ['b', 'a'], ['a', 'b']],
    ['drops a removed ID', ['b'], ['b']],
    ['appends a new ID', ['c', 'b', 'a'], ['a', 'b', 'c']],
  ])('%s', (_description, taskIds, expectedIds) => {
    expect(applyFrozenOrder(taskIds, ['a', 'b'])).toEqual(expectedIds);
  });
});
