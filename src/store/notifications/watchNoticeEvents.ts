import {
  findRemovedReportIds,
  findReportEvents,
  findReviewEvents,
  findTaskEvents,
  type NoticeEvent,
  type SnapshotChange,
} from '../../domain/notices';
import type {Operator} from '../../domain/organization';
import {SECOND_MS} from '../../domain/time';
import type {AppServices} from '../../services/dependencies.types';
import type {Unsubscribe} from '../../services/service.types';
import {selectActiveDepotId} from '../directory/directory.selectors';
import {selectOutboxItems} from '../outbox/outbox.selectors';
import {selectOperator} from '../session/session.slice';
import type {AppStore, RootState} from '../store.types';
import {combineUnsubscribes} from '../watchState';

/** A bulk assignment arrives as many snapshots, and must cause one notice. */
const BATCH_DEBOUNCE_MS = 2 * SECOND_MS;
const FETCH_RETRY_DELAY_MS = 30 * SECOND_MS;

/**
 * Calls `onChange` for each server snapshot except the first one after a launch
 * or depot switch, whose differences from the stored mirror may be days old.
 */
function watchSnapshots<Document>(
  store: AppStore,
  selectSnapshot: (state: RootState) => Record<string, Document>,
  onChange: (change: SnapshotChange<Document>, operator: Operator) => void,
): Unsubscribe {
  let lastState = store.getState();
  let hasBaseline = false;

  return store.subscribe(() => {
    const state = store.getState();
    const operator = selectOperator(state);
    const previous = selectSnapshot(lastState);
    const current = selectSnapshot(state);
    const hasDepotChanged =
      selectActiveDepotId(state) !== selectActiveDepotId(lastState);
    lastState = state;

    if (hasDepotChanged || !operator) {
      hasBaseline = false;
    } else if (current !== previous) {
      if (hasBaseline) {
        onChange({previous, current}, operator);
      }
      hasBaseline = true;
    }
  });
}

/** Calls `onBatch` with the events that concern the signed-in user. */
export function watchNoticeEvents(
  store: AppStore,
  {backend, clock}: AppServices,
  onBatch: (events: NoticeEvent[]) => void,
): Unsubscribe {
  const batch: NoticeEvent[] = [];
  let cancelBatchTimer = () => {};
  let isStopped = false;

  function addEvents(events: NoticeEvent[]) {
    if (events.length > 0) {
      batch.push(...events);
      cancelBatchTimer();
      cancelBatchTimer = clock.startTimer(BATCH_DEBOUNCE_MS, () =>
        onBatch(batch.splice(0)),
      );
    }
  }

  async function fetchReview(reportId: string, userId: string) {
    const result = await backend.damage.fetchReport(reportId);
    if (isStopped) {
      return;
    }
    if (result.status === 'ok') {
      addEvents(findReviewEvents(result.value, userId));
    } else if (result.reason === 'unavailable') {
      clock.startTimer(FETCH_RETRY_DELAY_MS, () =>
        fetchReview(reportId, userId),
      );
    }
  }

  return combineUnsubscribes(
    watchSnapshots(
      store,
      state => state.tasks.tasksById,
      (change, operator) => {
        const ownCommandIds = new Set(
          selectOutboxItems(store.getState()).map(item => item.command.id),
        );
        addEvents(findTaskEvents(change, operator.id, ownCommandIds));
      },
    ),
    watchSnapshots(
      store,
      state => state.damage.reportsById,
      (change, operator) => {
        addEvents(findReportEvents(change, operator));
        for (const reportId of findRemovedReportIds(change, operator.id)) {
          fetchReview(reportId, operator.id);
        }
      },
    ),
    () => {
      isStopped = true;
      cancelBatchTimer();
    },
  );
}
