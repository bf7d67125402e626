import type {ApiFailureReason} from '../../services/firebase/api.types';
import {refreshSession} from '../session/session.thunks';
import type {AppThunk} from '../store.types';
import {connectionLost, probeSucceeded} from './connection.slice';
import {selectLastContactAt, selectServerOffsetMs} from './serverClock.slice';

export function getServerTimeMs(): AppThunk<number> {
  return (_dispatch, getState, {clock}) =>
    clock.getTimeMs() + selectServerOffsetMs(getState());
}

/** Checks that the backend answers, and measures the clock offset. */
export function probeConnection(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {backend, clock}) => {
    const previousContactAt = selectLastContactAt(getState());
    let result = await backend.callFunction('getServerTime', null);
    if (result.status === 'failed' && result.reason !== 'unavailable') {
      await dispatch(refreshSession());
      result = await backend.callFunction('getServerTime', null);
    }

    if (result.status === 'ok') {
      dispatch(
        probeSucceeded({...result.value, deviceTimeMs: clock.getTimeMs()}),
      );
      return true;
    }
    const hasNewerSuccess =
      selectLastContactAt(getState()) !== previousContactAt;
    if (!hasNewerSuccess) {
      dispatch(connectionLost());
    }
    return false;
  };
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
