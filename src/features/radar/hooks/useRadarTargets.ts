import {useMemo} from 'react';
import {isRadarTarget, type RadarTarget} from '../../../domain/radar';
import type {LocationFix} from '../../../services/location/location.types';
import {selectIsOffline} from '../../../store/connection/connection.slice';
import {selectIsFleetLoaded} from '../../../store/fleet/fleet.selectors';
import {useLocation} from '../../../store/location/useLocation';
import type {RootState} from '../../../store/store.types';
import {
  selectFilteredTasks,
  selectSortedTasks,
} from '../../../store/tasks/taskList.selectors';
import {
  selectAreTasksLoaded,
  selectOpenTasks,
} from '../../../store/tasks/tasks.selectors';
import {useSortOrigin} from '../../../store/tasks/useSortOrigin';
import {useFocusedSelector} from '../../../store/useFocusedSelector';

/** Why the radar has nothing to point at. */
export type RadarIdleStatus =
  | 'denied'
  | 'servicesOff'
  | 'searching'
  | 'loading'
  | 'notLoaded'
  | 'noTasks'
  | 'noMatch'
  | 'noPosition';

type RadarTargets =
  | {status: RadarIdleStatus}
  | {
      status: 'tracking';
      fix: LocationFix;
      nearestTarget: RadarTarget;
      /** Nearest first, as measured from the sort origin. */
      targets: RadarTarget[];
    };

function selectEmptyStatus(state: RootState): RadarIdleStatus {
  if (!selectAreTasksLoaded(state) || !selectIsFleetLoaded(state)) {
    return selectIsOffline(state) ? 'notLoaded' : 'loading';
  }
  if (selectOpenTasks(state).length === 0) {
    return 'noTasks';
  }
  return selectFilteredTasks(state).length === 0 ? 'noMatch' : 'noPosition';
}

export function useRadarTargets(): RadarTargets {
  const location = useLocation();
  const origin = useSortOrigin(location);
  const rankedTasks = useFocusedSelector(state =>
    selectSortedTasks(state, origin),
  );
  const emptyStatus = useFocusedSelector(selectEmptyStatus);
  const targets = useMemo(
    () => rankedTasks.filter(isRadarTarget),
    [rankedTasks],
  );
  const [nearestTarget] = targets;

  if (location.status === 'denied' || location.status === 'servicesOff') {
    return {status: location.status};
  }
  if (!nearestTarget) {
    return {status: emptyStatus};
  }
  return location.status === 'available'
    ? {status: 'tracking', fix: location.fix, nearestTarget, targets}
    : {status: 'searching'};
}
