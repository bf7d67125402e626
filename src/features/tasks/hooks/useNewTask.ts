import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import type {RootStackParamList} from '../../../shared/navigation.types';
import {useToast} from '../../../shared/toast/useToast';
import {useAppSelector, useAppStore} from '../../../store/hooks';
import {
  newTaskDraftChanged,
  newTaskDraftRemoved,
  selectNewTaskDraft,
} from '../../../store/tasks/taskDrafts.slice';
import {selectVehicleOpenTasks} from '../../../store/tasks/tasks.selectors';
import {createTasks} from '../../../store/tasks/tasks.thunks';
import {useVehicle} from '../../vehicles/hooks/useVehicle';
import {useCloseScreen} from './useCloseScreen';
import {useTaskForm} from './useTaskForm';

export function useNewTask({
  vehicleId,
  category,
  damageReportId,
}: RootStackParamList['NewTask']) {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const closeScreen = useCloseScreen();
  const store = useAppStore();
  const vehicle = useVehicle(vehicleId);
  const draftKey = damageReportId ?? vehicleId;
  const [taskId] = useState(() => createUuid());
  const [initialValues] = useState(() => ({
    ...selectNewTaskDraft(store.getState(), draftKey),
    ...(category && {category}),
  }));

  const form = useTaskForm({
    initialValues,
    async onSubmit(formInput) {
      const input = {...formInput, damageReportId: damageReportId ?? null};
      if (await store.dispatch(createTasks([{taskId, vehicleId, input}]))) {
        store.dispatch(newTaskDraftRemoved(draftKey));
        showToast({message: t('tasks.toast.created', {code: vehicle?.code})});
        closeScreen();
      }
    },
  });
  const {values} = form;

  // Only typed text makes a draft, so that a stray tap is not restored later.
  useEffect(() => {
    store.dispatch(
      values.note.trim() === ''
        ? newTaskDraftRemoved(draftKey)
        : newTaskDraftChanged({draftKey, values}),
    );
  }, [draftKey, store, values]);

  const duplicateTask = useAppSelector(state =>
    selectVehicleOpenTasks(state, vehicleId).find(
      task => task.category === values.category && task.id !== taskId,
    ),
  );

  return {vehicle, form, duplicateTask};
}
