import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  DamageReport,
  ReviewDecision,
  Severity,
} from '../../../domain/damageReport';
import {
  Button,
  ButtonRow,
  Screen,
  SwitchCard,
} from '../../../shared/components';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {useReportActions} from '../hooks/useReportActions';
import {RejectionSheet} from './RejectionSheet';
import {ReportDetails} from './ReportDetails';
import {SeverityField} from './SeverityField';
import {SeveritySheet} from './SeveritySheet';

interface PendingReviewProps {
  header: ReactNode;
  report: DamageReport;
  isDisabled: boolean;
  onDecide(decision: ReviewDecision): Promise<void>;
}

export function PendingReview({
  header,
  report,
  isDisabled,
  onDecide,
}: PendingReviewProps) {
  const {t} = useTranslation();
  const {repairTask} = useReportActions(report);
  const [sheet, setSheet] = useState<'severity' | 'rejection' | null>(null);
  const [severity, setSeverity] = useState(report.severity);
  const [createsRepairTask, setCreatesRepairTask] = useState(
    !repairTask && report.repairedAt === null,
  );

  const approveReport = (approvedSeverity: Severity) =>
    onDecide({type: 'approve', severity: approvedSeverity, createsRepairTask});
  const closeSheet = () => setSheet(null);

  return (
    <>
      <Screen
        header={header}
        banner={<OfflineBanner />}
        footer={
          <ButtonRow>
            <Button
              label={t('damage.review.reject')}
              variant="danger"
              isDisabled={isDisabled}
              onPress={() => setSheet('rejection')}
            />
            <Button
              label={t('damage.review.approve')}
              isDisabled={isDisabled}
              onPress={() =>
                severity ? approveReport(severity) : setSheet('severity')
              }
            />
          </ButtonRow>
        }
      >
        <ReportDetails report={report}>
          <SwitchCard
            title={t('damage.createRepairTask')}
            isOn={createsRepairTask}
            onChange={setCreatesRepairTask}
          />
          {severity && (
            <SeverityField isRequired value={severity} onChange={setSeverity} />
          )}
        </ReportDetails>
      </Screen>
      {sheet === 'severity' && (
        <SeveritySheet onApprove={approveReport} onClose={closeSheet} />
      )}
      <RejectionSheet
        isVisible={sheet === 'rejection'}
        onReject={reason => onDecide({type: 'reject', reason})}
        onClose={closeSheet}
      />
    </>
  );
}
