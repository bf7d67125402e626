import {
  FieldValue,
  getFirestore,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import type {DocumentFields} from '../../../src/domain/documents/fields';
import {serializeTask} from '../../../src/domain/documents/taskDocument';
import type {Task} from '../../../src/domain/task';

export function getReference(
  collectionId: string,
  documentId: string,
): DocumentReference {
  return getFirestore().collection(collectionId).doc(documentId);
}

/** Returns null when the document is missing or `parseFields` rejects it. */
export function parseSnapshot<Value>(
  snapshot: DocumentSnapshot,
  parseFields: (id: string, fields: DocumentFields) => Value | null,
): Value | null {
  const fields = snapshot.data();
  return fields ? parseFields(snapshot.id, fields) : null;
}

/** Serializes a task or its changes, with the commit time as `updatedAt`. */
export function buildTaskWrite(task: Partial<Task>): DocumentFields {
  return {...serializeTask(task), updatedAt: FieldValue.serverTimestamp()};
}
