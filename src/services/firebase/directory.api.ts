import {doc, onSnapshot} from 'firebase/firestore';
import {where} from 'firebase/firestore/lite';
import {
  parseBranch,
  parseDepot,
  parseOperator,
} from '../../domain/documents/organizationDocuments';
import type {ApiResult} from './api.types';
import type {Directory, DirectoryApi} from './backend.types';
import {combineResults} from './combineResults';
import type {FirebaseClient} from './firebaseClient';
import {fetchAllPages, fetchDocument} from './queries';
import {handleListenerError} from './watchQuery';

const PAGE_SIZE = 200;
const BRANCH_READER = {collectionName: 'branches', parseDocument: parseBranch};
const DEPOT_READER = {collectionName: 'depots', parseDocument: parseDepot};
const OPERATOR_READER = {collectionName: 'users', parseDocument: parseOperator};

async function fetchBranchDirectory(
  client: FirebaseClient,
  branchId: string,
): Promise<ApiResult<Directory>> {
  const [branch, depots, operators] = await Promise.all([
    fetchDocument(client, BRANCH_READER, branchId),
    fetchAllPages(
      client,
      DEPOT_READER,
      [where('branchId', '==', branchId)],
      PAGE_SIZE,
    ),
    fetchAllPages(
      client,
      OPERATOR_READER,
      [where('branchIds', 'array-contains', branchId)],
      PAGE_SIZE,
    ),
  ]);
  if (branch.status === 'failed') {
    // A claim can outlive its branch; the user's other branches still load.
    return branch.reason === 'notFound'
      ? {status: 'ok', value: {branches: [], depots: [], operators: []}}
      : branch;
  }
  if (depots.status === 'failed') {
    return depots;
  }
  if (operators.status === 'failed') {
    return operators;
  }
  return {
    status: 'ok',
    value: {
      branches: [branch.value],
      depots: depots.value,
      operators: operators.value,
    },
  };
}

export function createDirectoryApi(client: FirebaseClient): DirectoryApi {
  return {
    async fetchDirectory(branchIds) {
      const result = combineResults(
        await Promise.all(
          branchIds.map(branchId => fetchBranchDirectory(client, branchId)),
        ),
      );
      if (result.status === 'failed') {
        return result;
      }
      const operators = result.value.flatMap(directory => directory.operators);
      const operatorsById = new Map(
        operators.map(operator => [operator.id, operator]),
      );
      return {
        status: 'ok',
        value: {
          branches: result.value.flatMap(directory => directory.branches),
          depots: result.value.flatMap(directory => directory.depots),
          operators: [...operatorsById.values()],
        },
      };
    },

    watchOperator: (userId, observer) =>
      onSnapshot(
        doc(client.getSdk().listenerDb, OPERATOR_READER.collectionName, userId),
        {includeMetadataChanges: true},
        snapshot => {
          if (!snapshot.metadata.fromCache) {
            observer.onData(parseOperator(userId, snapshot.data() ?? {}));
          }
        },
        error => handleListenerError(client, observer, error),
      ),
  };
}
