import {useTranslation} from 'react-i18next';
import type {BulkTaskPlan} from '../../../domain/bulk';
import {Callout} from '../../../shared/components';
import {formatVehicleCodes} from '../formatVehicleCodes';

const SKIP_REASONS = ['duplicates', 'inapplicable'] as const;

interface SkippedVehiclesProps {
  plan: BulkTaskPlan;
}

export function SkippedVehicles({plan}: SkippedVehiclesProps) {
  const {t} = useTranslation();
  return SKIP_REASONS.filter(reason => plan[reason].length > 0).map(reason => (
    <Callout
      key={reason}
      icon="play-skip-forward-outline"
      message={t(`bulk.task.${reason}`, {
        count: plan[reason].length,
        codes: formatVehicleCodes(plan[reason], t),
      })}
    />
  ));
}
