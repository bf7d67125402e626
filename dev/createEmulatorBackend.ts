import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFirestoreEmulator as connectLiteFirestoreEmulator} from 'firebase/firestore/lite';
import {connectFunctionsEmulator} from 'firebase/functions';
import {createFirebaseBackend} from '../src/services/firebase/backend.service';
import type {Backend} from '../src/services/firebase/backend.types';
import type {BackendServices} from '../src/services/firebase/firebaseClient';
import {
  EMULATOR_PROJECT_ID,
  type EmulatorPorts,
} from './emulators/emulatorPorts';

export interface EmulatorAddress {
  host: string;
  ports: Pick<EmulatorPorts, 'auth' | 'firestore' | 'functions'>;
  /** Distinguishes phones that run in one process. */
  appName?: string;
}

export function createEmulatorBackend(
  {host, ports, appName}: EmulatorAddress,
  services: BackendServices,
): Backend {
  const authUrl = `http://${host}:${ports.auth}`;
  return createFirebaseBackend(
    {
      appName,
      options: {projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator'},
      tokenUrl: `${authUrl}/securetoken.googleapis.com/v1/token`,
      configureSdk(sdk) {
        connectAuthEmulator(sdk.auth, authUrl, {disableWarnings: true});
        connectFirestoreEmulator(sdk.listenerDb, host, ports.firestore);
        connectLiteFirestoreEmulator(sdk.liteDb, host, ports.firestore);
        connectFunctionsEmulator(sdk.functions, host, ports.functions);
      },
    },
    services,
  );
}
