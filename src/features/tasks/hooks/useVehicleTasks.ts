import {useCallback, useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {isTaskOpen, type Task} from '../../../domain/task';
import {sortTasksForUser} from '../../../domain/taskOrder';
import type {Backend} from '../../../services/firebase/backend.types';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {selectActiveBranchId} from '../../../store/directory/directory.selectors';
import {selectVehicle} from '../../../store/fleet/fleet.selectors';
import {useAppSelector} from '../../../store/hooks';
import {selectUserId} from '../../../store/session/session.slice';
import {selectVehicleTasks} from '../../../store/tasks/tasks.selectors';
import {usePagedRequest} from '../../../store/usePagedRequest';
import {useRetainedValue} from './useRetainedValue';

function mergeTasks(localTasks: Task[], otherTasks: Task[] = []): Task[] {
  return [
    ...localTasks,
    ...otherTasks.filter(({id}) => !localTasks.some(task => task.id === id)),
  ];
}

/** Loads the pages again whenever a task of the vehicle enters or leaves the mirror. */
function useClosedTaskPages(vehicleId: string) {
  const scope = useAppSelector(
    state => ({
      vehicleId,
      branchId: selectActiveBranchId(state) ?? '',
      mirroredTaskIds: selectVehicleTasks(state, vehicleId)
        .map(task => task.id)
        .join(),
    }),
    shallowEqual,
  );
  return usePagedRequest(
    useCallback(
      (backend: Backend) => backend.tasks.fetchClosedTasks(scope),
      [scope],
    ),
  );
}

export function useVehicleTasks(vehicleId: string) {
  const navigation = useRootNavigation();
  const userId = useAppSelector(selectUserId);
  const vehicleType = useAppSelector(
    state => selectVehicle(state, vehicleId)?.type,
  );
  const tasks = useAppSelector(
    state => selectVehicleTasks(state, vehicleId),
    shallowEqual,
  );
  const pages = useClosedTaskPages(vehicleId);

  const locallyClosedTasks = useMemo(
    () => tasks.filter(task => !isTaskOpen(task)),
    [tasks],
  );
  const loadedTasks = useMemo(
    () => mergeTasks(locallyClosedTasks, pages.items),
    [locallyClosedTasks, pages.items],
  );
  // Keeps a task listed between leaving the mirror and arriving in a page.
  const retainedTasks = useRetainedValue(
    pages.status === 'loading' ? undefined : loadedTasks,
  );
  const closedTasks = mergeTasks(locallyClosedTasks, retainedTasks);

  return {
    vehicleType,
    openTasks: sortTasksForUser(tasks.filter(isTaskOpen), userId),
    closedTasks,
    pageStatus: pages.status,
    hasNextPage: pages.hasNextPage,
    loadNextPage: pages.loadNextPage,
    retryPage: pages.retry,
    openTaskDetail: (taskId: string) =>
      navigation.navigate('TaskDetail', {
        taskId,
        closedTask: closedTasks.find(({id}) => id === taskId),
      }),
    openNewTask: () => navigation.navigate('NewTask', {vehicleId}),
  };
}
