import {v4 as createUuid} from 'uuid';
import type {Command} from '../../domain/command';
import {
  getDocumentId,
  requiresUserAction,
  type Delivery,
  type OutboxItem,
} from '../../domain/outbox';
import {isTaskOpen} from '../../domain/task';
import {alertRaised} from '../alerts/alerts.slice';
import {getServerTimeMs} from '../connection/connection.thunks';
import {
  deleteOutboxItems,
  removeOutboxEntries,
  saveOutbox,
} from '../persistence/persistence.thunks';
import {selectUserId} from '../session/session.slice';
import type {AppThunk} from '../store.types';
import {selectOutboxItem} from './outbox.selectors';
import {itemsAdded, itemsUpdated} from './outbox.slice';

const PENDING: Delivery = {status: 'pending', attemptCount: 0};

/** `id` defaults to a new UUID and `createdAt` to the current server time. */
export type CommandInput<Full = Command> = Full extends Command
  ? Pick<Full, 'kind' | 'target' | 'payload'> &
      Partial<Pick<Full, 'id' | 'createdAt'>>
  : never;

/**
 * The only write path. Screens show the commands at once. Resolves to true when
 * they are on disk, and to false when nothing was saved: `inputs` is empty, its
 * IDs are already queued, or the disk write failed and an alert was raised.
 */
export function enqueueCommands(
  inputs: CommandInput[],
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const state = getState();
    const userId = selectUserId(state);
    const newInputs = inputs.filter(
      ({id}) => !id || !selectOutboxItem(state, id),
    );
    if (!userId || newInputs.length === 0) {
      return false;
    }
    const serverTimeMs = dispatch(getServerTimeMs());
    const firstSequence = (state.outbox.at(-1)?.sequence ?? 0) + 1;
    const items = newInputs.map((input, index): OutboxItem => ({
      command: {
        ...input,
        id: input.id ?? createUuid(),
        createdAt: input.createdAt ?? serverTimeMs,
        userId,
      },
      sequence: firstSequence + index,
      delivery: {status: 'saving'},
      uploadedPhotoCount: 0,
    }));
    const commandIds = items.map(item => item.command.id);

    dispatch(itemsAdded(items));
    const isSaved = await dispatch(saveOutbox());
    if (isSaved) {
      dispatch(itemsUpdated({commandIds, changes: {delivery: PENDING}}));
    } else {
      // A save that was queued after the failed one may still write the items.
      dispatch(removeOutboxEntries(userId, commandIds));
      dispatch(alertRaised({kind: 'saveFailed'}));
    }
    return isSaved;
  };
}

/** Makes every item that hit a retryable error sendable at once. */
export function retryOutboxItems(): AppThunk {
  return (dispatch, getState) => {
    const commandIds = getState()
      .outbox.filter(
        ({delivery}) =>
          delivery.status === 'failed' || delivery.status === 'backoff',
      )
      .map(item => item.command.id);
    if (commandIds.length > 0) {
      dispatch(itemsUpdated({commandIds, changes: {delivery: PENDING}}));
    }
  };
}

/** Sends a failed or refused item again. */
export function retryOutboxItem(commandId: string): AppThunk {
  return (dispatch, getState) => {
    const item = selectOutboxItem(getState(), commandId);
    if (item && requiresUserAction(item)) {
      dispatch(
        itemsUpdated({commandIds: [commandId], changes: {delivery: PENDING}}),
      );
    }
  };
}

/** Sends a conflicting task update again, based on the version that it conflicted with. */
export function reapplyOutboxItem(commandId: string): AppThunk {
  return (dispatch, getState) => {
    const item = selectOutboxItem(getState(), commandId);
    if (
      item?.delivery.status !== 'conflict' ||
      item.command.kind !== 'taskUpdate'
    ) {
      return;
    }
    const payload = {
      ...item.command.payload,
      baseUpdatedAt: item.delivery.serverTask.updatedAt,
      predecessorId: null,
    };
    dispatch(
      itemsUpdated({
        commandIds: [commandId],
        changes: {command: {...item.command, payload}, delivery: PENDING},
      }),
    );
  };
}

export function discardOutboxItem(commandId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const item = selectOutboxItem(getState(), commandId);
    if (!item || !requiresUserAction(item)) {
      return;
    }
    // Without this conflict, earlier overlays would show the closed task as open.
    const isTaskClosed =
      item.delivery.status === 'conflict' &&
      !isTaskOpen(item.delivery.serverTask);
    const obsoleteItems = getState().outbox.filter(
      ({command, delivery}) =>
        isTaskClosed &&
        delivery.status === 'acknowledged' &&
        getDocumentId(command) === getDocumentId(item.command),
    );
    await dispatch(deleteOutboxItems([item, ...obsoleteItems]));
  };
}
