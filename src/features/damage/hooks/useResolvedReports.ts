import {useCallback} from 'react';
import type {
  Backend,
  VehicleScope,
} from '../../../services/firebase/backend.types';
import {selectLocallyResolvedReports} from '../../../store/damage/damage.selectors';
import {useAppSelector} from '../../../store/hooks';
import {usePagedRequest} from '../../../store/usePagedRequest';

export function useResolvedReports({branchId, vehicleId}: VehicleScope) {
  const localReports = useAppSelector(state =>
    selectLocallyResolvedReports(state, vehicleId),
  );
  const {items, ...paging} = usePagedRequest(
    useCallback(
      ({damage}: Backend) => damage.fetchResolvedReports({branchId, vehicleId}),
      [branchId, vehicleId],
    ),
  );
  const unsyncedReports = localReports.filter(
    ({id}) => !items.some(item => item.id === id),
  );
  return {...paging, reports: [...unsyncedReports, ...items]};
}
