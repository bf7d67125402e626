import {getCommandPhotos} from '../../domain/outbox';
import {selectDamageDraftPhotos} from '../damage/damageDrafts.slice';
import {selectUserId} from '../session/session.slice';
import type {AppThunk} from '../store.types';
import {selectTaskDraftPhotos} from '../tasks/taskDrafts.slice';

/** Deletes the files that a crash left without a draft or an outbox item. */
export function deleteOrphanedPhotos(userId: string): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {photoFiles}) => {
    const storedIds = await photoFiles.listPhotoIds(userId);
    const state = getState();
    if (selectUserId(state) !== userId) {
      return;
    }
    const referencedPhotos = [
      ...state.outbox.flatMap(item => getCommandPhotos(item.command)),
      ...selectDamageDraftPhotos(state),
      ...selectTaskDraftPhotos(state),
    ];
    const referencedIds = new Set(referencedPhotos.map(photo => photo.id));
    await Promise.all(
      storedIds
        .filter(id => !referencedIds.has(id))
        .map(id => photoFiles.deletePhoto(userId, id)),
    );
  };
}
