import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getCommonValue, planBulkTasks} from '../../../domain/bulk';
import type {Task, TaskInput} from '../../../domain/task';
import type {Vehicle} from '../../../domain/vehicle';
import {useDoubleTapGuard} from '../../../shared/hooks/useDoubleTapGuard';
import {useToast} from '../../../shared/toast/useToast';
import {createBulkTasks} from '../../../store/bulk/bulk.thunks';
import {useOperatorName} from '../../../store/directory/useOperatorName';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectOpenTasksByVehicleId} from '../../../store/tasks/tasks.selectors';
import {useTaskForm} from '../../tasks/hooks/useTaskForm';

interface BulkTasksOptions {
  vehicles: Vehicle[];
  onApplied(): void;
}

export function useBulkTasks({vehicles, onApplied}: BulkTasksOptions) {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const dispatch = useAppDispatch();
  const getOperatorName = useOperatorName();
  const openTasksByVehicleId = useAppSelector(selectOpenTasksByVehicleId);
  // Keeps the closing screen from listing its own new tasks as duplicates.
  const [tasksAtSubmission, setTasksAtSubmission] = useState<Map<
    string,
    Task[]
  > | null>(null);
  const guardPress = useDoubleTapGuard();
  const form = useTaskForm({onSubmit: saveTasks});
  const plan = planBulkTasks(
    vehicles,
    form.values.category,
    tasksAtSubmission ?? openTasksByVehicleId,
  );

  async function saveTasks(input: TaskInput) {
    setTasksAtSubmission(current => current ?? openTasksByVehicleId);
    const count = await dispatch(createBulkTasks(vehicles, input));
    if (count === 0) {
      setTasksAtSubmission(null);
      return;
    }
    const {assigneeId} = input;
    const skippedCount = vehicles.length - count - plan.deferredCount;
    const sentences = [
      assigneeId
        ? t('bulk.task.assigned', {count, name: getOperatorName(assigneeId)})
        : t('bulk.task.created', {count}),
      skippedCount > 0 && t('bulk.task.skipped', {count: skippedCount}),
    ];
    showToast({message: sentences.filter(Boolean).join(' ')});
    if (plan.deferredCount > 0) {
      setTasksAtSubmission(null);
    } else {
      onApplied();
    }
  }

  return {
    form,
    isSubmitted: tasksAtSubmission !== null,
    commonVehicleType: getCommonValue(vehicles.map(({type}) => type)),
    plan,
    submitBatch: guardPress(form.submitForm),
  };
}
