import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type QueryConstraint,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';
import type {DocumentFields} from '../../domain/documents/fields';
import type {ApiResult, Page} from './api.types';
import type {VehicleScope} from './backend.types';
import type {FirebaseClient} from './firebaseClient';
import {RequestError, runRequest} from './request';

const PAGE_SIZE = 20;

export interface CollectionReader<Item> {
  collectionName: string;
  parseDocument(id: string, fields: DocumentFields): Item | null;
}

/** Reports an unusable document and returns null, so that the others load. */
export function readDocument<Item>(
  client: FirebaseClient,
  reader: CollectionReader<Item>,
  snapshot: {id: string; data(): DocumentFields},
): Item | null {
  const item = reader.parseDocument(snapshot.id, snapshot.data());
  if (item === null) {
    client.crashReporter.recordError(
      new Error(
        `Skipped unusable document ${reader.collectionName}/${snapshot.id}`,
      ),
    );
  }
  return item;
}

export function fetchDocument<Item>(
  client: FirebaseClient,
  reader: CollectionReader<Item>,
  id: string,
): Promise<ApiResult<Item>> {
  return runRequest(client, async ({liteDb}) => {
    const snapshot = await getDoc(doc(liteDb, reader.collectionName, id));
    const item = snapshot.exists()
      ? readDocument(client, reader, snapshot)
      : null;
    if (item === null) {
      throw new RequestError(
        'not-found',
        `No usable document ${reader.collectionName}/${id}`,
      );
    }
    return item;
  });
}

export function fetchFirstPage<Item>(
  client: FirebaseClient,
  reader: CollectionReader<Item>,
  constraints: QueryConstraint[],
  pageSize = PAGE_SIZE,
): Promise<ApiResult<Page<Item>>> {
  function fetchPage(
    previousDocument?: QueryDocumentSnapshot,
  ): Promise<ApiResult<Page<Item>>> {
    return runRequest(client, async ({liteDb}) => {
      const cursor = previousDocument ? [startAfter(previousDocument)] : [];
      const {docs} = await getDocs(
        query(
          collection(liteDb, reader.collectionName),
          ...constraints,
          ...cursor,
          limit(pageSize),
        ),
      );
      return {
        items: docs
          .map(snapshot => readDocument(client, reader, snapshot))
          .filter(item => item !== null),
        fetchNextPage:
          docs.length === pageSize ? () => fetchPage(docs.at(-1)) : null,
      };
    });
  }
  return fetchPage();
}

/** Requests no further page once `signal` is aborted, and fails instead. */
export async function fetchAllPages<Item>(
  client: FirebaseClient,
  reader: CollectionReader<Item>,
  constraints: QueryConstraint[],
  pageSize: number,
  signal?: AbortSignal,
): Promise<ApiResult<Item[]>> {
  const items: Item[] = [];
  let result = await fetchFirstPage(client, reader, constraints, pageSize);
  while (result.status === 'ok') {
    items.push(...result.value.items);
    if (!result.value.fetchNextPage) {
      return {status: 'ok', value: items};
    }
    if (signal?.aborted) {
      return {status: 'failed', reason: 'unavailable'};
    }
    result = await result.value.fetchNextPage();
  }
  return result;
}

/** Selects one vehicle's documents in descending order of `timeField`. */
export function buildVehicleConstraints(
  {branchId, vehicleId}: VehicleScope,
  timeField: string,
): QueryConstraint[] {
  return [
    where('branchId', '==', branchId),
    where('vehicleId', '==', vehicleId),
    orderBy(timeField, 'desc'),
  ];
}
