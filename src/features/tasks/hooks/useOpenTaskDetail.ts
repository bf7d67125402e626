import {useCallback} from 'react';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';

/** The result keeps its identity, so that memoized rows do not render again. */
export function useOpenTaskDetail(): (taskId: string) => void {
  const navigation = useRootNavigation();
  return useCallback(
    taskId => navigation.navigate('TaskDetail', {taskId}),
    [navigation],
  );
}
