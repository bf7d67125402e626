import {MINUTE_MS} from '../../domain/time';
import {repeatWithDelay} from '../../services/clock/repeatWithDelay';
import {selectOnlineSession} from '../connection/connection.selectors';
import {eraseInaccessibleMirrors} from '../persistence/persistence.thunks';
import type {StoreListener} from '../store.types';
import {combineUnsubscribes, watchState} from '../watchState';
import {reconcileActiveDepot, refreshDirectory} from './directory.thunks';

export const DIRECTORY_REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

export const startDirectorySync: StoreListener = (store, {clock}) =>
  combineUnsubscribes(
    watchState(store, selectOnlineSession, () => {
      store.dispatch(refreshDirectory());
      return repeatWithDelay(clock, DIRECTORY_REFRESH_INTERVAL_MS, () =>
        store.dispatch(refreshDirectory()),
      );
    }),
    watchState(
      store,
      ({directory}) => directory.isLoaded && directory,
      () => {
        store.dispatch(reconcileActiveDepot());
        store.dispatch(eraseInaccessibleMirrors());
      },
    ),
  );
