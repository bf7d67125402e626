import {useTranslation} from 'react-i18next';
import {Button, EmptyState, SkeletonList} from '../../../shared/components';
import {useCloseScreen} from '../hooks/useCloseScreen';
import type {DocumentStatus} from '../hooks/useDocument';

interface DocumentPlaceholderProps {
  /** The section of the translations that names the document. */
  keyPrefix: 'tasks.detail' | 'damage.detail';
  status: DocumentStatus;
  onRetry(): void;
}

/** Replaces a task or damage report that `useDocument` cannot return. */
export function DocumentPlaceholder({
  keyPrefix,
  status,
  onRetry,
}: DocumentPlaceholderProps) {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen();

  switch (status) {
    case 'loading':
      return <SkeletonList rowCount={3} />;
    case 'offline':
      return (
        <EmptyState
          illustration={{icon: 'cloud-offline-outline'}}
          tone="other"
          title={t(`${keyPrefix}.offlineTitle`)}
          message={t('common.loadsWhenOnline')}
        />
      );
    case 'failed':
      return (
        <EmptyState
          illustration={{icon: 'alert-circle-outline'}}
          tone="problem"
          title={t(`${keyPrefix}.failedTitle`)}
        >
          <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        </EmptyState>
      );
    case 'notFound':
      return (
        <EmptyState
          illustration={{icon: {mdi: 'clipboard-remove-outline'}}}
          tone="other"
          title={t(`${keyPrefix}.notFoundTitle`)}
          message={t(`${keyPrefix}.notFoundMessage`)}
        >
          <Button label={t('common.close')} onPress={closeScreen} />
        </EmptyState>
      );
  }
}
