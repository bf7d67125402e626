import {useTranslation} from 'react-i18next';
import {Screen, ScreenHeader} from '../../../shared/components';
import type {RootScreenProps} from '../../../shared/navigation.types';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {DocumentPlaceholder} from '../components/DocumentPlaceholder';
import {TaskDetail} from '../components/TaskDetail';
import {useTask} from '../hooks/useTask';

export function TaskDetailScreen({route}: RootScreenProps<'TaskDetail'>) {
  const {t} = useTranslation();
  const {taskId, closedTask} = route.params;
  const {task = closedTask, status, retry} = useTask(taskId);

  return task ? (
    <TaskDetail key={taskId} task={task} />
  ) : (
    <Screen
      header={<ScreenHeader leading="back" title={t('tasks.detail.title')} />}
      banner={<OfflineBanner />}
    >
      <DocumentPlaceholder
        keyPrefix="tasks.detail"
        status={status}
        onRetry={retry}
      />
    </Screen>
  );
}
