import {useCallback, useMemo} from 'react';
import type {HistoryEntry} from '../../../domain/history';
import type {Vehicle} from '../../../domain/vehicle';
import type {Backend} from '../../../services/firebase/backend.types';
import {usePagedRequest} from '../../../store/usePagedRequest';
import {buildTimelineRows} from '../timelineRows';
import {useLocalItems} from './useLocalItems';

export type VehicleHistory = ReturnType<typeof useVehicleHistory>;

export function useVehicleHistory({id: vehicleId, branchId}: Vehicle) {
  const localItems = useLocalItems(vehicleId);
  const {items: serverEntries, ...paging} = usePagedRequest<HistoryEntry>(
    useCallback(
      (backend: Backend) => backend.history.fetchHistory({branchId, vehicleId}),
      [branchId, vehicleId],
    ),
  );
  const rows = useMemo(
    () => buildTimelineRows(serverEntries, localItems),
    [localItems, serverEntries],
  );
  return {rows, ...paging};
}
