import {selectOnlineScope} from '../connection/connection.selectors';
import {handleListenerFailure} from '../connection/connection.thunks';
import type {StoreListener} from '../store.types';
import {watchState} from '../watchState';
import {openTasksReceived} from './tasks.slice';

export const startTaskSync: StoreListener = (store, {backend, clock}) =>
  watchState(store, selectOnlineScope, scope => {
    const subscribedAt = clock.getTimeMs();
    return backend.tasks.watchOpenTasks(scope, {
      onData: tasks => store.dispatch(openTasksReceived({tasks, subscribedAt})),
      onFailure: reason => store.dispatch(handleListenerFailure(reason)),
    });
  });
