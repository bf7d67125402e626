import {haveEqualClaims, type Operator} from '../../domain/organization';
import {isUnsent} from '../../domain/outbox';
import type {
  AuthApi,
  RefreshRefusalReason,
  SignInResult,
} from '../../services/firebase/backend.types';
import {alertRaised} from '../alerts/alerts.slice';
import {eraseLockKeys} from '../lock/lock.thunks';
import {deleteOrphanedPhotos} from '../persistence/orphanedPhotos';
import {
  deleteOutboxItems,
  eraseCachedData,
  saveOutbox,
  saveUserData,
} from '../persistence/persistence.thunks';
import {readDeviceData, readUserSlices} from '../persistence/readStoredData';
import {deviceDataRestored, sessionEnded, sessionStarted} from '../rootActions';
import type {AppThunk} from '../store.types';
import {
  claimsChanged,
  restoreFailed,
  selectOperator,
  selectUserId,
} from './session.slice';

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

function startSession(operator: Operator): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const storedSlices = await readUserSlices(services, operator.id);
    dispatch(sessionStarted({operator, storedSlices}));
    dispatch(deleteOrphanedPhotos(operator.id)).catch(
      services.crashReporter.recordError,
    );
    await dispatch(saveUserData());
  };
}

/** Storage that cannot be read may hold unsent work, so the app does not open without it. */
function handleRestoreError(error: unknown): AppThunk {
  return (dispatch, _getState, {crashReporter}) => {
    crashReporter.recordError(error);
    dispatch(restoreFailed());
  };
}

/** Opens the stored session and its data without using the network. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    try {
      const {operator, storedSlices} = await readDeviceData(services);
      dispatch(deviceDataRestored({storedSlices}));
      if (operator) {
        await dispatch(startSession(operator));
      } else {
        dispatch(sessionEnded(null));
      }
    } catch (error) {
      dispatch(handleRestoreError(error));
    }
  };
}

export function signIn(
  email: string,
  password: string,
): AppThunk<Promise<SignInResult>> {
  return async (dispatch, _getState, {backend}) => {
    const result = await backend.auth.signIn(normalizeEmail(email), password);
    if (result.status === 'signedIn') {
      await dispatch(startSession(result.operator)).catch(error =>
        dispatch(handleRestoreError(error)),
      );
    }
    return result;
  };
}

export function sendPasswordReset(
  email: string,
): AppThunk<ReturnType<AuthApi['sendPasswordReset']>> {
  return (_dispatch, _getState, {backend}) =>
    backend.auth.sendPasswordReset(normalizeEmail(email));
}

/** Erases credentials, keys and mirrors. Unsent items and drafts stay on disk. */
export function signOut(
  reason: RefreshRefusalReason | null = null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {backend, crashReporter}) => {
    const userId = selectUserId(getState());
    if (!userId) {
      return;
    }
    const sentItems = getState().outbox.filter(item => !isUnsent(item));
    dispatch(saveOutbox());
    dispatch(saveUserData());
    dispatch(sessionEnded(reason));
    await Promise.all([
      dispatch(eraseCachedData(userId)),
      dispatch(deleteOutboxItems(sentItems)),
      dispatch(eraseLockKeys(userId)),
      backend.auth.signOut(),
    ]).catch(crashReporter.recordError);
  };
}

/** Forces a token refresh and applies its claims. Only a refusal signs out. */
export function refreshSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {backend}) => {
    const operator = selectOperator(getState());
    if (!operator) {
      return;
    }
    const result = await backend.auth.refreshSession();
    if (selectOperator(getState()) !== operator) {
      return;
    }
    if (result.status === 'refused') {
      await dispatch(signOut(result.reason));
    } else if (
      result.status === 'refreshed' &&
      !haveEqualClaims(operator, result.operator)
    ) {
      dispatch(claimsChanged(result.operator));
      if (operator.role !== result.operator.role) {
        dispatch(alertRaised({kind: 'roleChanged'}));
      }
    }
  };
}
