import {getCommandPhotos, type OutboxItem} from '../../domain/outbox';
import {
  selectActiveDepotId,
  selectDepots,
} from '../directory/directory.selectors';
import {itemsRemoved} from '../outbox/outbox.slice';
import {selectOperator, selectUserId} from '../session/session.slice';
import type {AppThunk} from '../store.types';
import {splitChunkedSlices} from './chunkedEntries';
import {pickEntries} from './pickEntries';
import {
  DEVICE_PREFIX,
  DEVICE_SLICE_NAMES,
  getAllMirrorsPrefix,
  getMirrorPrefix,
  getOutboxPrefix,
  getUserSlicesPrefix,
  MIRROR_SLICE_NAMES,
  OPERATOR_ENTRY_NAME,
  USER_SLICE_NAMES,
} from './storageLayout';

/** Resolves to whether all `writes` succeeded, and reports a failure. */
function awaitWrites(writes: Promise<void>[]): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, {crashReporter}) => {
    try {
      await Promise.all(writes);
      return true;
    } catch (error) {
      crashReporter.recordError(error);
      return false;
    }
  };
}

export function saveOutbox(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {jsonStorage}) => {
    const state = getState();
    const userId = selectUserId(state);
    const entries = Object.fromEntries(
      state.outbox.map(item => [item.command.id, item]),
    );
    return (
      userId !== null &&
      dispatch(
        awaitWrites([
          jsonStorage.writeEntries(getOutboxPrefix(userId), entries),
        ]),
      )
    );
  };
}

/** Saves the preferences, the session, the drafts and the filters. */
export function saveUserData(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, {jsonStorage}) => {
    const state = getState();
    const operator = selectOperator(state);
    const writes = [
      jsonStorage.writeEntries(
        DEVICE_PREFIX,
        pickEntries(state, DEVICE_SLICE_NAMES),
      ),
    ];
    if (operator) {
      writes.push(
        jsonStorage.writeEntries(DEVICE_PREFIX, {
          [OPERATOR_ENTRY_NAME]: operator,
        }),
        jsonStorage.writeEntries(
          getUserSlicesPrefix(operator.id),
          pickEntries(state, USER_SLICE_NAMES),
        ),
      );
    }
    return dispatch(awaitWrites(writes));
  };
}

/** Removes the items from the store and the disk. Their photos remain. */
export function removeOutboxEntries(
  userId: string,
  commandIds: string[],
): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, {jsonStorage}) => {
    dispatch(itemsRemoved(commandIds));
    return dispatch(
      awaitWrites([
        jsonStorage.removeEntries(getOutboxPrefix(userId), commandIds),
      ]),
    );
  };
}

/** Removes `items` from the store and the disk, together with their photos. */
export function deleteOutboxItems(
  items: OutboxItem[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {photoFiles}) => {
    const userId = items[0]?.command.userId;
    if (!userId) {
      return;
    }
    // An alert about these items reaches the disk before they leave it.
    dispatch(saveUserData());
    const commandIds = items.map(item => item.command.id);
    if (await dispatch(removeOutboxEntries(userId, commandIds))) {
      const photos = items.flatMap(item => getCommandPhotos(item.command));
      await dispatch(
        awaitWrites(
          photos.map(photo => photoFiles.deletePhoto(userId, photo.id)),
        ),
      );
    }
  };
}

/**
 * Saves the active depot's mirror, then deletes the outbox items that it
 * contains. In the other order a restart could show data from before a write.
 */
export function saveMirror(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {jsonStorage}) => {
    const state = getState();
    const userId = selectUserId(state);
    const depotId = selectActiveDepotId(state);
    if (!userId || !depotId) {
      return;
    }
    const entries = {
      ...pickEntries(state, MIRROR_SLICE_NAMES),
      ...splitChunkedSlices(state),
    };
    if (
      await dispatch(
        awaitWrites([
          jsonStorage.writeEntries(getMirrorPrefix(userId, depotId), entries),
        ]),
      )
    ) {
      await dispatch(
        deleteOutboxItems(
          state.outbox.filter(item => item.delivery.status === 'mirrored'),
        ),
      );
    }
  };
}

/** Erases the mirror of each depot that was deleted or whose branch the user left. */
export function eraseInaccessibleMirrors(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {jsonStorage}) => {
    const userId = selectUserId(getState());
    if (!userId) {
      return;
    }
    const retainedPrefixes = selectDepots(getState()).map(({id}) =>
      getMirrorPrefix(userId, id),
    );
    await dispatch(
      awaitWrites([
        jsonStorage.removePrefix(getAllMirrorsPrefix(userId), retainedPrefixes),
      ]),
    );
  };
}

/** Erases the session and everything that was copied from the server. */
export function eraseCachedData(userId: string): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, {jsonStorage}) =>
    dispatch(
      awaitWrites([
        jsonStorage.removeEntries(DEVICE_PREFIX, [OPERATOR_ENTRY_NAME]),
        jsonStorage.removeEntries(getUserSlicesPrefix(userId), ['directory']),
        jsonStorage.removePrefix(getAllMirrorsPrefix(userId)),
      ]),
    );
}
