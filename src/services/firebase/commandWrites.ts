import {
  doc,
  getDoc,
  runTransaction,
  serverTimestamp,
  setDoc,
  writeBatch,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore/lite';
import type {
  SendOutcome,
  StateChangeCommand,
  TaskUpdateCommand,
} from '../../domain/command';
import {serializeEvent} from '../../domain/documents/eventDocuments';
import {readTime, type DocumentFields} from '../../domain/documents/fields';
import {parseTask, serializeTask} from '../../domain/documents/taskDocument';
import type {Task} from '../../domain/task';
import {
  evaluateTaskUpdate,
  getTaskChanges,
  type Actor,
} from '../../domain/taskTransitions';
import {getFailureReason} from './request';

const APPLIED: SendOutcome = {status: 'applied'};
const DENIED: SendOutcome = {status: 'refused', reason: 'denied'};
const NOT_FOUND: SendOutcome = {status: 'refused', reason: 'notFound'};

/**
 * Rules deny a repeated, outdated and forbidden write alike, so a denial is
 * followed by `classifyDenial`, which reads the server to distinguish them.
 */
async function commitWrite(
  write: Promise<SendOutcome | void>,
  classifyDenial: () => Promise<SendOutcome>,
): Promise<SendOutcome> {
  try {
    return (await write) ?? APPLIED;
  } catch (error) {
    if (getFailureReason(error) !== 'denied') {
      throw error;
    }
    return classifyDenial();
  }
}

export function createDocumentOnce(
  db: Firestore,
  collectionName: string,
  id: string,
  fields: DocumentFields,
): Promise<SendOutcome> {
  const reference = doc(db, collectionName, id);
  return commitWrite(setDoc(reference, fields), async () =>
    (await getDoc(reference)).exists() ? APPLIED : DENIED,
  );
}

export function writeStateChange(
  db: Firestore,
  command: StateChangeCommand,
): Promise<SendOutcome> {
  const changeReference = doc(db, 'stateChanges', command.id);
  const vehicleReference = doc(db, 'vehicles', command.target.vehicleId);
  const batch = writeBatch(db)
    .set(changeReference, serializeEvent(command))
    .update(vehicleReference, {
      stateId: command.payload.toStateId,
      stateChangedAt: new Date(command.createdAt),
      stateChangedBy: command.userId,
      stateChangeId: command.id,
      updatedAt: serverTimestamp(),
    });

  return commitWrite(batch.commit(), async () => {
    if ((await getDoc(changeReference)).exists()) {
      return APPLIED;
    }
    const vehicle = await getDoc(vehicleReference);
    if (!vehicle.exists()) {
      return NOT_FOUND;
    }
    const stateChangedAt = readTime(vehicle.get('stateChangedAt')) ?? 0;
    return stateChangedAt >= command.createdAt
      ? {status: 'superseded'}
      : DENIED;
  });
}

function evaluateSnapshot(
  snapshot: DocumentSnapshot,
  command: TaskUpdateCommand,
  actor: Actor,
): SendOutcome | {status: 'applicable'; serverTask: Task} {
  const serverTask = parseTask(snapshot.id, snapshot.data() ?? {});
  if (!serverTask) {
    return NOT_FOUND;
  }
  const status = evaluateTaskUpdate(serverTask, command, actor);
  switch (status) {
    case 'alreadyApplied':
      return APPLIED;
    case 'forbidden':
      return DENIED;
    default:
      return {status, serverTask};
  }
}

export function writeTaskUpdate(
  db: Firestore,
  command: TaskUpdateCommand,
  actor: Actor,
): Promise<SendOutcome> {
  const reference = doc(db, 'tasks', command.payload.taskId);
  const write = runTransaction(
    db,
    async transaction => {
      const evaluation = evaluateSnapshot(
        await transaction.get(reference),
        command,
        actor,
      );
      if (evaluation.status !== 'applicable') {
        return evaluation;
      }
      transaction.update(reference, {
        ...serializeTask(getTaskChanges(evaluation.serverTask, command)),
        updatedAt: serverTimestamp(),
      });
      return APPLIED;
    },
    {maxAttempts: 1},
  );

  return commitWrite(write, async () => {
    const evaluation = evaluateSnapshot(
      await getDoc(reference),
      command,
      actor,
    );
    return evaluation.status === 'applicable' ? DENIED : evaluation;
  });
}
