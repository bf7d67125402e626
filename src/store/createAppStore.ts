import {configureStore} from '@reduxjs/toolkit';
import type {AppServices} from '../services/dependencies.types';
import type {Unsubscribe} from '../services/service.types';
import {startConnectionMonitor} from './connection/connection.listener';
import {startDamageSync} from './damage/damage.listener';
import {startDirectorySync} from './directory/directory.listener';
import {startFleetSync} from './fleet/fleet.listener';
import {startLocationUpdates} from './location/location.listener';
import {startLockKeySync} from './lock/lock.listener';
import {startOutboxSender} from './outbox/outboxSender.listener';
import {startOverlayRelease} from './outbox/overlayRelease.listener';
import {startPermissionChecks} from './permissions/permissions.listener';
import {createJsonStorage} from './persistence/jsonStorage';
import {startPersistence} from './persistence/persistence.listener';
import {rootReducer} from './rootReducer';
import {startClaimsSync} from './session/session.listener';
import {restoreSession} from './session/session.thunks';
import type {AppStore, StoreListener, StoreServices} from './store.types';
import {startTaskSync} from './tasks/tasks.listener';
import {combineUnsubscribes} from './watchState';

const STORE_LISTENERS: StoreListener[] = [
  startConnectionMonitor,
  startPersistence,
  startClaimsSync,
  startDirectorySync,
  startFleetSync,
  startTaskSync,
  startDamageSync,
  startOutboxSender,
  startOverlayRelease,
  startLockKeySync,
  startPermissionChecks,
  startLocationUpdates,
];

export interface AppRuntime {
  store: AppStore;
  /** Restores the stored session and starts the listeners. */
  start(): Unsubscribe;
}

export function createAppStore(appServices: AppServices): AppRuntime {
  const services: StoreServices = {
    ...appServices,
    activeProbe: {current: null},
    jsonStorage: createJsonStorage(appServices),
  };
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both checks traverse the whole fleet on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  return {
    store,
    start() {
      const unsubscribes = STORE_LISTENERS.map(startListener =>
        startListener(store, services),
      );
      store.dispatch(restoreSession());
      return combineUnsubscribes(...unsubscribes);
    },
  };
}
