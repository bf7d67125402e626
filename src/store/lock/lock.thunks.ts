import type {IssuedBleKeys} from '../../domain/callables';
import {
  selectActiveDepotId,
  selectDepot,
} from '../directory/directory.selectors';
import {selectUserId} from '../session/session.slice';
import type {AppThunk, RootState} from '../store.types';
import {readKeys, removeKeys, writeKeys} from './keyStorage';
import {keysRefreshed, keysRestored, type KeySummary} from './lock.slice';

function summarizeKeys(keys: IssuedBleKeys | undefined): KeySummary {
  return keys
    ? {status: 'stored', expiresAt: keys.expiresAt}
    : {status: 'missing'};
}

function haveSameUserAndDepot(first: RootState, second: RootState): boolean {
  return (
    selectUserId(first) === selectUserId(second) &&
    selectActiveDepotId(first) === selectActiveDepotId(second)
  );
}

/** Reads the signed-in user's keys for the active depot. */
export function readLockKeys(): AppThunk<Promise<IssuedBleKeys | undefined>> {
  return async (_dispatch, getState, services) => {
    const userId = selectUserId(getState());
    const depotId = selectActiveDepotId(getState());
    return userId && depotId
      ? (await readKeys(services, userId))[depotId]
      : undefined;
  };
}

export function restoreKeySummary(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const initialState = getState();
    const keys = await dispatch(readLockKeys());
    if (haveSameUserAndDepot(initialState, getState())) {
      dispatch(keysRestored(summarizeKeys(keys)));
    }
  };
}

/**
 * Resolves to whether new keys for the active depot were stored. The keys of
 * other depots remain while they are valid and the user has access.
 */
export function refreshLockKeys(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, services) => {
    const initialState = getState();
    const userId = selectUserId(initialState);
    const depotId = selectActiveDepotId(initialState);
    if (!userId || !depotId) {
      return false;
    }
    const result = await services.backend.callFunction('issueBleKeys', {
      depotId,
    });
    if (result.status === 'failed') {
      return false;
    }

    const keys = result.value;
    const retainedEntries = Object.entries(
      await readKeys(services, userId),
    ).filter(
      ([storedDepotId, {expiresAt}]) =>
        expiresAt > keys.issuedAt && selectDepot(getState(), storedDepotId),
    );
    if (!haveSameUserAndDepot(initialState, getState())) {
      return false;
    }
    try {
      await writeKeys(services, userId, {
        ...Object.fromEntries(retainedEntries),
        [depotId]: keys,
      });
    } catch (error) {
      services.crashReporter.recordError(error);
      return false;
    }
    if (haveSameUserAndDepot(initialState, getState())) {
      dispatch(keysRefreshed(summarizeKeys(keys)));
    }
    return true;
  };
}

/** Erases the keys of depots that are no longer in the user's directory. */
export function pruneLockKeys(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, services) => {
    const userId = selectUserId(getState());
    if (!userId) {
      return;
    }
    const entries = Object.entries(await readKeys(services, userId));
    const retainedEntries = entries.filter(([depotId]) =>
      selectDepot(getState(), depotId),
    );
    if (
      retainedEntries.length < entries.length &&
      selectUserId(getState()) === userId
    ) {
      await writeKeys(
        services,
        userId,
        Object.fromEntries(retainedEntries),
      ).catch(services.crashReporter.recordError);
    }
  };
}

export function eraseLockKeys(userId: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, services) => removeKeys(services, userId);
}
