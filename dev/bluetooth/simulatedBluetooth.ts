import type {
  BluetoothTransport,
  RadioStatus,
} from '../../src/services/bluetooth/bluetooth.types';
import {createObservableValue} from '../fakes/observableValue';

export function createSimulatedBluetooth() {
  const radioStatus = createObservableValue<RadioStatus>('on');
  const transport: BluetoothTransport = {
    getRadioStatus: async () => radioStatus.get(),
  };
  return {
    ...transport,
    radioStatus,
    areVehiclesInRange: createObservableValue(true),
    areVehiclesMoving: createObservableValue(false),
    latencyMs: createObservableValue(0),
  };
}
