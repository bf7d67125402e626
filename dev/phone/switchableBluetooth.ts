import {DevSettings} from 'react-native';
import type {BluetoothTransport} from '../../src/services/bluetooth/bluetooth.types';

/** Starts as `simulatedTransport`. The developer menu switches it. */
export function createSwitchableBluetooth(
  simulatedTransport: BluetoothTransport,
  radioTransport: BluetoothTransport,
): BluetoothTransport {
  const transport = {...simulatedTransport};
  DevSettings.addMenuItem('Bluetooth: use the radio', () =>
    Object.assign(transport, radioTransport),
  );
  DevSettings.addMenuItem('Bluetooth: use simulated vehicles', () =>
    Object.assign(transport, simulatedTransport),
  );
  return transport;
}
