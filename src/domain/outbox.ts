import type {Command, RefusalReason, RetryReason} from './command';
import type {LocalPhoto} from './photo';
import type {Task} from './task';
import {SECOND_MS} from './time';

export const MAX_ATTEMPT_COUNT = 5;
const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;

export type Delivery =
  /** Being written to disk; not sent yet. */
  | {status: 'saving'}
  | {status: 'pending'; attemptCount: number}
  /** Waiting for the retry delay that follows attempt `attemptCount`. */
  | {status: 'backoff'; attemptCount: number; lastError: RetryReason}
  | {status: 'failed'; lastError: RetryReason}
  | {status: 'conflict'; serverTask: Task}
  | {status: 'refused'; reason: RefusalReason}
  /** On the server but not yet in the mirror. Device clock. */
  | {status: 'acknowledged'; acknowledgedAt: number}
  /** In the mirror; removed once the mirror is on disk. */
  | {status: 'mirrored'};

export interface OutboxItem {
  command: Command;
  sequence: number;
  delivery: Delivery;
  uploadedPhotoCount: number;
}

/** True while the server has not accepted `item`. */
export function isUnsent({delivery}: OutboxItem): boolean {
  return delivery.status !== 'acknowledged' && delivery.status !== 'mirrored';
}

export function requiresUserAction({delivery}: OutboxItem): boolean {
  return ['failed', 'conflict', 'refused'].includes(delivery.status);
}

/** True when selectors apply the command of `item` on top of the mirror. */
export function isOverlaid({delivery}: OutboxItem): boolean {
  return !['conflict', 'refused', 'mirrored'].includes(delivery.status);
}

export function getRetryDelayMs(attemptCount: number): number {
  return Math.min(2 ** attemptCount * SECOND_MS, MAX_RETRY_DELAY_MS);
}

/** Returns the ID of the vehicle, task, report or event that `command` writes. */
export function getDocumentId(command: Command): string {
  switch (command.kind) {
    case 'stateChange':
      return command.target.vehicleId;
    case 'taskUpdate':
      return command.payload.taskId;
    case 'damageReview':
      return command.payload.reportId;
    default:
      return command.id;
  }
}

/** Returns the pending items that no earlier item on the same document blocks. */
export function getSendableItems(items: readonly OutboxItem[]): OutboxItem[] {
  const firstItemByDocumentId = new Map<string, OutboxItem>();
  for (const item of items) {
    const documentId = getDocumentId(item.command);
    const isBlocking = isUnsent(item) && item.delivery.status !== 'refused';
    if (isBlocking && !firstItemByDocumentId.has(documentId)) {
      firstItemByDocumentId.set(documentId, item);
    }
  }
  return [...firstItemByDocumentId.values()].filter(
    item => item.delivery.status === 'pending',
  );
}

export function getCommandPhotos(command: Command): LocalPhoto[] {
  if (command.kind === 'damageReport') {
    return command.payload.photos;
  }
  const action = command.kind === 'taskUpdate' ? command.payload.action : null;
  return action?.type === 'complete' && action.photo ? [action.photo] : [];
}

/** Returns the text that the user typed for `command`, or an empty string. */
export function getCommandText(command: Command): string {
  switch (command.kind) {
    case 'taskCreate':
      return command.payload.note;
    case 'taskUpdate':
      return command.payload.action.type === 'complete'
        ? command.payload.action.note
        : '';
    case 'damageReport':
      return command.payload.notes;
    case 'damageReview':
      return command.payload.decision.type === 'reject'
        ? command.payload.decision.reason
        : '';
    default:
      return '';
  }
}

/** A refused command with user content stays until the user discards it. */
export function hasUserContent(command: Command): boolean {
  return getCommandText(command) !== '' || getCommandPhotos(command).length > 0;
}
