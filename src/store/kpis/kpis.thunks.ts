import {nanoid} from '@reduxjs/toolkit';
import {selectOnlineScope} from '../connection/connection.selectors';
import {
  getServerTimeMs,
  probeConnection,
} from '../connection/connection.thunks';
import type {AppThunk} from '../store.types';
import {
  kpisReceived,
  kpisRequested,
  kpisRequestFailed,
  selectKpisRequestId,
} from './kpis.slice';

/** Loads the active depot's KPIs. Offline or after a failure, probes the connection. */
export function refreshKpis(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {backend}) => {
    const scope = selectOnlineScope(getState());
    if (!scope) {
      await dispatch(probeConnection());
      return;
    }
    const requestId = nanoid();
    dispatch(kpisRequested(requestId));
    const result = await backend.callFunction('getDepotKpis', {
      depotId: scope.depotId,
    });
    // A depot switch or sign-out replaces the slice, and with it the request ID.
    if (selectKpisRequestId(getState()) !== requestId) {
      return;
    }
    if (result.status === 'ok') {
      const receivedAt = dispatch(getServerTimeMs());
      dispatch(kpisReceived({kpis: result.value, receivedAt}));
    } else {
      dispatch(kpisRequestFailed());
      dispatch(probeConnection());
    }
  };
}
