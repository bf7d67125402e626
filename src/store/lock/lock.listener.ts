import {HOUR_MS, MINUTE_MS} from '../../domain/time';
import {repeatWithDelay} from '../../services/clock/repeatWithDelay';
import {selectOnlineScope} from '../connection/connection.selectors';
import {getServerTimeMs} from '../connection/connection.thunks';
import {selectVehicles} from '../fleet/fleet.selectors';
import {
  selectActiveDepotId,
  selectDepots,
  selectIsDirectoryLoaded,
} from '../directory/directory.selectors';
import type {AppThunk, StoreListener} from '../store.types';
import {combineUnsubscribes, watchState} from '../watchState';
import {selectIsKeyRefreshDue} from './lock.slice';
import {
  pruneLockKeys,
  readLockKeys,
  refreshLockKeys,
  restoreKeySummary,
} from './lock.thunks';

const MAX_KEY_AGE_MS = HOUR_MS;

/** Repeating the check retries a failed refresh and covers added vehicles. */
export const KEY_CHECK_INTERVAL_MS = MINUTE_MS;

function refreshStaleKeys(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const keys = await dispatch(readLockKeys());
    const isStale =
      !keys ||
      selectIsKeyRefreshDue(getState()) ||
      dispatch(getServerTimeMs()) - keys.issuedAt > MAX_KEY_AGE_MS ||
      selectVehicles(getState()).some(
        ({bleKeyRef}) => bleKeyRef && !keys.keysByRef[bleKeyRef],
      );
    if (isStale) {
      await dispatch(refreshLockKeys());
    }
  };
}

export const startLockKeySync: StoreListener = (store, {clock}) =>
  combineUnsubscribes(
    watchState(store, selectActiveDepotId, () => {
      store.dispatch(restoreKeySummary());
    }),
    watchState(
      store,
      state => selectIsDirectoryLoaded(state) && selectDepots(state),
      () => {
        store.dispatch(pruneLockKeys());
      },
    ),
    watchState(store, selectOnlineScope, () => {
      const checkKeys = () => store.dispatch(refreshStaleKeys());
      checkKeys();
      return repeatWithDelay(clock, KEY_CHECK_INTERVAL_MS, checkKeys);
    }),
  );
