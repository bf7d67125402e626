import {useTranslation} from 'react-i18next';
import type {InspectionResult} from '../../../domain/task';
import {useToast} from '../../../shared/toast/useToast';
import {useAppDispatch} from '../../../store/hooks';
import {completeTask} from '../../../store/tasks/taskCompletion.thunks';

/** Resolves to true when the completion was saved. */
export type CompleteTask = (
  taskId: string,
  inspection?: InspectionResult[],
) => Promise<boolean>;

/** Completes a task with its draft note and photo. It shows only errors. */
export function useSaveCompletion(): CompleteTask {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const dispatch = useAppDispatch();

  return async (taskId, inspection) => {
    const result = await dispatch(completeTask(taskId, inspection));
    if (result === 'noteTooLong') {
      showToast({kind: 'error', message: t('tasks.toast.noteTooLong')});
    }
    return result === 'saved';
  };
}
