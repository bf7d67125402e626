import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {Command} from '../../domain/command';
import {
  getCommandPhotos,
  getDocumentId,
  isOverlaid,
  isUnsent,
  requiresUserAction,
  type OutboxItem,
} from '../../domain/outbox';
import type {RootState} from '../store.types';

export const selectOutboxItems = (state: RootState) => state.outbox;

export function selectOutboxItem(
  state: RootState,
  commandId: string,
): OutboxItem | undefined {
  return state.outbox.find(item => item.command.id === commandId);
}

/** The items that the outbox screen lists. */
export const selectUnsentItems = createSelector([selectOutboxItems], items =>
  items.filter(isUnsent),
);

export const selectUnsentCount = (state: RootState) =>
  selectUnsentItems(state).length;

export const selectActionRequiredCount = createSelector(
  [selectOutboxItems],
  items => items.filter(requiresUserAction).length,
);

const selectUnsyncedDocumentIds = createSelector(
  [selectUnsentItems],
  items =>
    new Set(items.filter(isOverlaid).map(item => getDocumentId(item.command))),
);

/** True when the vehicle, task or report shows a change that is not on the server. */
export function selectIsWaitingToSync(
  state: RootState,
  documentId: string,
): boolean {
  return selectUnsyncedDocumentIds(state).has(documentId);
}

/**
 * Creates a selector of the commands of `kinds` to apply on top of the mirror.
 * Its result keeps its identity while only delivery statuses change.
 */
export function createOverlaySelector<Kind extends Command['kind']>(
  ...kinds: Kind[]
) {
  const hasKind = (
    command: Command,
  ): command is Extract<Command, {kind: Kind}> =>
    kinds.some(kind => kind === command.kind);
  return createSelector(
    [selectOutboxItems],
    items =>
      items
        .filter(isOverlaid)
        .map(item => item.command)
        .filter(hasKind),
    {memoizeOptions: {resultEqualityCheck: shallowEqual}},
  );
}

/** True while a write without photos is being sent or is about to be. */
export function selectIsSendingWrites({
  connection,
  outbox,
}: RootState): boolean {
  return (
    connection.status === 'online' &&
    outbox.some(
      ({command, delivery}) =>
        delivery.status === 'pending' && getCommandPhotos(command).length === 0,
    )
  );
}
