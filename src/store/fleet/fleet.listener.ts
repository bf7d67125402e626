import {mergeFleetChanges, type FleetChanges} from '../../domain/fleetChanges';
import type {DepotScope} from '../../domain/organization';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../domain/time';
import type {ApiResult} from '../../services/firebase/api.types';
import {selectOnlineScope} from '../connection/connection.selectors';
import {selectIsForeground} from '../connection/connection.slice';
import {handleListenerFailure} from '../connection/connection.thunks';
import {selectLastContactAt} from '../connection/serverClock.slice';
import type {
  AppStore,
  RootState,
  StoreListener,
  StoreServices,
} from '../store.types';
import {BATCH_INTERVAL_MS, createThrottle} from '../throttle';
import {combineUnsubscribes, watchState} from '../watchState';
import {fleetChanged, fleetListenerConfirmed, fleetLoaded} from './fleet.slice';
import {omitMirroredChanges} from './omitMirroredChanges';

/** Covers a write that is stamped before a query runs and commits after it. */
const CURSOR_MARGIN_MS = 10 * SECOND_MS;
/** An older mirror is replaced, which repairs writes that did not set `updatedAt`. */
export const MAX_CURSOR_AGE_MS = 6 * HOUR_MS;
export const MAX_CYCLE_DURATION_MS = 5 * MINUTE_MS;
/** Each snapshot costs time in proportion to the size of its whole result. */
export const MAX_LISTENER_RESULT_COUNT = 100;

interface SyncCycle {
  isCursorAdvanceDue(): boolean;
  stop(): void;
}

/** Fetches everything up to `cursorMs` by pages, and listens to everything after it. */
function startSyncCycle(
  {dispatch, getState}: AppStore,
  {backend, clock}: StoreServices,
  scope: DepotScope,
  cursorMs: number,
): SyncCycle {
  const subscribedAt = clock.getTimeMs();
  const abortController = new AbortController();
  const {signal} = abortController;
  let liveChanges: FleetChanges | null = null;
  let isFetched = false;

  const throttle = createThrottle(clock, BATCH_INTERVAL_MS, () => {
    const {fleet} = getState();
    if (liveChanges && fleet.cursorMs !== null) {
      dispatch(fleetChanged(omitMirroredChanges(fleet, liveChanges)));
      confirmListener();
    }
  });

  function confirmListener() {
    const isConfirmed = getState().fleet.subscribedAt === subscribedAt;
    if (isFetched && liveChanges && !isConfirmed) {
      dispatch(fleetListenerConfirmed(subscribedAt));
    }
  }

  /** A page can be older than what the listener delivered while it was in flight. */
  function addLiveChanges(changes: FleetChanges): FleetChanges {
    return liveChanges ? mergeFleetChanges(changes, liveChanges) : changes;
  }

  async function applyResponse<Value>(
    request: Promise<ApiResult<Value>>,
    applyValue: (value: Value) => void,
  ) {
    const result = await request;
    if (signal.aborted) {
      return;
    }
    if (result.status === 'ok') {
      isFetched = true;
      applyValue(result.value);
      confirmListener();
    } else {
      dispatch(handleListenerFailure(result.reason));
    }
  }

  const unsubscribe = backend.vehicles.watchChanges(scope, cursorMs, {
    onData(changes) {
      liveChanges = changes;
      throttle.requestRun();
    },
    onFailure: reason => dispatch(handleListenerFailure(reason)),
  });

  const fromMs = getState().fleet.cursorMs;
  if (fromMs === null || cursorMs - fromMs > MAX_CURSOR_AGE_MS) {
    applyResponse(backend.vehicles.fetchVehicles(scope, signal), vehicles => {
      const changes = addLiveChanges({vehicles, removedIds: []});
      dispatch(fleetLoaded({vehicles: changes.vehicles, cursorMs}));
    });
  } else {
    const request = backend.vehicles.fetchChanges(
      scope,
      fromMs,
      cursorMs,
      signal,
    );
    applyResponse(request, fetchedChanges => {
      const {fleet} = getState();
      const changes = omitMirroredChanges(
        fleet,
        addLiveChanges(fetchedChanges),
      );
      dispatch(fleetChanged({...changes, cursorMs}));
    });
  }

  return {
    isCursorAdvanceDue: () =>
      isFetched &&
      ((liveChanges?.vehicles.length ?? 0) > MAX_LISTENER_RESULT_COUNT ||
        clock.getTimeMs() - subscribedAt >= MAX_CYCLE_DURATION_MS),
    stop() {
      abortController.abort();
      throttle.cancelRun();
      unsubscribe();
    },
  };
}

/** Probes stop in the background, so the cursor could not advance and the result would grow. */
function selectForegroundScope(state: RootState) {
  return selectIsForeground(state) && selectOnlineScope(state);
}

/** Mirrors the active depot. Each cursor comes from the server time in a connection probe. */
export const startFleetSync: StoreListener = (store, services) =>
  watchState(store, selectForegroundScope, scope => {
    let cycle: SyncCycle | undefined;
    return combineUnsubscribes(
      watchState(store, selectLastContactAt, serverTimeMs => {
        if (!cycle || cycle.isCursorAdvanceDue()) {
          const cursorMs = serverTimeMs - CURSOR_MARGIN_MS;
          cycle?.stop();
          cycle = startSyncCycle(store, services, scope, cursorMs);
        }
      }),
      () => cycle?.stop(),
    );
  });
