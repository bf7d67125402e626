import {createSelector} from '@reduxjs/toolkit';
import type {DepotScope} from '../../domain/organization';
import {selectDepotScope} from '../directory/directory.selectors';
import {selectOperator} from '../session/session.slice';
import type {RootState} from '../store.types';

/** Null unless signed in and online; a different number for each connection. */
export function selectConnectionId({
  connection,
  session,
}: RootState): number | null {
  return session.operator && connection.status === 'online'
    ? connection.connectionId
    : null;
}

/** Null unless online; a new object for each connection and change of claims. */
export const selectOnlineSession = createSelector(
  [selectOperator, selectConnectionId],
  (operator, connectionId) =>
    operator && connectionId !== null ? {operator} : null,
);

/** Null unless online; a new object for each connection and depot. */
export const selectOnlineScope = createSelector(
  [selectDepotScope, selectConnectionId],
  (scope, connectionId): DepotScope | null =>
    scope && connectionId !== null ? {...scope} : null,
);
