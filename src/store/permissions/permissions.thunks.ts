import type {
  PermissionName,
  PermissionStatus,
  SettingsPage,
} from '../../services/permissions/permissions.types';
import type {AppThunk} from '../store.types';
import {permissionChecked, selectPermissionStatus} from './permissions.slice';

export function checkPermission(name: PermissionName): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {permissions}) => {
    const status = await permissions.checkPermission(name);
    dispatch(permissionChecked({name, status}));
  };
}

/** Shows the system prompt when the system still allows one. */
export function requestPermission(
  name: PermissionName,
): AppThunk<Promise<PermissionStatus>> {
  return async (dispatch, _getState, {permissions}) => {
    const status = await permissions.requestPermission(name);
    dispatch(permissionChecked({name, status}));
    return status;
  };
}

export function openSystemSettings(
  page: SettingsPage,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {permissions}) =>
    permissions.openSettings(page);
}

/** The action of an "Allow" button: prompts, or opens the settings once blocked. */
export function requestPermissionOrOpenSettings(
  name: PermissionName,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectPermissionStatus(getState(), name) === 'blocked') {
      await dispatch(openSystemSettings('app'));
    } else {
      await dispatch(requestPermission(name));
    }
  };
}
