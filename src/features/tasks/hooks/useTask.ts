import {isTaskOpen, type Task} from '../../../domain/task';
import {selectTask} from '../../../store/tasks/tasks.selectors';
import {useDocument, type DocumentSource} from './useDocument';

const TASK_SOURCE: DocumentSource<Task> = {
  selectMirrored: selectTask,
  fetchDocument: ({tasks}, taskId) => tasks.fetchTask(taskId),
  isImmutable: task => !isTaskOpen(task),
};

/** A task that is closed or in another depot is fetched. */
export function useTask(taskId: string) {
  const {value: task, status, retry} = useDocument(TASK_SOURCE, taskId);
  return {task, status, retry};
}
