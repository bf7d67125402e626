import {getCommandTarget} from '../../domain/command';
import {
  isRadioFailure,
  type LockAction,
  type LockOutcome,
  type LockResult,
  type LockStep,
} from '../../domain/lock/lockCommand';
import type {Vehicle} from '../../domain/vehicle';
import {runLockExchange} from '../../services/bluetooth/lockExchange';
import type {AppLifecycle} from '../../services/lifecycle/lifecycle.types';
import type {Unsubscribe} from '../../services/service.types';
import {selectVehicle} from '../fleet/fleet.selectors';
import {enqueueCommands} from '../outbox/outbox.thunks';
import {requestPermission} from '../permissions/permissions.thunks';
import {selectUserId} from '../session/session.slice';
import type {AppThunk} from '../store.types';
import {loadCredential} from './loadCredential';
import {
  commandEnded,
  commandStarted,
  keyRefused,
  selectIsLockCommandRunning,
} from './lock.slice';
import {refreshLockKeys} from './lock.thunks';

interface LockCommandRequest {
  vehicleId: string;
  action: LockAction;
  /** Aborting cancels the command unless it has been sent. */
  controller: AbortController;
  onStep(step: LockStep): void;
}

function enqueueLockEvent(
  vehicle: Vehicle,
  action: LockAction,
  result: LockResult,
): AppThunk<Promise<void>> {
  return async dispatch => {
    if (action === 'ring' || isRadioFailure(result)) {
      return;
    }
    await dispatch(
      enqueueCommands([
        {
          kind: 'lockEvent',
          target: getCommandTarget(vehicle),
          payload: {
            action,
            result: result.status === 'confirmed' ? 'ok' : 'failed',
          },
        },
      ]),
    );
  };
}

function isKeyRefusal(result: LockResult): boolean {
  return (
    result.status === 'failed' &&
    (result.reason === 'keyExpired' || result.reason === 'keyRejected')
  );
}

function executeCommand({
  vehicleId,
  action,
  controller: {signal},
  onStep,
}: LockCommandRequest): AppThunk<Promise<LockOutcome>> {
  return async (dispatch, getState, services) => {
    const userId = selectUserId(getState());
    const vehicle = selectVehicle(getState(), vehicleId);
    if (!vehicle?.bleId || !vehicle.bleKeyRef) {
      return {status: 'failed', reason: 'noLock'};
    }
    const credential = await dispatch(
      loadCredential(vehicle.bleKeyRef, signal),
    );
    if (signal.aborted) {
      return {status: 'cancelled'};
    }
    if (!credential) {
      return {status: 'failed', reason: 'noKey'};
    }

    const outcome = await runLockExchange(services, {
      bleId: vehicle.bleId,
      action,
      credential,
      signal,
      onStep,
    });
    if (outcome.status !== 'cancelled' && selectUserId(getState()) === userId) {
      await dispatch(enqueueLockEvent(vehicle, action, outcome));
      if (isKeyRefusal(outcome)) {
        dispatch(keyRefused());
        dispatch(refreshLockKeys());
      }
    }
    return outcome;
  };
}

/** Timers stop in the background, where a scan would outlive its timeout. */
function abortOnBackground(
  lifecycle: AppLifecycle,
  controller: AbortController,
): Unsubscribe {
  return lifecycle.watchForeground(isForeground => {
    if (!isForeground) {
      controller.abort();
    }
  });
}

/** Sends one command now. Only its `LockEvent` is queued, never the command. */
export function runLockCommand(
  request: LockCommandRequest,
): AppThunk<Promise<LockOutcome>> {
  return async (dispatch, getState, {crashReporter, lifecycle}) => {
    if (selectIsLockCommandRunning(getState())) {
      return {status: 'failed', reason: 'busy'};
    }
    dispatch(commandStarted());
    try {
      // Android's permission prompt itself moves the app to the background.
      if ((await dispatch(requestPermission('bluetooth'))) !== 'granted') {
        return {status: 'failed', reason: 'permissionDenied'};
      }
      const unsubscribe = abortOnBackground(lifecycle, request.controller);
      return await dispatch(executeCommand(request)).finally(unsubscribe);
    } catch (error) {
      crashReporter.recordError(error);
      return {status: 'failed', reason: 'unconfirmed'};
    } finally {
      dispatch(commandEnded());
    }
  };
}
