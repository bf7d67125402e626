import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {deleteApp, initializeApp} from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore/lite';
import {
  EMULATOR_HOST,
  getEmulatorPorts,
} from '../../../dev/emulators/emulatorPorts';
import {getConfiguredBasePort} from '../../../dev/emulators/portAllocation';

export const BRANCH_ID = 'branch-1';
export const OTHER_BRANCH_ID = 'branch-2';

/** Each caller's user ID is its name. `owner` owns the stored documents. */
const TOKENS_BY_CALLER = {
  signedOut: undefined,
  consumer: {sub: 'consumer'},
  unknownRole: {sub: 'unknownRole', role: 'rider', branchIds: [BRANCH_ID]},
  otherBranch: {
    sub: 'otherBranch',
    role: 'supervisor',
    branchIds: [OTHER_BRANCH_ID],
  },
  technician: {sub: 'technician', role: 'technician', branchIds: [BRANCH_ID]},
  owner: {sub: 'owner', role: 'technician', branchIds: [BRANCH_ID, 'branch-3']},
  supervisor: {sub: 'supervisor', role: 'supervisor', branchIds: [BRANCH_ID]},
};
const EMULATOR_ADMIN_TOKEN = 'owner';

export const CALLERS = Object.keys(TOKENS_BY_CALLER);
export const MEMBERS = ['technician', 'owner', 'supervisor'];

const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
const port = getEmulatorPorts(getConfiguredBasePort()).firestore;
const clientsByCaller = new Map();

function connectClient(caller, mockUserToken) {
  const firestore = getFirestore(initializeApp({projectId}, caller));
  connectFirestoreEmulator(firestore, EMULATOR_HOST, port, {mockUserToken});
  clientsByCaller.set(caller, firestore);
}

/** Gives the calling test file its own project under firestore.rules. */
export function setUpRulesProject() {
  let environment;
  beforeAll(async () => {
    setLogLevel('silent');
    const rules = await readFile('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: {host: EMULATOR_HOST, port, rules},
    });
    connectClient('admin', EMULATOR_ADMIN_TOKEN);
    CALLERS.forEach(caller => connectClient(caller, TOKENS_BY_CALLER[caller]));
  });
  afterAll(async () => {
    await Promise.all(
      [...clientsByCaller.values()].map(({app}) => deleteApp(app)),
    );
    await environment.cleanup();
  });
}

/** Resolves to false for `permission-denied`, and rethrows any other error. */
export async function isRequestAllowed(caller, sendRequest) {
  try {
    await sendRequest(clientsByCaller.get(caller));
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') {
      return false;
    }
    throw error;
  }
}

function commitWrites(firestore, writes) {
  const batch = writeBatch(firestore);
  for (const {path, fields, isUpdate} of writes) {
    batch[isUpdate ? 'update' : 'set'](doc(firestore, path), fields);
  }
  return batch.commit();
}

/** Commits `writes`, each `{path, fields, isUpdate?}`, in one batch. */
export function isWriteAllowed(caller, ...writes) {
  return isRequestAllowed(caller, firestore => commitWrites(firestore, writes));
}

export function storeDocument(path, fields) {
  return commitWrites(clientsByCaller.get('admin'), [{path, fields}]);
}

/** An undefined value in `overrides` removes that field. */
export function overrideFields(write, overrides) {
  const entries = Object.entries({...write.fields, ...overrides});
  return {
    ...write,
    fields: Object.fromEntries(
      entries.filter(([, value]) => value !== undefined),
    ),
  };
}

/** Proves that `overrides` cause the denial: `write` is allowed without them. */
export async function expectOverridesDenied(caller, write, overrides) {
  expect(await isWriteAllowed(caller, overrideFields(write, overrides))).toBe(
    false,
  );
  expect(await isWriteAllowed(caller, write)).toBe(true);
}
