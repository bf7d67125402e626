import type {LatLng} from '../../../src/domain/geo';
import type {
  LockAction,
  RadioFailureReason,
} from '../../../src/domain/lock/lockCommand';
import type {RadioStatus} from '../../../src/services/bluetooth/bluetooth.types';
import type {PermissionStatus} from '../../../src/services/permissions/permissions.types';
import type {FakeDevice} from '../../fakes/createFakeDevice';
import {
  createObservableValue,
  type ObservableValue,
} from '../../fakes/observableValue';

/** Per link operation, so that each step of a lock command is visible. */
const DEFAULT_BLUETOOTH_LATENCY_MS = 300;

/** `stalled` reports a connected link, but no request gets a response. */
export type NetworkMode = 'online' | 'stalled' | 'offline';

export interface DeviceSettings {
  network: NetworkMode;
  radioStatus: RadioStatus;
  areVehiclesInRange: boolean;
  areVehiclesMoving: boolean;
  areLocksJammed: boolean;
  unsupportedLockAction: LockAction | null;
  vehicleClockOffsetMs: number;
  bluetoothScanFailureReason: RadioFailureReason | null;
  bluetoothLatencyMs: number;
  bluetoothPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  notificationsPermission: PermissionStatus;
  /** The status that a `requestable` permission has after its prompt. */
  promptResponse: PermissionStatus;
  locationStatus: 'available' | 'searching' | 'servicesOff';
  position: LatLng;
  accuracyMeters: number;
  /** Null on a device without a compass. */
  headingDegrees: number | null;
  hasCamera: boolean;
  isDiskFull: boolean;
}

type SettingName = keyof DeviceSettings;

export type ObservableSettings = {
  [Name in SettingName]: ObservableValue<DeviceSettings[Name]>;
};

export function createSettings(
  device: FakeDevice,
  initialPosition: LatLng,
): ObservableSettings {
  const {bluetooth, permissions} = device.services;
  bluetooth.latencyMs.set(DEFAULT_BLUETOOTH_LATENCY_MS);
  return {
    network: createObservableValue<NetworkMode>('online'),
    radioStatus: bluetooth.radioStatus,
    areVehiclesInRange: bluetooth.areVehiclesInRange,
    areVehiclesMoving: bluetooth.areVehiclesMoving,
    areLocksJammed: bluetooth.areLocksJammed,
    unsupportedLockAction: bluetooth.unsupportedAction,
    vehicleClockOffsetMs: bluetooth.vehicleClockOffsetMs,
    bluetoothScanFailureReason: bluetooth.scanFailureReason,
    bluetoothLatencyMs: bluetooth.latencyMs,
    bluetoothPermission: permissions.statuses.bluetooth,
    cameraPermission: permissions.statuses.camera,
    locationPermission: permissions.statuses.location,
    notificationsPermission: permissions.statuses.notifications,
    promptResponse: permissions.promptResponse,
    locationStatus:
      createObservableValue<DeviceSettings['locationStatus']>('available'),
    position: createObservableValue(initialPosition),
    accuracyMeters: createObservableValue(6),
    headingDegrees: device.headingDegrees,
    hasCamera: createObservableValue(true),
    isDiskFull: device.isDiskFull,
  };
}

export function applySettings(
  settings: ObservableSettings,
  changes: Partial<DeviceSettings>,
): void {
  function applySetting<Name extends SettingName>(name: Name) {
    if (!(name in settings)) {
      throw new Error(
        `Unknown device setting "${name}". Expected one of: ${Object.keys(settings).join(', ')}`,
      );
    }
    const value: DeviceSettings[Name] | undefined = changes[name];
    if (value !== undefined) {
      settings[name].set(value);
    }
  }
  (Object.keys(changes) as SettingName[]).forEach(applySetting);
}

/** Restores `settings` from the tab's session storage and saves each change. */
export function persistSettings(
  settings: ObservableSettings,
  storageKey: string,
): void {
  const changes = JSON.parse(sessionStorage.getItem(storageKey) ?? '{}');
  applySettings(settings, changes);
  for (const [name, setting] of Object.entries(settings)) {
    setting.subscribe(value => {
      changes[name] = value;
      sessionStorage.setItem(storageKey, JSON.stringify(changes));
    });
  }
}
