import {base64} from '@scure/base';
import {SECOND_MS} from '../../domain/time';
import type {LockCredential} from '../../services/bluetooth/lockExchange';
import {selectIsOffline} from '../connection/connection.slice';
import {getServerTimeMs} from '../connection/connection.thunks';
import type {AppThunk} from '../store.types';
import {readLockKeys, refreshLockKeys} from './lock.thunks';

const KEY_REFRESH_TIMEOUT_MS = 10 * SECOND_MS;

/** The refresh continues after the timeout or the abort ends the wait. */
function awaitKeyRefresh(signal: AbortSignal): AppThunk<Promise<void>> {
  return (dispatch, _getState, {clock}) =>
    new Promise(resolve => {
      const cancelTimer = clock.startTimer(KEY_REFRESH_TIMEOUT_MS, resolve);
      function endWait() {
        cancelTimer();
        resolve();
      }
      signal.addEventListener('abort', endWait);
      dispatch(refreshLockKeys()).then(endWait);
    });
}

/**
 * Uses the network only when the key is missing or appears expired. Such a key
 * is still returned, because the vehicle's clock decides and not the phone's.
 */
export function loadCredential(
  keyRef: string,
  signal: AbortSignal,
): AppThunk<Promise<LockCredential | null>> {
  return async (dispatch, getState) => {
    let keys = await dispatch(readLockKeys());
    const isKeyValid =
      keys?.keysByRef[keyRef] && keys.expiresAt > dispatch(getServerTimeMs());
    if (!isKeyValid && !signal.aborted && !selectIsOffline(getState())) {
      await dispatch(awaitKeyRefresh(signal));
      keys = await dispatch(readLockKeys());
    }
    const sessionKey = keys?.keysByRef[keyRef];
    return keys && sessionKey
      ? {
          grant: base64.decode(keys.grant),
          sessionKey: base64.decode(sessionKey),
        }
      : null;
  };
}
