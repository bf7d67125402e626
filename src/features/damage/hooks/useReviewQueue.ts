import {selectIsOffline} from '../../../store/connection/connection.slice';
import {
  selectAreReportsLoaded,
  selectPendingReports,
} from '../../../store/damage/damage.selectors';
import {useAppSelector} from '../../../store/hooks';
import {selectIsSupervisor} from '../../../store/session/session.slice';
import {useFocusedSelector} from '../../../store/useFocusedSelector';

export function useReviewQueue() {
  return {
    reports: useFocusedSelector(selectPendingReports),
    isLoaded: useAppSelector(selectAreReportsLoaded),
    isOffline: useAppSelector(selectIsOffline),
    isSupervisor: useAppSelector(selectIsSupervisor),
  };
}
