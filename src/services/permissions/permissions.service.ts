import {Linking, Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from './permissions.types';

const ANDROID_12_API_LEVEL = 31;

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

const STATUS_BY_NATIVE_STATUS: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  // The hardware is absent or switched off, which its own service reports.
  unavailable: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
};

function getNativePermissions(
  name: Exclude<PermissionName, 'notifications'>,
): Permission[] {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS !== 'android') {
    return {
      bluetooth: [IOS.BLUETOOTH],
      camera: [IOS.CAMERA],
      location: [IOS.LOCATION_WHEN_IN_USE],
    }[name];
  }
  return {
    bluetooth:
      Platform.Version >= ANDROID_12_API_LEVEL
        ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
        : [ANDROID.ACCESS_FINE_LOCATION],
    camera: [ANDROID.CAMERA],
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  }[name];
}

function combineStatuses(
  name: PermissionName,
  nativeStatuses: NativeStatus[],
): PermissionStatus {
  const statuses = nativeStatuses.map(
    status => STATUS_BY_NATIVE_STATUS[status],
  );
  // Approximate location is usable without precise location.
  if (name === 'location' && statuses.includes('granted')) {
    return 'granted';
  }
  if (statuses.includes('blocked')) {
    return 'blocked';
  }
  return statuses.includes('requestable') ? 'requestable' : 'granted';
}

export function createPermissions(): Permissions {
  // Android reports `blocked` to a request only, never to a check.
  const lastStatusByName = new Map<PermissionName, PermissionStatus>();

  return {
    async checkPermission(name) {
      const status = combineStatuses(
        name,
        name === 'notifications'
          ? [(await checkNotifications()).status]
          : Object.values(await checkMultiple(getNativePermissions(name))),
      );
      if (
        Platform.OS === 'android' &&
        status === 'requestable' &&
        lastStatusByName.get(name) === 'blocked'
      ) {
        return 'blocked';
      }
      lastStatusByName.set(name, status);
      return status;
    },

    async requestPermission(name) {
      const status = combineStatuses(
        name,
        name === 'notifications'
          ? [(await requestNotifications(['alert', 'sound'])).status]
          : Object.values(await requestMultiple(getNativePermissions(name))),
      );
      lastStatusByName.set(name, status);
      return status;
    },

    openSettings: page =>
      Platform.OS === 'android' && page !== 'app'
        ? Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page])
        : Linking.openSettings(),
  };
}
