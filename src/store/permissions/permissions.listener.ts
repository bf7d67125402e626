import {PERMISSION_NAMES} from '../../services/permissions/permissions.types';
import {selectIsForeground} from '../connection/connection.slice';
import type {StoreListener} from '../store.types';
import {watchState} from '../watchState';
import {checkPermission} from './permissions.thunks';

/** Permissions change in the system settings, while the app is in the background. */
export const startPermissionChecks: StoreListener = store =>
  watchState(store, selectIsForeground, () =>
    PERMISSION_NAMES.forEach(name => store.dispatch(checkPermission(name))),
  );
