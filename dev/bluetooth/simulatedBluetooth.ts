import type {LockCharacteristic} from '../../src/domain/lock/gattProfile';
import {deriveVehicleSecret} from '../../src/domain/lock/keyDerivation';
import type {
  LockAction,
  RadioFailureReason,
} from '../../src/domain/lock/lockCommand';
import type {
  BluetoothTransport,
  LockLink,
  RadioStatus,
} from '../../src/services/bluetooth/bluetooth.types';
import {
  assertRadioOn,
  BluetoothError,
} from '../../src/services/bluetooth/bluetoothError';
import {DEV_BLE_MASTER_SECRET} from '../devSecrets';
import {createObservableValue} from '../fakes/observableValue';
import {getSimulatedKeyRef} from './simulatedKeyRef';
import {createSimulatedLock, type SimulatedLock} from './simulatedLock';

/** The payload of the default ATT MTU of 23 bytes. */
const MAX_FRAME_BYTE_COUNT = 20;

type LinkOperation = 'scan' | 'connect' | LockCharacteristic;

/** A radio that finds a simulated lock for any `bleId` it scans for. */
export function createSimulatedBluetooth() {
  const controls = {
    radioStatus: createObservableValue<RadioStatus>('on'),
    areVehiclesInRange: createObservableValue(true),
    areVehiclesMoving: createObservableValue(false),
    areLocksJammed: createObservableValue(false),
    unsupportedAction: createObservableValue<LockAction | null>(null),
    scanFailureReason: createObservableValue<RadioFailureReason | null>(null),
    /** The delay of each link operation. A command takes six. */
    latencyMs: createObservableValue(0),
    vehicleClockOffsetMs: createObservableValue(0),
    /** The operation at which the link drops. */
    droppedOperation: createObservableValue<LinkOperation | null>(null),
    /** The operation that stays pending until this value changes. */
    stalledOperation: createObservableValue<LinkOperation | null>(null),
  };
  const locksByBleId = new Map<string, SimulatedLock>();

  function getLock(bleId: string): SimulatedLock {
    const lock =
      locksByBleId.get(bleId) ??
      createSimulatedLock({
        bleId,
        vehicleSecret: deriveVehicleSecret(
          DEV_BLE_MASTER_SECRET,
          getSimulatedKeyRef(bleId),
        ),
        getTimeMs: () => Date.now() + controls.vehicleClockOffsetMs.get(),
        isMoving: controls.areVehiclesMoving.get,
        isJammed: controls.areLocksJammed.get,
        supportsAction: action => action !== controls.unsupportedAction.get(),
      });
    locksByBleId.set(bleId, lock);
    return lock;
  }

  function waitUntilReachable(operation: LinkOperation): Promise<void> {
    const {areVehiclesInRange, stalledOperation} = controls;
    return new Promise(resolve => {
      const subscriptions = [
        areVehiclesInRange.subscribe(checkReachability),
        stalledOperation.subscribe(checkReachability),
      ];
      function checkReachability() {
        if (areVehiclesInRange.get() && stalledOperation.get() !== operation) {
          subscriptions.forEach(unsubscribe => unsubscribe());
          resolve();
        }
      }
      checkReachability();
    });
  }

  function createLink(bleId: string): LockLink {
    let isClosed = false;

    async function simulateOperation(operation: LinkOperation) {
      assertRadioOn(controls.radioStatus.get());
      await new Promise<void>(resolve =>
        setTimeout(resolve, controls.latencyMs.get()),
      );
      await waitUntilReachable(operation);
      if (isClosed || controls.droppedOperation.get() === operation) {
        throw new BluetoothError('noResponse');
      }
    }

    return {
      async scan() {
        const failureReason = controls.scanFailureReason.get();
        if (failureReason) {
          throw new BluetoothError(failureReason);
        }
        await simulateOperation('scan');
      },
      connect: () => simulateOperation('connect'),
      async readFrame(characteristic) {
        await simulateOperation(characteristic);
        const frame = getLock(bleId).readFrame(characteristic);
        return frame.slice(0, MAX_FRAME_BYTE_COUNT);
      },
      async writeFrame(characteristic, frame) {
        await simulateOperation(characteristic);
        getLock(bleId).writeFrame(
          characteristic,
          frame.slice(0, MAX_FRAME_BYTE_COUNT),
        );
      },
      async close() {
        isClosed = true;
      },
    };
  }

  const transport: BluetoothTransport = {
    watchRadioStatus(listener) {
      listener(controls.radioStatus.get());
      return controls.radioStatus.subscribe(listener);
    },
    createLink,
  };
  return {...transport, ...controls, getLock};
}
