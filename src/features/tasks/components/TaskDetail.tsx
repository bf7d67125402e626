import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Task} from '../../../domain/task';
import {Button, Screen, ScreenHeader} from '../../../shared/components';
import {useServerTime} from '../../../store/useServerTime';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {useVehicle} from '../../vehicles/hooks/useVehicle';
import {useTaskActions} from '../hooks/useTaskActions';
import {BlockedTaskChanges} from './BlockedTaskChanges';
import {CompletionFields} from './CompletionFields';
import {CompletionResult} from './CompletionResult';
import {LinkedReportCard} from './LinkedReportCard';
import {ReadOnlyNotice} from './ReadOnlyNotice';
import {SecondaryTaskActions} from './SecondaryTaskActions';
import {TaskDetailFooter} from './TaskDetailFooter';
import {TaskOverview} from './TaskOverview';
import {TaskVehicle} from './TaskVehicle';

interface TaskDetailProps {
  task: Task;
}

export function TaskDetail({task}: TaskDetailProps) {
  const {t} = useTranslation();
  const nowMs = useServerTime();
  const vehicle = useVehicle(task.vehicleId);
  const actions = useTaskActions(task);
  const [isImportingPhoto, setIsImportingPhoto] = useState(false);
  const {canComplete, hasConflict} = actions;

  return (
    <Screen
      header={
        <ScreenHeader
          leading="back"
          title={t('tasks.detail.title')}
          subtitle={vehicle?.code}
          actions={
            vehicle?.position && (
              <Button
                label={t('tasks.action.showOnMap')}
                icon="map-outline"
                variant="secondary"
                size="compact"
                onPress={actions.showOnMap}
              />
            )
          }
        />
      }
      banner={<OfflineBanner />}
      footer={
        canComplete && (
          <TaskDetailFooter
            actions={actions}
            isDisabled={isImportingPhoto || hasConflict}
          />
        )
      }
    >
      <BlockedTaskChanges taskId={task.id} nowMs={nowMs} />
      {!canComplete && <ReadOnlyNotice task={task} />}
      <TaskOverview task={task} nowMs={nowMs}>
        {!hasConflict && <SecondaryTaskActions task={task} actions={actions} />}
      </TaskOverview>
      {task.damageReportId ? (
        <LinkedReportCard reportId={task.damageReportId} />
      ) : null}
      <TaskVehicle vehicle={vehicle} hasActions={canComplete} />
      {canComplete ? (
        <CompletionFields taskId={task.id} onBusyChange={setIsImportingPhoto} />
      ) : (
        <CompletionResult task={task} />
      )}
    </Screen>
  );
}
