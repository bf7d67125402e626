import {configureStore} from '@reduxjs/toolkit';
import {createFakeClock} from '../../../dev/fakes/fakeClock';
import {probeSucceeded} from '../../../src/store/connection/connection.slice';
import {
  BATCH_INTERVAL_MS,
  startFleetSync,
} from '../../../src/store/fleet/fleet.listener';
import {selectVehicles} from '../../../src/store/fleet/fleet.selectors';
import {depotOpened, sessionStarted} from '../../../src/store/rootActions';
import {rootReducer} from '../../../src/store/rootReducer';
import {buildOperator, buildVehicle} from '../../support/builders';
import {registerCleanup} from '../../support/cleanup';

let store, emitVehicles;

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
  registerCleanup(
    startFleetSync(store, {backend: {vehicles}, clock: createFakeClock()}),
  );
  store.dispatch(sessionStarted({operator: buildOperator(), storedSlices: {}}));
  openDepot('depot-1');
  store.dispatch(
    probeSucceeded({serverTimeMs: Date.now(), deviceTimeMs: Date.now()}),
  );
  await jest.advanceTimersByTimeAsync(0);
});

function openDepot(depotId) {
  const storedSlices = {fleet: undefined};
  store.dispatch(depotOpened({branchId: 'branch-1', depotId, storedSlices}));
}

function emitBurst(snapshotCount) {
  const vehicles = Array.from({length: snapshotCount}, () => buildVehicle());
  vehicles.forEach((_vehicle, index) =>
    emitVehicles(vehicles.slice(0, index + 1)),
  );
}

describe('a burst of snapshots', () => {
  it('updates the store at once for the first, then once for the rest', () => {
    const fleetSizes = new Set();
    store.subscribe(() =>
      fleetSizes.add(selectVehicles(store.getState()).length),
    );

    emitBurst(50);
    jest.advanceTimersByTime(BATCH_INTERVAL_MS);

    expect([...fleetSizes]).toEqual([1, 50]);
  });

  it('does not reach the next depot', () => {
    emitBurst(50);

    openDepot('depot-2');
    jest.advanceTimersByTime(BATCH_INTERVAL_MS);

    expect(selectVehicles(store.getState())).toEqual([]);
  });
});
