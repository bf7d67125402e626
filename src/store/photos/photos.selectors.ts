import {createSelector} from '@reduxjs/toolkit';
import {getCommandPhotos} from '../../domain/outbox';
import {selectOutboxItems} from '../outbox/outbox.selectors';

/** The submitted photos whose files are still on this phone. */
export const selectOutboxPhotoIds = createSelector(
  [selectOutboxItems],
  items =>
    new Set(
      items.flatMap(item => getCommandPhotos(item.command)).map(({id}) => id),
    ),
);
