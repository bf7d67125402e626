import {useCallback} from 'react';
import {isTaskOpen, type Task} from '../../../domain/task';
import {useAppSelector} from '../../../store/hooks';
import {selectTask} from '../../../store/tasks/tasks.selectors';
import {useRequest, type BackendRequest} from '../../../store/useRequest';
import {useRetainedValue} from './useRetainedValue';

export interface UnavailableTask {
  status: 'loading' | 'offline' | 'failed' | 'notFound';
  retry(): void;
}

/**
 * Returns the task from the mirror, or fetches it when it is closed or in
 * another depot. A task that leaves the mirror stays displayed during the fetch.
 */
export function useTask(
  taskId: string,
): {status: 'ok'; task: Task} | UnavailableTask {
  const mirroredTask = useAppSelector(state => selectTask(state, taskId));
  const lastMirroredTask = useRetainedValue(mirroredTask);
  const isMirrored = mirroredTask !== undefined;
  const request = useRequest(
    useCallback<BackendRequest<Task | null>>(
      async backend =>
        isMirrored
          ? {status: 'ok', value: null}
          : backend.tasks.fetchTask(taskId),
      [isMirrored, taskId],
    ),
  );

  if (request.status === 'ok' && request.value) {
    return {status: 'ok', task: request.value};
  }
  if (
    lastMirroredTask?.id === taskId &&
    (isMirrored ||
      request.status === 'loading' ||
      !isTaskOpen(lastMirroredTask))
  ) {
    return {status: 'ok', task: lastMirroredTask};
  }
  const {status, retry} = request;
  const isMissing =
    status === 'ok' ||
    (request.status === 'failed' &&
      ['notFound', 'denied'].includes(request.reason));
  return {status: isMissing ? 'notFound' : status, retry};
}
