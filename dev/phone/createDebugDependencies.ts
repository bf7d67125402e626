import {createDeviceDependencies} from '../../src/app/createDeviceDependencies';
import type {AppDependencies} from '../../src/services/dependencies.types';
import {createSimulatedBluetooth} from '../bluetooth/simulatedBluetooth';
import {createEmulatorBackend} from '../createEmulatorBackend';
import {
  DEFAULT_BASE_PORT,
  EMULATOR_HOST,
  getEmulatorPorts,
} from '../emulators/emulatorPorts';
import {createSwitchableBluetooth} from './switchableBluetooth';

export function createDebugDependencies(): AppDependencies {
  const device = createDeviceDependencies();
  return {
    ...device,
    backend: createEmulatorBackend(
      {host: EMULATOR_HOST, ports: getEmulatorPorts(DEFAULT_BASE_PORT)},
      device,
    ),
    bluetooth: createSwitchableBluetooth(
      createSimulatedBluetooth(),
      device.bluetooth,
    ),
  };
}
