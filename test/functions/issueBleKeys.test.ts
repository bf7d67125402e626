import {base64} from '@scure/base';
import {DEV_BLE_MASTER_SECRET} from '../../dev/devSecrets';
import {revokeOperatorAccess} from '../../scripts/admin/operatorAccess';
import {encodeGrant} from '../../src/domain/lock/grant';
import {
  deriveSessionKey,
  deriveVehicleSecret,
} from '../../src/domain/lock/keyDerivation';
import {DAY_MS} from '../../src/domain/time';
import {
  admin,
  closeConnections,
  createSignedInClient,
  expectErrorCode,
  OTHER_BRANCH_ID,
} from './support/functionsProject';
import {storeDepot, storeVehicle} from './support/storedDocuments';

let technician;
let depotId;

function fetchKeys() {
  return technician.callFunction('issueBleKeys', {depotId});
}

/** Revocation times have a resolution of 1 s, so this repeats until one follows the sign-in. */
async function revokeSession() {
  const {authTime} = await technician.auth.currentUser.getIdTokenResult();
  let account;
  do {
    await admin.auth.revokeRefreshTokens(technician.id);
    account = await admin.auth.getUser(technician.id);
  } while (Date.parse(account.tokensValidAfterTime) <= Date.parse(authTime));
}

beforeEach(async () => {
  technician = await createSignedInClient('technician');
  depotId = await storeDepot();
  await storeVehicle({depotId, bleKeyRef: 'key-1'});
});
afterAll(closeConnections);

describe('issueBleKeys', () => {
  it('issues a grant for the caller that expires in 24 hours', async () => {
    const requestedAt = Date.now();

    const {grant, issuedAt, expiresAt} = await fetchKeys();

    expect(issuedAt).toBeGreaterThanOrEqual(requestedAt);
    expect(expiresAt).toBe(issuedAt + DAY_MS);
    expect(grant).toBe(base64.encode(encodeGrant(technician.id, expiresAt)));
  });

  it('issues the key that the vehicle derives from the grant', async () => {
    const vehicleSecret = deriveVehicleSecret(DEV_BLE_MASTER_SECRET, 'key-1');

    const {grant, keysByRef} = await fetchKeys();

    expect(keysByRef['key-1']).toBe(
      base64.encode(deriveSessionKey(vehicleSecret, base64.decode(grant))),
    );
  });

  it("issues keys only for the depot's vehicles that have a lock", async () => {
    await storeVehicle({depotId, bleKeyRef: null});
    await storeVehicle({depotId: 'depot-2', bleKeyRef: 'key-2'});
    await storeVehicle({
      depotId,
      branchId: OTHER_BRANCH_ID,
      bleKeyRef: 'key-3',
    });

    expect(Object.keys((await fetchKeys()).keysByRef)).toEqual(['key-1']);
  });

  it.each([
    ['revoked session', revokeSession],
    ['revoked account', () => revokeOperatorAccess(admin, technician.email)],
    [
      'disabled account',
      () => admin.auth.updateUser(technician.id, {disabled: true}),
    ],
  ])(
    'denies the unexpired ID token of a %s',
    async (_description, removeAccess) => {
      await removeAccess();

      await expectErrorCode(fetchKeys(), 'permission-denied');
    },
  );
});
