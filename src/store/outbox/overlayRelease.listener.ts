import {createSelector} from '@reduxjs/toolkit';
import {SECOND_MS} from '../../domain/time';
import {repeatWithDelay} from '../../services/clock/repeatWithDelay';
import {selectOnlineScope} from '../connection/connection.selectors';
import {listenerRestartRequested} from '../connection/connection.slice';
import type {RootState, StoreListener} from '../store.types';
import {combineUnsubscribes, watchState} from '../watchState';
import {findMirroredCommandIds} from './findMirroredCommandIds';
import {itemsUpdated} from './outbox.slice';

export const LISTENER_STALL_TIMEOUT_MS = 8 * SECOND_MS;

/** Changes whenever an acknowledged write may have reached the mirror. */
const selectReleaseInputs = createSelector(
  [
    (state: RootState) => state.outbox,
    (state: RootState) => state.fleet,
    (state: RootState) => state.tasks,
    (state: RootState) => state.damage,
    (state: RootState) => state.directory,
  ],
  (outbox, fleet, tasks, damage, directory) =>
    outbox.length > 0 && {outbox, fleet, tasks, damage, directory},
);

/** Ends the overlay of each acknowledged command once the mirror contains it. */
export const startOverlayRelease: StoreListener = (store, {clock}) =>
  combineUnsubscribes(
    watchState(store, selectReleaseInputs, inputs => {
      const commandIds = findMirroredCommandIds(inputs, clock.getTimeMs());
      if (commandIds.length > 0) {
        store.dispatch(
          itemsUpdated({commandIds, changes: {delivery: {status: 'mirrored'}}}),
        );
      }
    }),

    // A write that the listeners do not deliver shows that they have stalled.
    watchState(store, selectOnlineScope, ({depotId}) => {
      const getAcknowledgedIds = () =>
        store
          .getState()
          .outbox.filter(
            ({command, delivery}) =>
              command.target.depotId === depotId &&
              delivery.status === 'acknowledged',
          )
          .map(({command}) => command.id);
      const earlierIds = new Set(getAcknowledgedIds());
      let awaitedIds = new Set<string>();
      return repeatWithDelay(clock, LISTENER_STALL_TIMEOUT_MS, () => {
        const commandIds = getAcknowledgedIds().filter(
          id => !earlierIds.has(id),
        );
        if (commandIds.some(id => awaitedIds.has(id))) {
          store.dispatch(listenerRestartRequested());
        }
        awaitedIds = new Set(commandIds);
      });
    }),
  );
