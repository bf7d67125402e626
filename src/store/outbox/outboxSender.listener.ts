import {
  getCommandPhotos,
  getRetryDelayMs,
  getSendableItems,
  type OutboxItem,
} from '../../domain/outbox';
import type {Actor} from '../../domain/taskTransitions';
import type {CancelTimer, Clock} from '../../services/clock/clock.types';
import type {Unsubscribe} from '../../services/service.types';
import {selectOnlineSession} from '../connection/connection.selectors';
import type {AppStore, StoreListener} from '../store.types';
import {combineUnsubscribes, watchState} from '../watchState';
import {selectOutboxItem, selectOutboxItems} from './outbox.selectors';
import {itemsUpdated} from './outbox.slice';
import {retryOutboxItems} from './outbox.thunks';
import {sendOutboxItem} from './sendOutboxItem';

/** Uploads have their own limit, so that a photo never delays another write. */
const MAX_CONCURRENT_COUNT = {write: 8, upload: 1};

function startSending(store: AppStore, actor: Actor): Unsubscribe {
  const activeIds = {write: new Set<string>(), upload: new Set<string>()};
  let isStopped = false;

  function sendNextItems() {
    if (isStopped) {
      return;
    }
    for (const item of getSendableItems(store.getState().outbox)) {
      const {id} = item.command;
      const pool =
        getCommandPhotos(item.command).length > 0 ? 'upload' : 'write';
      if (
        !activeIds[pool].has(id) &&
        activeIds[pool].size < MAX_CONCURRENT_COUNT[pool]
      ) {
        activeIds[pool].add(id);
        store.dispatch(sendOutboxItem(item, actor)).finally(() => {
          activeIds[pool].delete(id);
          sendNextItems();
        });
      }
    }
  }

  return combineUnsubscribes(
    watchState(store, selectOutboxItems, sendNextItems),
    () => {
      isStopped = true;
    },
  );
}

function startBackoffTimers(store: AppStore, clock: Clock): Unsubscribe {
  const cancelTimerByDelivery = new Map<OutboxItem['delivery'], CancelTimer>();

  function scheduleRetry({command, delivery}: OutboxItem) {
    if (delivery.status !== 'backoff' || cancelTimerByDelivery.has(delivery)) {
      return;
    }
    const {attemptCount} = delivery;
    const cancelTimer = clock.startTimer(getRetryDelayMs(attemptCount), () => {
      cancelTimerByDelivery.delete(delivery);
      if (
        selectOutboxItem(store.getState(), command.id)?.delivery === delivery
      ) {
        store.dispatch(
          itemsUpdated({
            commandIds: [command.id],
            changes: {delivery: {status: 'pending', attemptCount}},
          }),
        );
      }
    });
    cancelTimerByDelivery.set(delivery, cancelTimer);
  }

  return combineUnsubscribes(
    watchState(store, selectOutboxItems, items => items.forEach(scheduleRetry)),
    () => cancelTimerByDelivery.forEach(cancelTimer => cancelTimer()),
  );
}

/**
 * Drains the outbox while online. A new connection does not wait for requests
 * that stalled on the previous one: sending an item twice is harmless.
 */
export const startOutboxSender: StoreListener = (store, {clock}) =>
  watchState(store, selectOnlineSession, ({operator}) => {
    store.dispatch(retryOutboxItems());
    return combineUnsubscribes(
      startSending(store, operator),
      startBackoffTimers(store, clock),
    );
  });
