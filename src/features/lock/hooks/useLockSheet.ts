import {useState} from 'react';
import type {LoggedLockAction} from '../../../domain/lockEvent';
import type {Vehicle} from '../../../domain/vehicle';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {selectIsOffline} from '../../../store/connection/connection.slice';
import {useAppSelector} from '../../../store/hooks';
import {useLockCommand, type LockProgress} from './useLockCommand';

/** In status `rented`, `action` waits for the user's confirmation. */
export type LockSheetState =
  LockProgress | {action: LoggedLockAction; status: 'rented'};

export function useLockSheet(vehicle: Vehicle) {
  const {haptics} = useDependencies();
  const isOffline = useAppSelector(selectIsOffline);
  const {progress, runCommand} = useLockCommand(vehicle.id);
  const [actionToConfirm, setActionToConfirm] =
    useState<LoggedLockAction | null>(null);

  async function runAction(action: LoggedLockAction) {
    setActionToConfirm(null);
    const result = await runCommand(action);
    if (result) {
      haptics.playFeedback(result.status === 'confirmed' ? 'success' : 'error');
    }
  }

  function requestAction(action: LoggedLockAction) {
    if (vehicle.rentalStatus === 'rented') {
      haptics.playFeedback('warning');
      setActionToConfirm(action);
    } else {
      runAction(action);
    }
  }

  const state: LockSheetState | null = actionToConfirm
    ? {action: actionToConfirm, status: 'rented'}
    : progress;
  return {state, isOffline, requestAction, runAction};
}
