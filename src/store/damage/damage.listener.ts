import {selectOnlineScope} from '../connection/connection.selectors';
import {handleListenerFailure} from '../connection/connection.thunks';
import type {StoreListener} from '../store.types';
import {watchState} from '../watchState';
import {unresolvedReportsReceived} from './damage.slice';

export const startDamageSync: StoreListener = (store, {backend, clock}) =>
  watchState(store, selectOnlineScope, ({branchId}) => {
    const subscribedAt = clock.getTimeMs();
    return backend.damage.watchUnresolvedReports(branchId, {
      onData: reports =>
        store.dispatch(unresolvedReportsReceived({reports, subscribedAt})),
      onFailure: reason => store.dispatch(handleListenerFailure(reason)),
    });
  });
