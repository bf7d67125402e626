import {copyFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {bundleFunctions} from '../../scripts/bundleFunctions';
import {DEV_BLE_MASTER_SECRET} from '../devSecrets';
import {EMULATOR_HOST, getEmulatorPorts} from './emulatorPorts';

/** Each environment has its own directory, so that several can run at once. */
export function getEmulatorDirectory(basePort: number): string {
  return path.resolve('build', 'emulators', String(basePort));
}

function buildFirebaseConfig(basePort: number) {
  const ports = getEmulatorPorts(basePort);
  const host = EMULATOR_HOST;
  return {
    firestore: {rules: 'firestore.rules'},
    functions: {source: 'functions'},
    emulators: {
      auth: {host, port: ports.auth},
      firestore: {
        host,
        port: ports.firestore,
        websocketPort: ports.firestoreWebSocket,
      },
      functions: {host, port: ports.functions},
      hub: {host, port: ports.hub},
      logging: {host, port: ports.logging},
      eventarc: {host, port: ports.eventarc},
      tasks: {host, port: ports.tasks},
      ui: {enabled: false},
      singleProjectMode: false,
    },
  };
}

/** Writes a Firebase project that runs dev/functions.ts, and returns its path. */
export async function writeEmulatorProject(basePort: number): Promise<string> {
  const projectDirectory = getEmulatorDirectory(basePort);
  const functionsDirectory = path.join(projectDirectory, 'functions');
  await rm(projectDirectory, {recursive: true, force: true});
  await bundleFunctions('dev/functions.ts', functionsDirectory);
  await writeFile(
    path.join(functionsDirectory, '.secret.local'),
    `BLE_MASTER_SECRET=${DEV_BLE_MASTER_SECRET}\n`,
  );
  await copyFile(
    'firestore.rules',
    path.join(projectDirectory, 'firestore.rules'),
  );
  await writeFile(
    path.join(projectDirectory, 'firebase.json'),
    JSON.stringify(buildFirebaseConfig(basePort), null, 2),
  );
  return projectDirectory;
}
