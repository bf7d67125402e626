import {randomUUID} from 'node:crypto';
import {
  EMULATOR_HOST,
  getEmulatorPorts,
} from '../../dev/emulators/emulatorPorts';
import {getConfiguredBasePort} from '../../dev/emulators/portAllocation';
import {
  createFakeDevice,
  type FakeDevice,
} from '../../dev/fakes/createFakeDevice';
import type {AppServices} from '../../src/services/dependencies.types';
import {selectIsOnline} from '../../src/store/connection/connection.slice';
import {createAppStore} from '../../src/store/createAppStore';
import {selectUnsentCount} from '../../src/store/outbox/outbox.selectors';
import {
  saveMirror,
  saveOutbox,
  saveUserData,
} from '../../src/store/persistence/persistence.thunks';
import {selectSessionStatus} from '../../src/store/session/session.slice';
import {signIn} from '../../src/store/session/session.thunks';
import type {
  AppDispatch,
  AppStore,
  RootState,
} from '../../src/store/store.types';
import {createAppProcess} from './appProcess';
import {registerCleanup} from './cleanup';
import {startNetworkProxy} from './networkProxy';
import type {TestUser} from './testDepot';
import {waitUntil} from './waitUntil';

export type TestPhone = Awaited<ReturnType<typeof startPhone>>;
export type AppLauncher = (
  services: AppServices,
  device: FakeDevice,
) => {store: AppStore; stop(): void};

export interface PhoneOptions {
  /** Pass a device to set its permissions, clock or storage before the launch. */
  device?: FakeDevice;
  launchApp?: AppLauncher;
}

export const launchStore: AppLauncher = services => {
  const {store, start} = createAppStore(services);
  return {store, stop: start()};
};

/** Starts the app's real store, without screens, on a fake device with its own network. */
export async function startPhone({
  device = createFakeDevice(),
  launchApp = launchStore,
}: PhoneOptions = {}) {
  const network = await startNetworkProxy(
    getEmulatorPorts(getConfiguredBasePort()),
  );
  const ports = {
    auth: network.port,
    firestore: network.port,
    functions: network.port,
  };
  const address = {host: EMULATOR_HOST, ports, appName: randomUUID()};
  let appProcess: ReturnType<typeof createAppProcess>;
  let app: ReturnType<AppLauncher>;

  async function launchProcess() {
    appProcess = createAppProcess(device, address);
    app = launchApp(appProcess.services, device);
    await phone.waitForState(
      state => selectSessionStatus(state) !== 'restoring',
    );
  }

  function killProcess() {
    app.stop();
    appProcess.kill();
  }

  const phone = {
    device,
    network,
    getStore: () => app.store,
    getServices: () => appProcess.services,
    getState: () => app.store.getState(),
    dispatch: (action => app.store.dispatch(action)) as AppDispatch,
    waitForState: <Value>(selector: (state: RootState) => Value) =>
      waitUntil(() => selector(phone.getState())),

    /** Waits until the active depot's listeners have delivered data. */
    waitUntilLive: () =>
      phone.waitForState(
        state =>
          selectIsOnline(state) &&
          state.fleet.subscribedAt &&
          state.tasks.subscribedAt &&
          state.damage.subscribedAt,
      ),

    waitUntilSent: () =>
      phone.waitForState(state => selectUnsentCount(state) === 0),

    /** Signs in a user of one branch and waits for live data. */
    async signIn({email, password}: TestUser) {
      const result = await phone.dispatch(signIn(email, password));
      if (result.status === 'failed') {
        throw new Error(`signIn failed with reason ${result.reason}`);
      }
      await phone.waitUntilLive();
    },

    /** Airplane mode. */
    disconnect() {
      network.setFaultRule(() => 'reset');
      network.resetConnections();
      device.isLinkConnected.set(false);
    },

    /** The link stays connected but passes nothing. */
    dropPackets() {
      network.setFaultRule(() => 'drop');
      network.stallConnections();
    },

    reconnect() {
      network.setFaultRule(null);
      device.isLinkConnected.set(true);
    },

    /** Completes the disk writes that are waiting for their timers. */
    flushStorage: () =>
      Promise.all(
        [saveOutbox, saveUserData, saveMirror].map(save =>
          phone.dispatch(save()),
        ),
      ),

    /** Kills the app without warning and launches it again on the same device. */
    async restart() {
      killProcess();
      await launchProcess();
    },
  };

  registerCleanup(() => {
    killProcess();
    return network.close();
  });
  await launchProcess();
  return phone;
}

export async function startSignedInPhone(
  user: TestUser,
  options?: PhoneOptions,
) {
  const phone = await startPhone(options);
  await phone.signIn(user);
  return phone;
}
