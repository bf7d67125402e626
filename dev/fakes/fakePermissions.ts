import type {
  PermissionName,
  Permissions,
  PermissionStatus,
  SettingsPage,
} from '../../src/services/permissions/permissions.types';
import {createObservableValue} from './observableValue';

/** Every permission starts granted. A prompt resolves to `promptResponse`. */
export function createFakePermissions() {
  const statuses = {
    bluetooth: createObservableValue<PermissionStatus>('granted'),
    camera: createObservableValue<PermissionStatus>('granted'),
    location: createObservableValue<PermissionStatus>('granted'),
    notifications: createObservableValue<PermissionStatus>('granted'),
  } satisfies Record<PermissionName, unknown>;
  const promptResponse = createObservableValue<PermissionStatus>('granted');
  const openedSettingsPages: SettingsPage[] = [];

  const permissions: Permissions = {
    checkPermission: async name => statuses[name].get(),
    async requestPermission(name) {
      if (statuses[name].get() === 'requestable') {
        statuses[name].set(promptResponse.get());
      }
      return statuses[name].get();
    },
    async openSettings(page) {
      openedSettingsPages.push(page);
    },
  };
  return {...permissions, statuses, promptResponse, openedSettingsPages};
}
