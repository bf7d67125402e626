import {getFirestore, type Query} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import {parseDepot} from '../../../src/domain/documents/organizationDocuments';
import type {DepotScope} from '../../../src/domain/organization';
import {assertBranchMember, type Caller} from '../common/access';
import {getReference, parseSnapshot} from '../common/documents';

/** Throws unless `depotId` exists in one of the branches of `caller`. */
export async function authorizeDepot(
  caller: Caller,
  depotId: string,
): Promise<DepotScope> {
  const depot = parseSnapshot(
    await getReference('depots', depotId).get(),
    parseDepot,
  );
  if (!depot) {
    throw new HttpsError('not-found', `Depot ${depotId} does not exist`);
  }
  assertBranchMember(caller, depot.branchId);
  return {branchId: depot.branchId, depotId};
}

/** Uses the same filters as the app, so that both see the same documents. */
export function buildDepotQuery(
  collectionId: string,
  scope: DepotScope,
): Query {
  return getFirestore()
    .collection(collectionId)
    .where('branchId', '==', scope.branchId)
    .where('depotId', '==', scope.depotId);
}
