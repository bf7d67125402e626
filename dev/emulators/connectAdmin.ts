import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getAuth, type Auth} from 'firebase-admin/auth';
import {getFirestore, type Firestore} from 'firebase-admin/firestore';
import {
  EMULATOR_HOST,
  EMULATOR_PROJECT_ID,
  getEmulatorPorts,
} from './emulatorPorts';

export interface AdminConnection {
  auth: Auth;
  firestore: Firestore;
  close(): Promise<void>;
}

/** Connects the Admin SDK, which bypasses the rules, to the emulators. */
export function connectAdmin(basePort: number): AdminConnection {
  const ports = getEmulatorPorts(basePort);
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${EMULATOR_HOST}:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${ports.firestore}`;
  const app = initializeApp({projectId: EMULATOR_PROJECT_ID}, randomUUID());
  const firestore = getFirestore(app);
  return {
    auth: getAuth(app),
    firestore,
    async close() {
      await firestore.terminate();
      await deleteApp(app);
    },
  };
}
