import {useTranslation} from 'react-i18next';
import type {VehicleScope} from '../../../services/firebase/backend.types';
import {
  Button,
  LoadError,
  Section,
  SkeletonList,
} from '../../../shared/components';
import {useOpenReport} from '../hooks/useOpenReport';
import {useResolvedReports} from '../hooks/useResolvedReports';
import {ReportRow} from './ReportRow';

export function ResolvedReports(scope: VehicleScope) {
  const {t} = useTranslation();
  const openReport = useOpenReport();
  const {reports, status, hasNextPage, loadNextPage, retry} =
    useResolvedReports(scope);
  if (status === 'ok' && reports.length === 0) {
    return null;
  }

  return (
    <Section variant="group" title={t('damage.tab.resolved')}>
      {reports.map(report => (
        <ReportRow key={report.id} report={report} onPress={openReport} />
      ))}
      {status === 'loading' && <SkeletonList rowCount={1} />}
      {(status === 'offline' || status === 'failed') && (
        <LoadError
          title={t('damage.tab.earlierReports')}
          status={status}
          onRetry={retry}
        />
      )}
      {hasNextPage && (
        <Button
          label={t('damage.tab.showOlder')}
          variant="secondary"
          size="compact"
          onPress={loadNextPage}
        />
      )}
    </Section>
  );
}
