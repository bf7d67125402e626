import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {selectIsOffline} from '../../../store/connection/connection.slice';
import {
  selectAreReportsLoaded,
  selectMirroredReportKey,
} from '../../../store/damage/damage.selectors';
import {
  selectDamageDrafts,
  type DamageDraft,
} from '../../../store/damage/damageDrafts.slice';
import {useAppSelector} from '../../../store/hooks';
import {useVehicle} from '../../vehicles/hooks/useVehicle';
import {useUnresolvedReports} from './useUnresolvedReports';

export function useVehicleDamage(vehicleId: string) {
  const navigation = useRootNavigation();
  const drafts = useAppSelector(selectDamageDrafts);

  return {
    vehicle: useVehicle(vehicleId),
    reports: useUnresolvedReports(vehicleId),
    drafts: drafts.filter(draft => draft.vehicleId === vehicleId),
    isLoaded: useAppSelector(selectAreReportsLoaded),
    isOffline: useAppSelector(selectIsOffline),
    historyKey: useAppSelector(state =>
      selectMirroredReportKey(state, vehicleId),
    ),
    reportDamage: () => navigation.navigate('ReportDamage', {vehicleId}),
    continueDraft: ({inspectionItem}: DamageDraft) =>
      navigation.navigate('ReportDamage', {
        vehicleId,
        inspectionItem: inspectionItem ?? undefined,
      }),
  };
}
