import {combineSlices, isAnyOf, type UnknownAction} from '@reduxjs/toolkit';
import {alertsSlice} from './alerts/alerts.slice';
import {scanBatchSlice} from './bulk/scanBatch.slice';
import {connectionSlice} from './connection/connection.slice';
import {serverClockSlice} from './connection/serverClock.slice';
import {damageSlice} from './damage/damage.slice';
import {damageDraftsSlice} from './damage/damageDrafts.slice';
import {directorySlice} from './directory/directory.slice';
import {fleetSlice} from './fleet/fleet.slice';
import {kpisSlice} from './kpis/kpis.slice';
import {locationSlice} from './location/location.slice';
import {lockSlice} from './lock/lock.slice';
import {mapFiltersSlice} from './map/mapFilters.slice';
import {notificationsSlice} from './notifications/notifications.slice';
import {outboxSlice} from './outbox/outbox.slice';
import {permissionsSlice} from './permissions/permissions.slice';
import {photoUrlsSlice} from './photos/photoUrls.slice';
import {preferencesSlice} from './preferences/preferences.slice';
import {
  depotOpened,
  deviceDataRestored,
  sessionEnded,
  sessionStarted,
} from './rootActions';
import {sessionSlice} from './session/session.slice';
import {taskDraftsSlice} from './tasks/taskDrafts.slice';
import {taskFiltersSlice} from './tasks/taskFilters.slice';
import {tasksSlice} from './tasks/tasks.slice';

const reduceSlices = combineSlices(
  alertsSlice,
  connectionSlice,
  damageSlice,
  damageDraftsSlice,
  directorySlice,
  fleetSlice,
  kpisSlice,
  locationSlice,
  lockSlice,
  mapFiltersSlice,
  notificationsSlice,
  outboxSlice,
  permissionsSlice,
  photoUrlsSlice,
  preferencesSlice,
  scanBatchSlice,
  serverClockSlice,
  sessionSlice,
  taskDraftsSlice,
  taskFiltersSlice,
  tasksSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;

const hasStoredSlices = isAnyOf(
  deviceDataRestored,
  sessionStarted,
  depotOpened,
);

/** A slice that is omitted or undefined here restarts from its initial state. */
export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state && sessionEnded.match(action)) {
    const {connection, location, permissions, preferences, serverClock} = state;
    return reduceSlices(
      {connection, location, permissions, preferences, serverClock},
      action,
    );
  }
  if (hasStoredSlices(action)) {
    return reduceSlices({...state, ...action.payload.storedSlices}, action);
  }
  return reduceSlices(state, action);
}
