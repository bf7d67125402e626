import {configureStore} from '@reduxjs/toolkit';
import {createFakeClock} from '../../dev/fakes/fakeClock';
import {probeSucceeded} from '../../src/store/connection/connection.slice';
import {startFleetSync} from '../../src/store/fleet/fleet.listener';
import {selectVehicles} from '../../src/store/fleet/fleet.selectors';
import {depotOpened, sessionStarted} from '../../src/store/rootActions';
import {rootReducer} from '../../src/store/rootReducer';
import {startTaskSync} from '../../src/store/tasks/tasks.listener';
import {selectOpenTasks} from '../../src/store/tasks/tasks.selectors';
import {BATCH_INTERVAL_MS} from '../../src/store/throttle';
import {buildOperator, buildTask, buildVehicle} from '../support/builders';
import {registerCleanup} from '../support/cleanup';

let store, emitVehicles, emitTasks;

beforeEach(async () => {
  jest.useFakeTimers();
  registerCleanup(jest.useRealTimers);
  store = configureStore({reducer: rootReducer});
  const vehicles = {
    fetchVehicles: async () => ({status: 'ok', value: []}),
    watchChanges(_scope, _fromMs, observer) {
      emitVehicles = result =>
        observer.onData({vehicles: result, removedIds: []});
      return () => {};
    },
  };
  const tasks = {
    watchOpenTasks(_scope, observer) {
      emitTasks = observer.onData;
      return () => {};
    },
  };
  const services = {backend: {tasks, vehicles}, clock: createFakeClock()};
  registerCleanup(startFleetSync(store, services));
  registerCleanup(startTaskSync(store, services));
  store.dispatch(sessionStarted({operator: buildOperator(), storedSlices: {}}));
  openDepot('depot-1');
  store.dispatch(
    probeSucceeded({serverTimeMs: Date.now(), deviceTimeMs: Date.now()}),
  );
  await jest.advanceTimersByTimeAsync(0);
});

function openDepot(depotId) {
  const storedSlices = {fleet: undefined, tasks: undefined};
  store.dispatch(depotOpened({branchId: 'branch-1', depotId, storedSlices}));
}

describe.each([
  {
    name: 'vehicle',
    buildItem: buildVehicle,
    emitItems: items => emitVehicles(items),
    selectItems: selectVehicles,
  },
  {
    name: 'task',
    buildItem: buildTask,
    emitItems: items => emitTasks(items),
    selectItems: selectOpenTasks,
  },
])('a burst of $name snapshots', ({buildItem, emitItems, selectItems}) => {
  function emitBurst(snapshotCount) {
    const items = Array.from({length: snapshotCount}, () => buildItem());
    items.forEach((_item, index) => emitItems(items.slice(0, index + 1)));
  }

  it('updates the store at once for the first, then once for the rest', () => {
    const itemCounts = new Set();
    store.subscribe(() => itemCounts.add(selectItems(store.getState()).length));

    emitBurst(50);
    jest.advanceTimersByTime(BATCH_INTERVAL_MS);

    expect([...itemCounts]).toEqual([1, 50]);
  });

  it('does not reach the next depot', () => {
    emitBurst(50);

    openDepot('depot-2');
    jest.advanceTimersByTime(BATCH_INTERVAL_MS);

    expect(selectItems(store.getState())).toEqual([]);
  });
});
