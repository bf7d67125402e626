import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TaskAction} from '../../../domain/command';
import type {ReleaseReason, Task} from '../../../domain/task';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {useToast} from '../../../shared/toast/useToast';
import {useOperatorName} from '../../../store/directory/useOperatorName';
import {useAppDispatch} from '../../../store/hooks';
import {updateTask} from '../../../store/tasks/tasks.thunks';
import {useCloseScreen} from './useCloseScreen';
import {useCompleteTask} from './useCompleteTask';
import {useGuidedFlow} from './useGuidedFlow';
import {useTaskPermissions} from './useTaskPermissions';

type Prompt = 'release' | 'assign' | 'cancel';

export type TaskActions = ReturnType<typeof useTaskActions>;

/** The actions of the task detail. One that ends the user's work closes the screen. */
export function useTaskActions(task: Task) {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const getOperatorName = useOperatorName();
  const closeScreen = useCloseScreen();
  const completeTask = useCompleteTask();
  const [visiblePrompt, setVisiblePrompt] = useState<Prompt | null>(null);

  async function saveAction(action: TaskAction, successMessage: string) {
    setVisiblePrompt(null);
    const isSaved = await dispatch(updateTask(task.id, action));
    if (isSaved) {
      showToast({message: successMessage});
    }
    return isSaved;
  }

  async function closeScreenAfter(save: Promise<boolean>) {
    if (await save) {
      closeScreen();
    }
  }

  function assignTask(assigneeId: string | null) {
    if (assigneeId === task.assigneeId) {
      setVisiblePrompt(null);
      return;
    }
    return saveAction(
      {type: 'assign', assigneeId},
      assigneeId === null
        ? t('tasks.toast.unassigned')
        : t('tasks.toast.assigned', {name: getOperatorName(assigneeId)}),
    );
  }

  function releaseTask(reason: ReleaseReason) {
    const message = t('tasks.toast.released', {
      reason: t(`domain.releaseReason.${reason}`),
    });
    return closeScreenAfter(saveAction({type: 'release', reason}, message));
  }

  return {
    ...useTaskPermissions(task.id),
    guidedFlow: useGuidedFlow(task),
    visiblePrompt,
    showPrompt: (prompt: Prompt) => setVisiblePrompt(prompt),
    closePrompt: () => setVisiblePrompt(null),
    startTask: () => saveAction({type: 'start'}, t('tasks.toast.started')),
    completeTask: () => closeScreenAfter(completeTask(task.id)),
    cancelTask: () =>
      closeScreenAfter(
        saveAction({type: 'cancel'}, t('tasks.toast.cancelled')),
      ),
    assignTask,
    releaseTask,
    showOnMap: () =>
      navigation.popTo('Main', {
        screen: 'Map',
        params: {vehicleId: task.vehicleId},
      }),
  };
}
