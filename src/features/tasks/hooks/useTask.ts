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
 * another depot. Until the fetch succeeds, it returns the last known version:
 * the one that left the mirror, or `closedTask`.
 */
export function useTask(
  taskId: string,
  closedTask?: Task,
): {status: 'ok'; task: Task} | UnavailableTask {
  const mirroredTask = useAppSelector(state => selectTask(state, taskId));
  const lastKnownTask = useRetainedValue(mirroredTask) ?? closedTask;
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
    lastKnownTask?.id === taskId &&
    (isMirrored || request.status === 'loading' || !isTaskOpen(lastKnownTask))
  ) {
    return {status: 'ok', task: lastKnownTask};
  }
  const {status, retry} = request;
  const isMissing =
    status === 'ok' ||
    (request.status === 'failed' &&
      ['notFound', 'denied'].includes(request.reason));
  return {status: isMissing ? 'notFound' : status, retry};
}
