import {getAuth} from 'firebase-admin/auth';
import {HttpsError} from 'firebase-functions/https';
import {defineSecret} from 'firebase-functions/params';
import {readString} from '../../../src/domain/documents/fields';
import {parseOperatorClaims} from '../../../src/domain/documents/organizationDocuments';
import {deriveBleKeys} from '../../../src/domain/lock/keyDerivation';
import type {Caller} from '../common/access';
import {defineCallable} from '../common/defineCallable';
import {depotRequestSchema} from '../common/schemas';
import {authorizeDepot, buildDepotQuery} from './depotQueries';

const masterSecret = defineSecret('BLE_MASTER_SECRET');

/** An ID token outlives a revocation by up to an hour, and a key cannot be recalled. */
async function assertCurrentAccess(
  caller: Caller,
  branchId: string,
): Promise<void> {
  const {
    disabled,
    customClaims = {},
    tokensValidAfterTime = 0,
  } = await getAuth().getUser(caller.id);
  const isRevoked =
    caller.signedInAt < new Date(tokensValidAfterTime).getTime();
  const claims = parseOperatorClaims(customClaims);
  if (disabled || isRevoked || !claims?.branchIds.includes(branchId)) {
    throw new HttpsError(
      'permission-denied',
      `User ${caller.id} no longer has access to branch ${branchId}`,
    );
  }
}

export const issueBleKeys = defineCallable<'issueBleKeys'>(
  depotRequestSchema,
  async ({depotId}, caller) => {
    const scope = await authorizeDepot(caller, depotId);
    await assertCurrentAccess(caller, scope.branchId);
    const {docs} = await buildDepotQuery('vehicles', scope)
      .select('bleKeyRef')
      .get();
    return deriveBleKeys({
      masterSecret: masterSecret.value(),
      userId: caller.id,
      issuedAt: Date.now(),
      keyRefs: docs.flatMap(
        vehicle => readString(vehicle.get('bleKeyRef')) ?? [],
      ),
    });
  },
  {secrets: [masterSecret], memory: '1GiB', concurrency: 8},
);
