import type {DepotScope} from '../../domain/organization';
import {MINUTE_MS, SECOND_MS} from '../../domain/time';
import type {ApiFailureReason} from '../../services/firebase/api.types';
import type {Unsubscribe} from '../../services/service.types';
import {selectOnlineScope} from '../connection/connection.selectors';
import {handleListenerFailure} from '../connection/connection.thunks';
import {selectLastContactAt} from '../connection/serverClock.slice';
import type {AppStore, StoreListener, StoreServices} from '../store.types';
import {combineUnsubscribes, watchState} from '../watchState';
import {
  cursorAdvanced,
  fleetLoaded,
  getMirroredVehicle,
  vehiclesChanged,
  vehiclesRemoved,
} from './fleet.slice';

/** Covers a write that is stamped before a query runs and commits after it. */
const CURSOR_MARGIN_MS = 10 * SECOND_MS;
const MAX_CURSOR_AGE_MS = 10 * MINUTE_MS;

function syncDepot(
  store: AppStore,
  {backend, clock}: StoreServices,
  scope: DepotScope,
): Unsubscribe {
  const nextCursorMs =
    (selectLastContactAt(store.getState()) ?? 0) - CURSOR_MARGIN_MS;
  const onFailure = (reason: ApiFailureReason) =>
    store.dispatch(handleListenerFailure(reason));
  let stopListeners: Unsubscribe | undefined;
  let isStopped = false;

  function attachListeners(cursorMs: number) {
    const subscribedAt = clock.getTimeMs();
    const awaitedListeners = new Set(['changes', 'removals']);
    function confirmListener(name: string) {
      if (awaitedListeners.delete(name) && awaitedListeners.size === 0) {
        store.dispatch(cursorAdvanced({cursorMs: nextCursorMs, subscribedAt}));
      }
    }
    stopListeners = combineUnsubscribes(
      backend.vehicles.watchChangedVehicles(scope, cursorMs, {
        onData(vehicles) {
          const {fleet} = store.getState();
          store.dispatch(
            vehiclesChanged(
              vehicles.filter(
                vehicle => vehicle !== getMirroredVehicle(fleet, vehicle.id),
              ),
            ),
          );
          confirmListener('changes');
        },
        onFailure,
      }),
      backend.vehicles.watchRemovals(scope, cursorMs, {
        onData(removals) {
          store.dispatch(vehiclesRemoved(removals));
          confirmListener('removals');
        },
        onFailure,
      }),
    );
  }

  async function loadFleet() {
    const result = await backend.vehicles.fetchVehicles(scope);
    if (isStopped) {
      return;
    }
    if (result.status === 'ok') {
      store.dispatch(
        fleetLoaded({vehicles: result.value, cursorMs: nextCursorMs}),
      );
      attachListeners(nextCursorMs);
    } else {
      onFailure(result.reason);
    }
  }

  const {cursorMs} = store.getState().fleet;
  if (cursorMs !== null && nextCursorMs - cursorMs < MAX_CURSOR_AGE_MS) {
    attachListeners(cursorMs);
  } else {
    loadFleet();
  }
  return () => {
    isStopped = true;
    stopListeners?.();
  };
}

/** Loads the depot by pages, then listens only to what changed after the cursor. */
export const startFleetSync: StoreListener = (store, services) =>
  watchState(store, selectOnlineScope, scope =>
    syncDepot(store, services, scope),
  );
