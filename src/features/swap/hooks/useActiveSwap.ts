import {useEffect, useEffectEvent, useState} from 'react';
import {isTaskOpen} from '../../../domain/task';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectUserId} from '../../../store/session/session.slice';
import {
  applySwapState,
  type SwapStateResult,
} from '../../../store/swap/swap.thunks';
import {selectTask} from '../../../store/tasks/tasks.selectors';
import {useLockCommand} from '../../lock/hooks/useLockCommand';
import {useSaveCompletion} from '../../tasks/hooks/useSaveCompletion';

export interface SwapResult {
  isLockConfirmed: boolean;
  state: SwapStateResult;
}

export interface ActiveSwapOptions {
  taskId: string;
  guardPress(handler: () => unknown): () => unknown;
  onFinished(result: SwapResult): void;
}

/** Opens the battery bay on mount, and finishes the swap task `taskId`. */
export function useActiveSwap(
  vehicleId: string,
  {taskId, guardPress, onFinished}: ActiveSwapOptions,
) {
  const {haptics} = useDependencies();
  const dispatch = useAppDispatch();
  const saveCompletion = useSaveCompletion();
  const {progress, runCommand, cancelCommand} = useLockCommand(vehicleId);
  const [isSaving, setIsSaving] = useState(false);
  const isTaskOwned = useAppSelector(state => {
    const task = selectTask(state, taskId);
    return task?.assigneeId === selectUserId(state) && isTaskOpen(task);
  });

  async function openBay() {
    const result = await runCommand('open_battery');
    if (result) {
      haptics.playFeedback(result.status === 'confirmed' ? 'success' : 'error');
    }
  }

  async function saveSwap(isLockConfirmed: boolean) {
    setIsSaving(true);
    if (!(await saveCompletion(taskId))) {
      setIsSaving(false);
      return;
    }
    const state = await dispatch(applySwapState(vehicleId, taskId));
    haptics.playFeedback('success');
    onFinished({isLockConfirmed, state});
  }

  /** Locks first, so that an interruption leaves the task open and the state unchanged. */
  async function lockAndFinish() {
    const result = await runCommand('lock');
    if (result?.status === 'confirmed') {
      await saveSwap(true);
    } else if (result) {
      haptics.playFeedback('error');
    }
  }

  const handleMount = useEffectEvent(openBay);
  useEffect(() => {
    handleMount();
  }, []);

  return {
    progress,
    isSaving,
    isTaskRevoked: !isTaskOwned && !isSaving,
    openBay: guardPress(openBay),
    lockAndFinish: guardPress(lockAndFinish),
    cancelCommand: guardPress(cancelCommand),
    retryCommand: guardPress(
      progress?.action === 'lock' ? lockAndFinish : openBay,
    ),
    finishManually: guardPress(() => saveSwap(false)),
  };
}

export type ActiveSwap = ReturnType<typeof useActiveSwap>;
