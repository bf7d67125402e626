import {selectOnlineScope} from '../connection/connection.selectors';
import {handleListenerFailure} from '../connection/connection.thunks';
import {selectUserId} from '../session/session.slice';
import type {StoreListener} from '../store.types';
import {selectAreTasksLoaded} from '../tasks/tasks.selectors';
import {combineUnsubscribes, watchState} from '../watchState';
import {unresolvedReportsReceived} from './damage.slice';
import {removeClosedInspections, removeQueuedDrafts} from './damage.thunks';

export const startDamageSync: StoreListener = (store, {backend, clock}) =>
  combineUnsubscribes(
    watchState(store, selectOnlineScope, ({branchId}) => {
      const subscribedAt = clock.getTimeMs();
      return backend.damage.watchUnresolvedReports(branchId, {
        onData: reports =>
          store.dispatch(unresolvedReportsReceived({reports, subscribedAt})),
        onFailure: reason => store.dispatch(handleListenerFailure(reason)),
      });
    }),
    // A crash can store a report in the outbox without removing its draft.
    watchState(store, selectUserId, () => store.dispatch(removeQueuedDrafts())),
    watchState(
      store,
      state => selectAreTasksLoaded(state) && state.tasks,
      () => store.dispatch(removeClosedInspections()),
    ),
  );
