import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {selectIsOffline} from '../../../store/connection/connection.slice';
import {selectActiveDepot} from '../../../store/directory/directory.selectors';
import {selectIsFleetLoaded} from '../../../store/fleet/fleet.selectors';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {useLocation} from '../../../store/location/useLocation';
import {
  openSystemSettings,
  requestPermissionOrOpenSettings,
} from '../../../store/permissions/permissions.thunks';
import type {RootState} from '../../../store/store.types';
import {
  selectTaskFilters,
  taskFiltersCleared,
} from '../../../store/tasks/taskFilters.slice';
import {
  selectFilteredTasks,
  selectSortedTaskIds,
} from '../../../store/tasks/taskList.selectors';
import {
  selectAreTasksLoaded,
  selectOpenTasks,
} from '../../../store/tasks/tasks.selectors';
import {useSortOrigin} from '../../../store/tasks/useSortOrigin';
import {useFocusedSelector} from '../../../store/useFocusedSelector';

export type TaskListStatus =
  'loading' | 'neverLoaded' | 'empty' | 'emptyOffline' | 'noMatch' | 'ready';

function selectListStatus(state: RootState): TaskListStatus {
  const isOffline = selectIsOffline(state);
  if (!selectAreTasksLoaded(state) || !selectIsFleetLoaded(state)) {
    return isOffline ? 'neverLoaded' : 'loading';
  }
  if (selectOpenTasks(state).length === 0) {
    return isOffline ? 'emptyOffline' : 'empty';
  }
  return selectFilteredTasks(state).length === 0 ? 'noMatch' : 'ready';
}

export function useOpenTasks() {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const location = useLocation();
  const origin = useSortOrigin(location);
  const depot = useAppSelector(selectActiveDepot);
  const {category, isMineOnly} = useAppSelector(selectTaskFilters);

  return {
    status: useFocusedSelector(selectListStatus),
    taskIds: useFocusedSelector(state => selectSortedTaskIds(state, origin)),
    openTaskCount: useFocusedSelector(state => selectOpenTasks(state).length),
    depotName: depot?.name ?? '',
    /** Changes when the list must start again from its first row. */
    listKey: [depot?.id, category, isMineOnly].join(),
    origin,
    locationStatus: location.status,
    enableLocation: () =>
      dispatch(
        location.status === 'servicesOff'
          ? openSystemSettings('location')
          : requestPermissionOrOpenSettings('location'),
      ),
    clearFilters: () => dispatch(taskFiltersCleared()),
    openMap: () => navigation.popTo('Main', {screen: 'Map'}),
    openRadar: () => navigation.navigate('Radar'),
  };
}
