import {DeviceEventEmitter} from 'react-native';
import {BleErrorCode, BleManager} from 'react-native-ble-plx';
import {BleModule} from 'react-native-ble-plx/src/BleModule';
import {
  LOCK_CHARACTERISTIC_UUIDS,
  LOCK_SERVICE_UUID,
} from '../../../src/domain/lock/gattProfile';
import {createBluetoothTransport} from '../../../src/services/bluetooth/bluetooth.service';

// Only the native module is replaced. The library's JavaScript runs unchanged.
jest.mock('react-native-ble-plx/src/BleModule', () => ({
  BleModule: {ScanEvent: 'ScanEvent', StateChangeEvent: 'StateChangeEvent'},
  EventEmitter: require('react-native').NativeEventEmitter,
}));

const BLE_ID = 'FW-SC-0001';
const DEVICE = {id: 'AA:BB:CC:00:00:01', localName: BLE_ID};

const flushPromises = () => new Promise(setImmediate);
const createNativeError = errorCode => new Error(JSON.stringify({errorCode}));
const createLink = () => createBluetoothTransport().createLink(BLE_ID);

async function emitEvent(name, payload) {
  await flushPromises();
  DeviceEventEmitter.emit(name, payload);
}

async function createConnectedLink() {
  const link = createLink();
  await Promise.all([link.scan(), emitEvent('ScanEvent', [null, DEVICE])]);
  await link.connect();
  return link;
}

beforeEach(() => {
  Object.assign(BleModule, {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    destroyClient: jest.fn(),
    state: jest.fn().mockResolvedValue('PoweredOn'),
    startDeviceScan: jest.fn(),
    stopDeviceScan: jest.fn(),
    connectToDevice: jest.fn().mockResolvedValue(DEVICE),
    cancelDeviceConnection: jest.fn().mockResolvedValue(DEVICE),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(),
    servicesForDevice: jest.fn(),
    readCharacteristicForDevice: jest.fn().mockResolvedValue({value: 'AQL/'}),
    writeCharacteristicForDevice: jest.fn().mockResolvedValue({}),
  });
});

afterEach(() => new BleManager().destroy());

describe('createBluetoothTransport', () => {
  it('does not start the native client before its first use', () => {
    createBluetoothTransport();

    expect(BleModule.createClient).not.toHaveBeenCalled();
  });

  it('does not report the transient Unknown state', async () => {
    BleModule.state.mockResolvedValue('Unknown');
    const listener = jest.fn();

    createBluetoothTransport().watchRadioStatus(listener);
    await emitEvent('StateChangeEvent', 'PoweredOn');

    expect(listener.mock.calls).toEqual([['on']]);
  });

  it.each([
    ['PoweredOff', 'radioOff'],
    ['Unauthorized', 'permissionDenied'],
    ['Unsupported', 'radioUnsupported'],
  ])('rejects a scan in state %s as %s', async (state, reason) => {
    BleModule.state.mockResolvedValue(state);

    await expect(createLink().scan()).rejects.toMatchObject({reason});
  });

  it.each([
    ['BluetoothPoweredOff', 'radioOff'],
    ['BluetoothUnauthorized', 'permissionDenied'],
    ['BluetoothUnsupported', 'radioUnsupported'],
    ['LocationServicesDisabled', 'locationOff'],
    ['ScanStartFailed', 'scanThrottled'],
    ['UnknownError', 'noResponse'],
  ])('maps scan error %s to %s', async (errorName, reason) => {
    const {message} = createNativeError(BleErrorCode[errorName]);

    emitEvent('ScanEvent', [message, null]);

    await expect(createLink().scan()).rejects.toMatchObject({reason});
  });

  it('connects to the device that advertises bleId as its name', async () => {
    const link = createLink();
    const scan = link.scan();

    await emitEvent('ScanEvent', [null, {id: BLE_ID, localName: 'FW-SC-0002'}]);
    await emitEvent('ScanEvent', [null, DEVICE]);
    await scan;
    await link.connect();

    expect(BleModule.stopDeviceScan).toHaveBeenCalled();
    expect(BleModule.connectToDevice.mock.calls[0][0]).toBe(DEVICE.id);
  });

  it('starts no scan after the link is closed', async () => {
    BleModule.state.mockResolvedValue('Unknown');
    const link = createLink();
    link.scan();

    await link.close();
    await emitEvent('StateChangeEvent', 'PoweredOn');
    await flushPromises();

    expect(BleModule.startDeviceScan).not.toHaveBeenCalled();
  });

  it('decodes a frame from base64', async () => {
    const link = await createConnectedLink();

    expect(await link.readFrame('challenge')).toEqual(Uint8Array.of(1, 2, 255));
  });

  it('writes a frame as base64, with response', async () => {
    const link = await createConnectedLink();

    await link.writeFrame('command', Uint8Array.of(1, 2, 255));

    expect(BleModule.writeCharacteristicForDevice).toHaveBeenCalledWith(
      DEVICE.id,
      LOCK_SERVICE_UUID,
      LOCK_CHARACTERISTIC_UUIDS.command,
      'AQL/',
      true,
      expect.any(String),
    );
  });

  it('maps a disconnection during a read to noResponse', async () => {
    const link = await createConnectedLink();
    BleModule.readCharacteristicForDevice.mockRejectedValue(
      createNativeError(BleErrorCode.DeviceDisconnected),
    );

    await expect(link.readFrame('response')).rejects.toMatchObject({
      reason: 'noResponse',
    });
  });

  it('closes a link that has already dropped', async () => {
    const link = await createConnectedLink();
    BleModule.cancelDeviceConnection.mockRejectedValue(
      createNativeError(BleErrorCode.DeviceNotConnected),
    );

    await link.close();

    expect(BleModule.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE.id);
  });
});
