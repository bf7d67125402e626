import type {Task} from '../../domain/task';
import {selectOnlineScope} from '../connection/connection.selectors';
import {handleListenerFailure} from '../connection/connection.thunks';
import type {StoreListener} from '../store.types';
import {BATCH_INTERVAL_MS, createThrottle} from '../throttle';
import {combineUnsubscribes, watchState} from '../watchState';
import {openTasksReceived} from './tasks.slice';

export const startTaskSync: StoreListener = (store, {backend, clock}) =>
  watchState(store, selectOnlineScope, scope => {
    const subscribedAt = clock.getTimeMs();
    let latestTasks: Task[] = [];
    const throttle = createThrottle(clock, BATCH_INTERVAL_MS, () =>
      store.dispatch(openTasksReceived({tasks: latestTasks, subscribedAt})),
    );
    const unsubscribe = backend.tasks.watchOpenTasks(scope, {
      onData(tasks) {
        latestTasks = tasks;
        throttle.requestRun();
      },
      onFailure: reason => store.dispatch(handleListenerFailure(reason)),
    });
    return combineUnsubscribes(unsubscribe, throttle.cancelRun);
  });
