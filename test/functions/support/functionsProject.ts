import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import {connectAdmin} from '../../../dev/emulators/connectAdmin';
import {
  EMULATOR_HOST,
  EMULATOR_PROJECT_ID,
  getEmulatorPorts,
} from '../../../dev/emulators/emulatorPorts';
import {getConfiguredBasePort} from '../../../dev/emulators/portAllocation';
import {grantOperatorAccess} from '../../../scripts/admin/operatorAccess';

const PASSWORD = 'test-password';
const ports = getEmulatorPorts(getConfiguredBasePort());
const clientApps = [];

/** Jest loads this module once per test file, so each file has its own branch. */
export const BRANCH_ID = randomUUID();
export const OTHER_BRANCH_ID = randomUUID();
export const admin = connectAdmin(getConfiguredBasePort());

export async function closeConnections() {
  await Promise.all([admin.close(), ...clientApps.map(deleteApp)]);
}

export function createAccount() {
  return admin.auth.createUser({
    email: `${randomUUID()}@operator.example`,
    password: PASSWORD,
  });
}

export function createSignedOutClient() {
  const app = initializeApp(
    {projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator'},
    randomUUID(),
  );
  clientApps.push(app);
  const auth = getAuth(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${EMULATOR_HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFunctionsEmulator(functions, EMULATOR_HOST, ports.functions);
  return {
    id: 'signed-out',
    auth,
    async callFunction(name, request) {
      return (await httpsCallable(functions, name)(request)).data;
    },
  };
}

/** Without `role`, the account is a consumer's. */
export async function createSignedInClient(role = null, branchId = BRANCH_ID) {
  const {uid, email} = await createAccount();
  if (role) {
    await grantOperatorAccess(admin, {
      email,
      displayName: role,
      role,
      branchIds: [branchId],
    });
  }
  const client = createSignedOutClient();
  await signInWithEmailAndPassword(client.auth, email, PASSWORD);
  return {...client, id: uid, email};
}

export async function expectErrorCode(response, code) {
  await expect(response).rejects.toMatchObject({code: `functions/${code}`});
}
