import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Task} from '../../../domain/task';
import {
  Button,
  ConfirmDialog,
  type ButtonProps,
} from '../../../shared/components';
import type {TaskActions} from '../hooks/useTaskActions';
import {AssignSheet} from './AssignSheet';
import {ReleaseSheet} from './ReleaseSheet';

interface SecondaryTaskActionsProps {
  task: Task;
  actions: TaskActions;
}

/** The actions that the footer has no room for, with their prompts. */
export function SecondaryTaskActions({
  task,
  actions,
}: SecondaryTaskActionsProps) {
  const {t} = useTranslation();
  const {canAssign, canCancel, canRelease, visiblePrompt} = actions;
  const allButtons: (ButtonProps & {isAllowed: boolean})[] = [
    {
      // Claims the task without opening its guided flow, such as on the way there.
      isAllowed: actions.canStart && actions.guidedFlow !== null,
      label: t('tasks.action.markStarted'),
      icon: 'play',
      onPress: actions.startTask,
    },
    {
      isAllowed: canRelease,
      label: t('tasks.action.release'),
      icon: 'return-up-back',
      onPress: () => actions.showPrompt('release'),
    },
    {
      isAllowed: canAssign,
      label: t(`tasks.action.${task.assigneeId ? 'reassign' : 'assign'}`),
      icon: 'person-add-outline',
      variant: 'tonal',
      onPress: () => actions.showPrompt('assign'),
    },
    {
      isAllowed: canCancel,
      label: t('tasks.action.cancel'),
      icon: 'close',
      variant: 'danger',
      onPress: () => actions.showPrompt('cancel'),
    },
  ];
  const buttons = allButtons.flatMap(({isAllowed, ...button}) =>
    isAllowed ? button : [],
  );
  if (buttons.length === 0) {
    return null;
  }

  return (
    <View>
      <View style={styles.buttons}>
        {buttons.map(button => (
          <Button
            key={button.label}
            variant="secondary"
            size="compact"
            style={styles.button}
            {...button}
          />
        ))}
      </View>
      {canRelease && visiblePrompt === 'release' && (
        <ReleaseSheet
          onSelect={actions.releaseTask}
          onClose={actions.closePrompt}
        />
      )}
      {canAssign && visiblePrompt === 'assign' && (
        <AssignSheet
          assigneeId={task.assigneeId}
          onSelect={actions.assignTask}
          onClose={actions.closePrompt}
        />
      )}
      <ConfirmDialog
        isVisible={canCancel && visiblePrompt === 'cancel'}
        isDestructive
        icon="close-circle-outline"
        title={t('tasks.cancel.title')}
        message={t('tasks.cancel.message')}
        confirmLabel={t('tasks.cancel.confirm')}
        cancelLabel={t('tasks.cancel.keep')}
        onConfirm={actions.cancelTask}
        onCancel={actions.closePrompt}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  button: {flexGrow: 1, minWidth: '48%'},
});
