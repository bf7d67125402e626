import {useState} from 'react';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import type {VehicleSubset} from '../../../shared/navigation.types';
import {
  selectIsOffline,
  selectIsOnline,
} from '../../../store/connection/connection.slice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  selectHasKpisRequestFailed,
  selectKpis,
  selectKpisReceivedAt,
} from '../../../store/kpis/kpis.slice';
import {refreshKpis} from '../../../store/kpis/kpis.thunks';
import {useKpiRefresh} from '../../../store/kpis/useKpiRefresh';
import {selectIsSupervisor} from '../../../store/session/session.slice';
import type {RootState} from '../../../store/store.types';

/** Offline with stored KPIs is not an error: the banner gives their time. */
function selectErrorStatus(state: RootState): 'offline' | 'failed' | null {
  if (selectIsOffline(state) && !selectKpis(state)) {
    return 'offline';
  }
  return selectIsOnline(state) && selectHasKpisRequestFailed(state)
    ? 'failed'
    : null;
}

export function useHome() {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const kpis = useAppSelector(selectKpis);
  const receivedAt = useAppSelector(selectKpisReceivedAt);
  const errorStatus = useAppSelector(selectErrorStatus);
  const isSupervisor = useAppSelector(selectIsSupervisor);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useKpiRefresh();

  async function refreshManually() {
    setIsRefreshing(true);
    await dispatch(refreshKpis());
    setIsRefreshing(false);
  }

  return {
    kpis,
    receivedAt,
    errorStatus,
    isLoading: !kpis && !errorStatus,
    isRefreshing,
    isSupervisor,
    refreshManually,
    openSubset: (subset: VehicleSubset) =>
      navigation.navigate('VehicleSubset', {subset}),
  };
}
