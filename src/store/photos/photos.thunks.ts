import {v4 as createUuid} from 'uuid';
import type {LocalPhoto} from '../../domain/photo';
import {MINUTE_MS} from '../../domain/time';
import type {ApiResult} from '../../services/firebase/api.types';
import type {PhotoImportResult} from '../../services/photoFiles/photoFiles.types';
import {getServerTimeMs} from '../connection/connection.thunks';
import {saveUserData} from '../persistence/persistence.thunks';
import {selectUserId} from '../session/session.slice';
import type {AppThunk} from '../store.types';
import {selectOutboxPhotoIds} from './photos.selectors';
import {photoUrlsReceived, selectPhotoUrlsById} from './photoUrls.slice';

const URL_RENEWAL_MARGIN_MS = 2 * MINUTE_MS;

type ImportOutcome =
  | {status: 'imported'; photo: LocalPhoto}
  | {status: Exclude<PhotoImportResult, 'imported'>};

/** Resizes the temporary file at `sourceUri` and copies it to durable storage. */
export function importPhoto(
  sourceUri: string,
): AppThunk<Promise<ImportOutcome>> {
  return async (dispatch, getState, {photoFiles}) => {
    const userId = selectUserId(getState());
    const photo = {id: createUuid(), takenAt: dispatch(getServerTimeMs())};
    const status = userId
      ? await photoFiles.importPhoto(userId, photo.id, sourceUri)
      : 'unreadable';
    return status === 'imported' ? {status, photo} : {status};
  };
}

/**
 * Deletes the files of `photos`, which the caller has removed from its draft.
 * The drafts are saved first, so that a stored draft never names a missing file.
 */
export function deleteLocalPhotos(
  photos: LocalPhoto[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {crashReporter, photoFiles}) => {
    const userId = selectUserId(getState());
    const queuedIds = selectOutboxPhotoIds(getState());
    if (userId && (await dispatch(saveUserData()))) {
      await Promise.all(
        photos
          .filter(({id}) => !queuedIds.has(id))
          .map(({id}) => photoFiles.deletePhoto(userId, id)),
      ).catch(crashReporter.recordError);
    }
  };
}

/** Requests the URLs of those `photoIds` that have none or an expiring one. */
export function loadPhotoUrls(
  photoIds: string[],
): AppThunk<Promise<ApiResult<unknown>>> {
  return async (dispatch, getState, {backend}) => {
    const userId = selectUserId(getState());
    const urlsById = selectPhotoUrlsById(getState());
    const minExpiresAt = dispatch(getServerTimeMs()) + URL_RENEWAL_MARGIN_MS;
    const missingIds = photoIds.filter(
      id => (urlsById[id]?.expiresAt ?? 0) < minExpiresAt,
    );
    if (missingIds.length === 0) {
      return {status: 'ok', value: null};
    }
    const result = await backend.callFunction('getPhotoUrls', {
      photoIds: missingIds,
    });
    if (result.status === 'ok' && selectUserId(getState()) === userId) {
      dispatch(photoUrlsReceived(result.value));
    }
    return result;
  };
}
