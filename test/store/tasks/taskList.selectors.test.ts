import {fleetChanged} from '../../../src/store/fleet/fleet.slice';
import {taskFiltersChanged} from '../../../src/store/tasks/taskFilters.slice';
import {
  selectSortedTaskIds,
  selectSortedTasks,
  selectTaskCounts,
} from '../../../src/store/tasks/taskList.selectors';
import {selectTask} from '../../../src/store/tasks/tasks.selectors';
import {updateTask} from '../../../src/store/tasks/tasks.thunks';
import {buildTask, buildVehicle, DEPOT_CENTER} from '../../support/builders';
import {getPositionNorth} from '../../support/taskFixtures';
import {createOfflineStore} from './createOfflineStore';

const nearVehicle = buildVehicle({position: getPositionNorth(100)});
const farVehicle = buildVehicle({position: getPositionNorth(500)});
let store;

beforeEach(() => {
  ({store} = createOfflineStore({
    vehicles: [nearVehicle, farVehicle],
    tasks: [
      buildTask({id: 'far', vehicleId: farVehicle.id, assigneeId: 'user-1'}),
      buildTask({id: 'near', vehicleId: nearVehicle.id, category: 'repair'}),
    ],
  }));
});

const getSortedIds = () => selectSortedTaskIds(store.getState(), DEPOT_CENTER);
const changeNearVehicle = changes =>
  store.dispatch(
    fleetChanged({vehicles: [{...nearVehicle, ...changes}], removedIds: []}),
  );

describe('the task list', () => {
  it.each([
    [{}, ['near', 'far']],
    [{isMineOnly: true}, ['far']],
    [{category: 'repair'}, ['near']],
    [{category: 'repair', isMineOnly: true}, []],
  ])('with filters %j is %j', (filters, expectedIds) => {
    store.dispatch(taskFiltersChanged(filters));

    expect(getSortedIds()).toEqual(expectedIds);
  });

  it('counts each filter under the value of the other', () => {
    store.dispatch(taskFiltersChanged({category: 'repair', isMineOnly: true}));

    expect(selectTaskCounts(store.getState())).toEqual({
      allCount: 1,
      mineCount: 0,
      anyCategoryCount: 1,
      countByCategory: {cleaning: 1},
    });
  });

  it('is sorted again when a vehicle moves', () => {
    getSortedIds();

    changeNearVehicle({position: getPositionNorth(900)});

    expect(getSortedIds()).toEqual(['far', 'near']);
  });

  it('is not sorted again when a vehicle reports without moving', () => {
    const sortedTasks = selectSortedTasks(store.getState(), DEPOT_CENTER);

    changeNearVehicle({batteryPct: 5, position: getPositionNorth(100)});

    expect(selectSortedTasks(store.getState(), DEPOT_CENTER)).toBe(sortedTasks);
  });

  it('keeps its identity, and that of other tasks, when one task starts', async () => {
    const sortedIds = getSortedIds();
    const otherTask = selectTask(store.getState(), 'far');

    await store.dispatch(updateTask('near', {type: 'start'}));

    expect(getSortedIds()).toBe(sortedIds);
    expect(selectTask(store.getState(), 'far')).toBe(otherTask);
  });
});
