import {useTranslation} from 'react-i18next';
import type {Task} from '../../../domain/task';
import type {ToastInput} from '../../../shared/toast/toastContext';
import {useToast} from '../../../shared/toast/useToast';
import {useAppStore} from '../../../store/hooks';
import {selectNextState} from '../../../store/tasks/nextState.selectors';
import {selectTask} from '../../../store/tasks/tasks.selectors';
import {useSetVehicleState} from '../../vehicles/hooks/useSetVehicleState';
import {describeWithheldState} from '../describeWithheldState';
import {useSaveCompletion, type CompleteTask} from './useSaveCompletion';

/** Completes a task. Its toast offers the vehicle's next state, or says why not. */
export function useCompleteTask(): CompleteTask {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const store = useAppStore();
  const saveCompletion = useSaveCompletion();
  const setVehicleState = useSetVehicleState();

  /** Evaluates the rule again, because the vehicle can change while the toast shows. */
  async function applyNextState(task: Task) {
    const nextState = selectNextState(store.getState(), task);
    if (nextState.status === 'offered') {
      await setVehicleState(task.vehicleId, nextState.stateId);
    } else if (nextState.status === 'withheld') {
      showToast({kind: 'error', message: describeWithheldState(nextState, t)});
    }
  }

  function buildToast(task: Task): ToastInput {
    const nextState = selectNextState(store.getState(), task);
    const message = t('tasks.toast.completed', {
      category: t(`domain.taskCategory.${task.category}`),
    });
    switch (nextState.status) {
      case 'unchanged':
        return {message};
      case 'withheld':
        return {message: `${message} ${describeWithheldState(nextState, t)}`};
      case 'offered':
        return {
          message,
          action: {
            label: t('tasks.toast.setState', {
              state: t(`domain.state.${nextState.stateId}`),
            }),
            onPress: () => applyNextState(task),
          },
        };
    }
  }

  return async (taskId, inspection) => {
    const task = selectTask(store.getState(), taskId);
    if (!task || !(await saveCompletion(taskId, inspection))) {
      return false;
    }
    showToast(buildToast(task));
    return true;
  };
}
