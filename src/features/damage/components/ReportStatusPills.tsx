import {useTranslation} from 'react-i18next';
import {
  getDisplayStatus,
  type DamageReport,
} from '../../../domain/damageReport';
import {Pill} from '../../../shared/components';
import {useAppSelector} from '../../../store/hooks';
import {selectIsWaitingToSync} from '../../../store/outbox/outbox.selectors';
import {STATUS_APPEARANCE} from '../statusAppearance';

interface ReportStatusPillsProps {
  report: DamageReport;
}

export function ReportStatusPills({report}: ReportStatusPillsProps) {
  const {t} = useTranslation();
  const isWaitingToSync = useAppSelector(state =>
    selectIsWaitingToSync(state, report.id),
  );
  const status = getDisplayStatus(report);

  return (
    <>
      {(status !== 'pending' || !isWaitingToSync) && (
        <Pill
          label={t(`damage.status.${status}`)}
          {...STATUS_APPEARANCE[status]}
        />
      )}
      {isWaitingToSync && (
        <Pill
          label={t('common.waitingToSync')}
          {...STATUS_APPEARANCE.waitingToSync}
        />
      )}
    </>
  );
}
