import {SECOND_MS} from '../../domain/time';
import type {CancelTimer, Clock} from '../../services/clock/clock.types';
import type {Unsubscribe} from '../../services/service.types';
import type {
  AppStore,
  AppThunk,
  RootState,
  StoreListener,
} from '../store.types';
import {combineUnsubscribes, watchState} from '../watchState';
import {saveMirror, saveOutbox, saveUserData} from './persistence.thunks';
import {
  DEVICE_SLICE_NAMES,
  MIRROR_SLICE_NAMES,
  USER_SLICE_NAMES,
} from './storageLayout';

const USER_DATA_SAVE_DELAY_MS = 100;
const MIRROR_SAVE_DELAY_MS = 3 * SECOND_MS;

interface SaveSchedule {
  sliceNames: readonly (keyof RootState)[];
  delayMs: number;
  save(): AppThunk<Promise<unknown>>;
}

const SAVE_SCHEDULES: SaveSchedule[] = [
  {sliceNames: ['outbox'], delayMs: USER_DATA_SAVE_DELAY_MS, save: saveOutbox},
  {
    sliceNames: ['session', ...DEVICE_SLICE_NAMES, ...USER_SLICE_NAMES],
    delayMs: USER_DATA_SAVE_DELAY_MS,
    save: saveUserData,
  },
  {
    sliceNames: ['damage', 'fleet', 'tasks', 'outbox', ...MIRROR_SLICE_NAMES],
    delayMs: MIRROR_SAVE_DELAY_MS,
    save: saveMirror,
  },
];

/** Saves `delayMs` after a change, and when the app leaves the foreground. */
function startSaveSchedule(
  store: AppStore,
  clock: Clock,
  {sliceNames, delayMs, save}: SaveSchedule,
): Unsubscribe {
  let cancelTimer: CancelTimer | null = null;

  function flushChanges() {
    cancelTimer?.();
    cancelTimer = null;
    store.dispatch(save());
  }

  function scheduleFlush() {
    cancelTimer ??= clock.startTimer(delayMs, flushChanges);
  }

  return combineUnsubscribes(
    ...sliceNames.map(name =>
      watchState(store, state => state[name], scheduleFlush),
    ),
    watchState(store, state => !state.connection.isForeground, flushChanges),
    () => cancelTimer?.(),
  );
}

/** Saving before the restore has finished would overwrite the stored data. */
function selectIsRestored({session}: RootState): boolean {
  return session.status === 'signedIn' || session.status === 'signedOut';
}

export const startPersistence: StoreListener = (store, {clock}) =>
  watchState(store, selectIsRestored, () =>
    combineUnsubscribes(
      ...SAVE_SCHEDULES.map(schedule =>
        startSaveSchedule(store, clock, schedule),
      ),
    ),
  );
