import {useMemo} from 'react';
import {
  sortReportsByUrgency,
  type DamageReport,
} from '../../../domain/damageReport';
import {selectVehicleUnresolvedReports} from '../../../store/damage/damage.selectors';
import {useAppSelector} from '../../../store/hooks';

/** The vehicle's unrepaired damage, most urgent first. */
export function useUnresolvedReports(vehicleId: string): DamageReport[] {
  const reports = useAppSelector(state =>
    selectVehicleUnresolvedReports(state, vehicleId),
  );
  return useMemo(() => sortReportsByUrgency(reports), [reports]);
}
