import {useCallback, useEffect, useRef, useState} from 'react';
import type {
  LockAction,
  LockResult,
  LockStep,
} from '../../../domain/lock/lockCommand';
import type {LoggedLockAction} from '../../../domain/lockEvent';
import {useAppDispatch} from '../../../store/hooks';
import {runLockCommand} from '../../../store/lock/runLockCommand';
import {useLockResultToast} from './useLockResultToast';

export type LockProgress<Action = LoggedLockAction> = {action: Action} & (
  {status: 'running'; step: LockStep} | LockResult
);

/** Runs Bluetooth commands on one vehicle. Unmounting cancels a running one. */
export function useLockCommand<Action extends LockAction = LoggedLockAction>(
  vehicleId: string,
) {
  const dispatch = useAppDispatch();
  const showResultToast = useLockResultToast(vehicleId);
  const [progress, setProgress] = useState<LockProgress<Action> | null>(null);
  const activeController = useRef<AbortController | null>(null);

  /** Clears `progress`. A command that was already sent reports in a toast. */
  const cancelCommand = useCallback(() => {
    activeController.current?.abort();
    activeController.current = null;
    setProgress(null);
  }, []);
  useEffect(() => cancelCommand, [cancelCommand, vehicleId]);

  /** Resolves to null when cancelled, or when a command is already running. */
  async function runCommand(action: Action): Promise<LockResult | null> {
    if (activeController.current) {
      return null;
    }
    const controller = new AbortController();
    const isActive = () => activeController.current === controller;
    function onStep(step: LockStep) {
      if (isActive()) {
        setProgress({action, status: 'running', step});
      }
    }
    activeController.current = controller;
    onStep('scanning');

    const outcome = await dispatch(
      runLockCommand({vehicleId, action, controller, onStep}),
    );
    const result = outcome.status === 'cancelled' ? null : outcome;
    if (isActive()) {
      activeController.current = null;
      setProgress(result && {action, ...result});
      return result;
    }
    if (result) {
      showResultToast(action, result);
    }
    return null;
  }

  return {progress, runCommand, cancelCommand};
}
