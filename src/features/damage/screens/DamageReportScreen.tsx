import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {DamageReport} from '../../../domain/damageReport';
import {Button, Screen, ScreenHeader} from '../../../shared/components';
import {TASK_CATEGORY_ICONS} from '../../../shared/icons';
import type {RootScreenProps} from '../../../shared/navigation.types';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {DocumentPlaceholder} from '../../tasks/components/DocumentPlaceholder';
import {ReportDetails} from '../components/ReportDetails';
import {useDamageReport} from '../hooks/useDamageReport';
import {useReportActions} from '../hooks/useReportActions';

interface LoadedReportProps {
  header: ReactNode;
  report: DamageReport;
}

export function DamageReportScreen({route}: RootScreenProps<'DamageReport'>) {
  const {t} = useTranslation();
  const {report, status, retry} = useDamageReport(route.params.reportId);
  const header = (
    <ScreenHeader leading="back" title={t('damage.detail.title')} />
  );

  return report ? (
    <LoadedReport key={report.id} header={header} report={report} />
  ) : (
    <Screen header={header} banner={<OfflineBanner />}>
      <DocumentPlaceholder
        keyPrefix="damage.detail"
        status={status}
        onRetry={retry}
      />
    </Screen>
  );
}

function LoadedReport({header, report}: LoadedReportProps) {
  const {t} = useTranslation();
  const {createRepairTask, openReview} = useReportActions(report);

  function renderAction() {
    if (openReview) {
      return <Button label={t('damage.detail.review')} onPress={openReview} />;
    }
    return (
      createRepairTask && (
        <Button
          icon={TASK_CATEGORY_ICONS.repair}
          label={t('damage.createRepairTask')}
          onPress={createRepairTask}
        />
      )
    );
  }

  return (
    <Screen header={header} banner={<OfflineBanner />} footer={renderAction()}>
      <ReportDetails report={report} />
    </Screen>
  );
}
