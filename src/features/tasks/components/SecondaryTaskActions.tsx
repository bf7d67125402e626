import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Task} from '../../../domain/task';
import {Button, ConfirmDialog} from '../../../shared/components';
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
  // Claims the task without opening its guided flow, such as on the way there.
  const canStart = actions.canStart && actions.guidedFlow !== null;
  if (!canStart && !canRelease && !canAssign && !canCancel) {
    return null;
  }

  return (
    <View>
      <View style={styles.buttons}>
        {canStart && (
          <Button
            label={t('tasks.action.start')}
            icon="play"
            variant="secondary"
            size="compact"
            onPress={actions.startTask}
            style={styles.button}
          />
        )}
        {canRelease && (
          <Button
            label={t('tasks.action.release')}
            icon="return-up-back"
            variant="secondary"
            size="compact"
            onPress={() => actions.showPrompt('release')}
            style={styles.button}
          />
        )}
        {canAssign && (
          <Button
            label={t(
              task.assigneeId ? 'tasks.action.reassign' : 'tasks.action.assign',
            )}
            icon="person-add-outline"
            variant="tonal"
            size="compact"
            onPress={() => actions.showPrompt('assign')}
            style={styles.button}
          />
        )}
        {canCancel && (
          <Button
            label={t('tasks.action.cancel')}
            icon="close"
            variant="danger"
            size="compact"
            onPress={() => actions.showPrompt('cancel')}
            style={styles.button}
          />
        )}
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
  button: {flexGrow: 1},
});
