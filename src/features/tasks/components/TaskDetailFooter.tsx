import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../../shared/components';
import type {TaskActions} from '../hooks/useTaskActions';

interface TaskDetailFooterProps {
  actions: TaskActions;
  isDisabled: boolean;
}

export function TaskDetailFooter({actions, isDisabled}: TaskDetailFooterProps) {
  const {t} = useTranslation();
  const {canStart, guidedFlow} = actions;

  return (
    <ButtonRow>
      {/* Stays once started, so that a double tap cannot reach Complete. */}
      {!guidedFlow && (
        <Button
          label={t(canStart ? 'tasks.action.start' : 'tasks.action.started')}
          icon="play"
          variant="secondary"
          isDisabled={isDisabled || !canStart}
          onPress={actions.startTask}
        />
      )}
      {!guidedFlow?.isRequired && (
        <Button
          label={t('tasks.action.complete')}
          icon="checkmark"
          variant={guidedFlow ? 'secondary' : 'primary'}
          isDisabled={isDisabled}
          onPress={actions.completeTask}
        />
      )}
      {guidedFlow && (
        <Button
          label={guidedFlow.label}
          isDisabled={isDisabled}
          onPress={guidedFlow.openScreen}
        />
      )}
    </ButtonRow>
  );
}
