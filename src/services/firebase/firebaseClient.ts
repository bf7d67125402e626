import {
  deleteApp,
  initializeApp,
  type FirebaseApp,
  type FirebaseOptions,
} from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
} from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from 'firebase/firestore';
import {
  getFirestore as getLiteFirestore,
  type Firestore as LiteFirestore,
} from 'firebase/firestore/lite';
import {getFunctions, type Functions} from 'firebase/functions';
import type {AppServices} from '../dependencies.types';
import {createSdkStorage} from './credentialStorage';

export interface FirebaseSdk {
  app: FirebaseApp;
  auth: Auth;
  functions: Functions;
  /** For reads and writes. It has no queue, so the outbox is the only one. */
  liteDb: LiteFirestore;
  /** For `onSnapshot` only. */
  listenerDb: Firestore;
}

export interface FirebaseSettings {
  options: FirebaseOptions;
  /** Part of the credential key: constant per device, unique per process. */
  appName?: string;
  /** The Secure Token API endpoint, when it is not Google's. */
  tokenUrl?: string;
  /** Runs on each new SDK instance before its first request. */
  configureSdk?(sdk: FirebaseSdk): void;
}

export type BackendServices = Pick<
  AppServices,
  'clock' | 'crashReporter' | 'secureStorage'
>;

export interface FirebaseClient extends BackendServices {
  settings: FirebaseSettings;
  /** Creates the SDK instance on first use. Throws after `dispose`. */
  getSdk(): FirebaseSdk;
  /** Discards the instance. The next one reads the stored credentials. */
  resetSdk(): void;
  dispose(): void;
}

export function createFirebaseClient(
  settings: FirebaseSettings,
  services: BackendServices,
): FirebaseClient {
  let currentSdk: FirebaseSdk | null = null;
  let isDisposed = false;

  function createSdk(): FirebaseSdk {
    if (isDisposed) {
      throw new Error('getSdk was called after dispose');
    }
    const app = initializeApp(settings.options, settings.appName);
    const storage = createSdkStorage(
      services.secureStorage,
      () => currentSdk?.app === app,
    );
    const sdk = {
      app,
      auth: initializeAuth(app, {
        persistence: getReactNativePersistence(storage),
      }),
      // React Native's URL accepts any string, so the SDK would parse a region name as an empty domain.
      functions: getFunctions(
        app,
        `https://us-central1-${settings.options.projectId}.cloudfunctions.net`,
      ),
      liteDb: getLiteFirestore(app),
      // The default LRU collector would retain the result of every cursor query of a shift.
      listenerDb: initializeFirestore(app, {
        localCache: memoryLocalCache({
          garbageCollector: memoryEagerGarbageCollector(),
        }),
      }),
    };
    settings.configureSdk?.(sdk);
    return sdk;
  }

  function resetSdk() {
    if (currentSdk) {
      // The app name is released at once; the promise can wait on a stalled request.
      deleteApp(currentSdk.app).catch(services.crashReporter.recordError);
      currentSdk = null;
    }
  }

  return {
    ...services,
    settings,
    getSdk: () => (currentSdk ??= createSdk()),
    resetSdk,
    dispose() {
      isDisposed = true;
      resetSdk();
    },
  };
}
