import type {ApiFailureReason} from '../../services/firebase/api.types';
import {refreshSession} from '../session/session.thunks';
import type {AppThunk} from '../store.types';
import {connectionLost, probeSucceeded} from './connection.slice';
import {selectServerOffsetMs} from './serverClock.slice';

export function getServerTimeMs(): AppThunk<number> {
  return (_dispatch, getState, {clock}) =>
    clock.getTimeMs() + selectServerOffsetMs(getState());
}

function fetchServerTimeMs(): AppThunk<Promise<number | null>> {
  return async (dispatch, _getState, {backend}) => {
    let result = await backend.callFunction('getServerTime', null);
    if (result.status === 'failed' && result.reason !== 'unavailable') {
      await dispatch(refreshSession());
      result = await backend.callFunction('getServerTime', null);
    }
    return result.status === 'ok' ? result.value.serverTimeMs : null;
  };
}

/** Starts a probe. The result of one that is still in flight will be ignored. */
export function startNewProbe(): AppThunk<Promise<void>> {
  return (dispatch, _getState, {activeProbe, clock}) => {
    const probe: Promise<void> = dispatch(fetchServerTimeMs()).then(
      serverTimeMs => {
        if (activeProbe.current !== probe) {
          return;
        }
        activeProbe.current = null;
        dispatch(
          serverTimeMs === null
            ? connectionLost()
            : probeSucceeded({serverTimeMs, deviceTimeMs: clock.getTimeMs()}),
        );
      },
    );
    activeProbe.current = probe;
    return probe;
  };
}

/**
 * Checks that the backend answers, and measures the clock offset. Callers share
 * one request: concurrent probes with mixed results would each restart the outbox.
 */
export function probeConnection(): AppThunk<Promise<void>> {
  return (dispatch, _getState, {activeProbe}) =>
    activeProbe.current ?? dispatch(startNewProbe());
}

/** Shows the offline banner. The next successful probe attaches the listeners again. */
export function handleListenerFailure(reason: ApiFailureReason): AppThunk {
  return dispatch => {
    dispatch(connectionLost());
    if (reason !== 'unavailable') {
      dispatch(refreshSession());
    }
  };
}
