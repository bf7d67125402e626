import {
  createEmulatorBackend,
  type EmulatorAddress,
} from '../../dev/createEmulatorBackend';
import type {FakeDevice} from '../../dev/fakes/createFakeDevice';
import type {AppServices} from '../../src/services/dependencies.types';

/** The services of one run of the app. After `kill`, that run has no further effect on `device`. */
export function createAppProcess(device: FakeDevice, address: EmulatorAddress) {
  const cancelTimers = new Set<() => void>();
  let isKilled = false;

  function guardService<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get: (target, name) =>
        isKilled ? () => new Promise(() => {}) : target[name],
    });
  }

  const deviceServices = {
    ...device.services,
    photoFiles: guardService(device.services.photoFiles),
    secureStorage: guardService(device.services.secureStorage),
    storage: guardService(device.services.storage),
    clock: {
      getTimeMs: () => device.services.clock.getTimeMs(),
      startTimer(delayMs, callback) {
        const cancelTimer = isKilled
          ? () => {}
          : device.services.clock.startTimer(delayMs, callback);
        cancelTimers.add(cancelTimer);
        return cancelTimer;
      },
    },
  };
  const services: AppServices = {
    ...deviceServices,
    backend: createEmulatorBackend(address, deviceServices),
  };

  return {
    services,
    kill() {
      isKilled = true;
      cancelTimers.forEach(cancelTimer => cancelTimer());
      services.backend.dispose();
    },
  };
}
