import {getFailureOutcome, type SendOutcome} from '../../domain/command';
import {
  getCommandPhotos,
  getDocumentId,
  type OutboxItem,
} from '../../domain/outbox';
import type {Actor} from '../../domain/taskTransitions';
import {selectConnectionId} from '../connection/connection.selectors';
import {probeConnection} from '../connection/connection.thunks';
import type {AppThunk} from '../store.types';
import {applySendOutcome} from './applySendOutcome';
import {selectOutboxItem} from './outbox.selectors';
import {itemsUpdated} from './outbox.slice';

/**
 * Uploads from the first unsent photo, then sends the command itself. It stops
 * when the connection or session ends, because the next one starts its own attempt.
 */
function transmitItem(
  {command, uploadedPhotoCount}: OutboxItem,
  actor: Actor,
): AppThunk<Promise<SendOutcome>> {
  return async (dispatch, getState, {backend, photoFiles}) => {
    const connectionId = selectConnectionId(getState());
    const isConnectionCurrent = () =>
      selectConnectionId(getState()) === connectionId;
    const unsentPhotos = getCommandPhotos(command).slice(uploadedPhotoCount);

    for (const [index, photo] of unsentPhotos.entries()) {
      const base64 = await photoFiles.readPhotoBase64(command.userId, photo.id);
      if (base64 === null || !isConnectionCurrent()) {
        return getFailureOutcome(
          base64 === null ? 'invalidPhoto' : 'unavailable',
        );
      }
      const result = await backend.callFunction('uploadPhoto', {
        photoId: photo.id,
        branchId: command.target.branchId,
        vehicleId: command.target.vehicleId,
        ownerType: command.kind === 'damageReport' ? 'damage' : 'task',
        ownerId: getDocumentId(command),
        takenAt: photo.takenAt,
        base64,
      });
      if (result.status === 'failed') {
        return getFailureOutcome(
          result.reason === 'invalid' ? 'invalidPhoto' : result.reason,
        );
      }
      dispatch(
        itemsUpdated({
          commandIds: [command.id],
          changes: {uploadedPhotoCount: uploadedPhotoCount + index + 1},
        }),
      );
    }
    return isConnectionCurrent()
      ? backend.sendCommand(command, actor)
      : getFailureOutcome('unavailable');
  };
}

/** Makes one attempt. An item whose attempt does not count stays pending. */
export function sendOutboxItem(
  item: OutboxItem,
  actor: Actor,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {crashReporter}) => {
    const connectionId = selectConnectionId(getState());
    const outcome = await dispatch(transmitItem(item, actor)).catch(error => {
      crashReporter.recordError(error);
      return getFailureOutcome('unavailable');
    });

    if (outcome.status === 'retryable' || outcome.status === 'refused') {
      // The probe detects a lost connection, and corrects a time that was refused as future-dated.
      if (selectConnectionId(getState()) === connectionId) {
        await dispatch(probeConnection());
      }
      const isCommandCorrected =
        selectOutboxItem(getState(), item.command.id)?.command !== item.command;
      if (
        isCommandCorrected ||
        selectConnectionId(getState()) !== connectionId
      ) {
        return;
      }
    }
    await dispatch(applySendOutcome(item.command.id, outcome));
  };
}
