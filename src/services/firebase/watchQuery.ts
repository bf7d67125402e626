import {
  collection,
  onSnapshot,
  query,
  type QueryConstraint,
} from 'firebase/firestore';
import {SECOND_MS} from '../../domain/time';
import type {CancelTimer} from '../clock/clock.types';
import type {Unsubscribe} from '../service.types';
import type {Observer} from './api.types';
import type {FirebaseClient} from './firebaseClient';
import {readDocument, type CollectionReader} from './queries';
import {getFailureReason} from './request';

const FIRST_SNAPSHOT_TIMEOUT_MS = 30 * SECOND_MS;
/** The SDK also sets `fromCache` briefly while it confirms a removal. */
const FROM_CACHE_TIMEOUT_MS = 4 * SECOND_MS;

/** The SDK retries network errors itself, so `error` is a denial or a defect such as a missing index. */
export function handleListenerError(
  client: FirebaseClient,
  observer: Observer<never>,
  error: unknown,
): void {
  const reason = getFailureReason(error);
  if (reason !== 'denied') {
    client.crashReporter.recordError(error);
  }
  observer.onFailure(reason);
}

/** Emits the whole result on each change, parsing only changed documents. */
export function watchQuery<Item>(
  client: FirebaseClient,
  reader: CollectionReader<Item>,
  constraints: QueryConstraint[],
  observer: Observer<Item[]>,
): Unsubscribe {
  const itemsById = new Map<string, Item>();
  const startFailureTimer = (timeoutMs: number) =>
    client.clock.startTimer(timeoutMs, () => observer.onFailure('unavailable'));
  let cancelFailureTimer: CancelTimer | null = startFailureTimer(
    FIRST_SNAPSHOT_TIMEOUT_MS,
  );

  const unsubscribe = onSnapshot(
    query(
      collection(client.getSdk().listenerDb, reader.collectionName),
      ...constraints,
    ),
    {includeMetadataChanges: true},
    snapshot => {
      for (const {type, doc} of snapshot.docChanges()) {
        const item =
          type === 'removed' ? null : readDocument(client, reader, doc);
        if (item === null) {
          itemsById.delete(doc.id);
        } else {
          itemsById.set(doc.id, item);
        }
      }
      if (snapshot.metadata.fromCache) {
        cancelFailureTimer ??= startFailureTimer(FROM_CACHE_TIMEOUT_MS);
        return;
      }
      cancelFailureTimer?.();
      cancelFailureTimer = null;
      observer.onData([...itemsById.values()]);
    },
    error => {
      cancelFailureTimer?.();
      handleListenerError(client, observer, error);
    },
  );

  return () => {
    cancelFailureTimer?.();
    unsubscribe();
  };
}
