import {selectOperator} from '../../src/store/session/session.slice';
import type {AppStore} from '../../src/store/store.types';
import type {BrowserDevice} from './device/createBrowserDevice';
import {applySettings, type DeviceSettings} from './device/deviceSettings';
import type {PreviewControls} from './previewControls';
import {signInTestUser} from './signInTestUser';

/** On a phone, the user leaves the app to change one of these. */
const SYSTEM_SETTING_NAMES: (keyof DeviceSettings)[] = [
  'bluetoothPermission',
  'cameraPermission',
  'locationPermission',
  'notificationsPermission',
  'radioStatus',
];

export function createPreviewControls(
  device: BrowserDevice,
  store: AppStore,
): PreviewControls {
  return {
    settings: device.settings,
    initialPosition: device.initialPosition,
    signedInEmail: {
      get: () => selectOperator(store.getState())?.email ?? null,
      subscribe: store.subscribe,
    },
    setDevice(changes) {
      applySettings(device.settings, changes);
      if (SYSTEM_SETTING_NAMES.some(name => name in changes)) {
        device.isForeground.set(false);
        device.isForeground.set(true);
      }
    },
    signIn: (userKey, branchId) => signInTestUser(store, userKey, branchId),
    scanCode: device.scannedCode.set,
    advanceTime: device.services.clock.advanceTime,
  };
}
