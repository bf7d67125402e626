import {base64} from '@scure/base';
import {
  BleError,
  BleErrorCode,
  BleManager,
  ScanMode,
  State,
  type Device,
} from 'react-native-ble-plx';
import {
  LOCK_CHARACTERISTIC_UUIDS,
  LOCK_SERVICE_UUID,
} from '../../domain/lock/gattProfile';
import type {RadioFailureReason} from '../../domain/lock/lockCommand';
import type {Unsubscribe} from '../service.types';
import type {
  BluetoothTransport,
  LockLink,
  RadioStatus,
} from './bluetooth.types';
import {assertRadioOn, BluetoothError} from './bluetoothError';

/** `Unknown` and `Resetting` are transient, and another state follows them. */
const RADIO_STATUSES: Partial<Record<State, RadioStatus>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

const FAILURE_REASONS: Partial<Record<BleErrorCode, RadioFailureReason>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'radioOff',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.BluetoothUnsupported]: 'radioUnsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
  // Android allows five scan starts in 30 s.
  [BleErrorCode.ScanStartFailed]: 'scanThrottled',
};

function throwBluetoothError(error: unknown): never {
  throw error instanceof BleError
    ? new BluetoothError(FAILURE_REASONS[error.errorCode] ?? 'noResponse')
    : error;
}

function watchRadioStatus(
  manager: BleManager,
  listener: (status: RadioStatus) => void,
): Unsubscribe {
  const subscription = manager.onStateChange(state => {
    const status = RADIO_STATUSES[state];
    if (status) {
      listener(status);
    }
  }, true);
  return () => subscription.remove();
}

/** Matches the advertised name, because `device.id` differs by platform. */
function findDevice(manager: BleManager, bleId: string): Promise<Device> {
  return new Promise((resolve, reject) => {
    // Without duplicates, iOS can omit the scan response that holds the name.
    const options = {scanMode: ScanMode.LowLatency, allowDuplicates: true};
    manager
      .startDeviceScan([LOCK_SERVICE_UUID], options, (error, device) => {
        if (error) {
          reject(error);
        } else if (device?.localName === bleId) {
          resolve(device);
        }
      })
      .catch(reject);
  });
}

function createLink(manager: BleManager, bleId: string): LockLink {
  let device: Device | undefined;
  let stopWatchingRadio: Unsubscribe | undefined;

  function getDevice(): Device {
    if (!device) {
      throw new Error(`scan must resolve before bleId ${bleId} is accessed`);
    }
    return device;
  }

  return {
    async scan() {
      const radioStatus = await new Promise<RadioStatus>(resolve => {
        stopWatchingRadio = watchRadioStatus(manager, resolve);
      });
      assertRadioOn(radioStatus);
      device = await findDevice(manager, bleId).catch(throwBluetoothError);
      await manager.stopDeviceScan().catch(throwBluetoothError);
    },
    async connect() {
      await getDevice().connect().catch(throwBluetoothError);
      await getDevice()
        .discoverAllServicesAndCharacteristics()
        .catch(throwBluetoothError);
    },
    async readFrame(characteristic) {
      const {value} = await getDevice()
        .readCharacteristicForService(
          LOCK_SERVICE_UUID,
          LOCK_CHARACTERISTIC_UUIDS[characteristic],
        )
        .catch(throwBluetoothError);
      return base64.decode(value ?? '');
    },
    async writeFrame(characteristic, frame) {
      await getDevice()
        .writeCharacteristicWithResponseForService(
          LOCK_SERVICE_UUID,
          LOCK_CHARACTERISTIC_UUIDS[characteristic],
          base64.encode(frame),
        )
        .catch(throwBluetoothError);
    },
    async close() {
      stopWatchingRadio?.();
      // cancelConnection rejects when the link has already dropped.
      await Promise.allSettled([
        manager.stopDeviceScan(),
        device?.cancelConnection(),
      ]);
    },
  };
}

export function createBluetoothTransport(): BluetoothTransport {
  let manager: BleManager | undefined;
  // Constructing the manager can show the iOS permission prompt.
  const getManager = () => (manager ??= new BleManager());
  return {
    watchRadioStatus: listener => watchRadioStatus(getManager(), listener),
    createLink: bleId => createLink(getManager(), bleId),
  };
}
