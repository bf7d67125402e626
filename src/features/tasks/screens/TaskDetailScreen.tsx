import type {RootScreenProps} from '../../../shared/navigation.types';
import {TaskDetail} from '../components/TaskDetail';
import {TaskUnavailable} from '../components/TaskUnavailable';
import {useTask} from '../hooks/useTask';

export function TaskDetailScreen({route}: RootScreenProps<'TaskDetail'>) {
  const {taskId, closedTask} = route.params;
  const result = useTask(taskId, closedTask);
  return result.status === 'ok' ? (
    <TaskDetail key={taskId} task={result.task} />
  ) : (
    <TaskUnavailable status={result.status} onRetry={result.retry} />
  );
}
