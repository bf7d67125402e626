import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  LoadError,
  Skeleton,
  SkeletonList,
} from '../../../shared/components';
import type {ReportLoadStatus} from '../hooks/useDamageReport';

interface ReportPlaceholderProps {
  status: ReportLoadStatus;
  onRetry(): void;
}

export function ReportPlaceholder({status, onRetry}: ReportPlaceholderProps) {
  const {t} = useTranslation();
  switch (status) {
    case 'loading':
      return (
        <>
          <Skeleton width="100%" height={200} color="border" />
          <SkeletonList rowCount={2} />
        </>
      );
    case 'notFound':
      return (
        <EmptyState
          illustration={{icon: 'document-outline'}}
          tone="other"
          title={t('damage.detail.notFoundTitle')}
          message={t('damage.detail.notFoundMessage')}
        />
      );
    default:
      return (
        <LoadError
          title={t('damage.detail.title')}
          status={status}
          onRetry={onRetry}
        />
      );
  }
}
