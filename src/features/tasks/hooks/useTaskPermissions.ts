import type {TaskAction} from '../../../domain/command';
import {canApplyTaskAction} from '../../../domain/taskTransitions';
import {useAppSelector} from '../../../store/hooks';
import {selectOperator} from '../../../store/session/session.slice';
import {
  selectHasTaskConflict,
  selectTask,
} from '../../../store/tasks/tasks.selectors';

/** What the user may do with the task. A task outside the mirror allows nothing. */
export function useTaskPermissions(taskId: string) {
  const task = useAppSelector(state => selectTask(state, taskId));
  const operator = useAppSelector(selectOperator);
  const canApply = (actionType: TaskAction['type']) =>
    task !== undefined &&
    operator !== null &&
    canApplyTaskAction(task, actionType, operator);

  return {
    canStart: canApply('start'),
    canComplete: canApply('complete'),
    canRelease: canApply('release'),
    canAssign: canApply('assign'),
    canCancel: canApply('cancel'),
    /** A further action would not be sent until the conflict is resolved. */
    hasConflict: useAppSelector(state => selectHasTaskConflict(state, taskId)),
  };
}
