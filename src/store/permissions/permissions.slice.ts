import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {
  PermissionName,
  PermissionStatus,
} from '../../services/permissions/permissions.types';

/** A permission is absent until its first check has finished. */
const initialState: Partial<Record<PermissionName, PermissionStatus>> = {};

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionChecked(
      state,
      {
        payload,
      }: PayloadAction<{name: PermissionName; status: PermissionStatus}>,
    ) {
      state[payload.name] = payload.status;
    },
  },
  selectors: {
    selectPermissionStatus: (state, name: PermissionName) => state[name],
  },
});

export const {permissionChecked} = permissionsSlice.actions;
export const {selectPermissionStatus} = permissionsSlice.selectors;
