import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../../shared/components';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import type {UnavailableTask} from '../hooks/useTask';

interface TaskUnavailableProps {
  status: UnavailableTask['status'];
  onRetry(): void;
}

export function TaskUnavailable({status, onRetry}: TaskUnavailableProps) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();

  return (
    <Screen
      header={<ScreenHeader leading="back" title={t('tasks.detail.title')} />}
      banner={<OfflineBanner />}
    >
      {status === 'loading' && <SkeletonList rowCount={3} />}
      {status === 'offline' && (
        <EmptyState
          illustration={{icon: 'cloud-offline-outline'}}
          tone="other"
          title={t('tasks.detail.offlineTitle')}
          message={t('common.loadsWhenOnline')}
        />
      )}
      {status === 'failed' && (
        <EmptyState
          illustration={{icon: 'alert-circle-outline'}}
          tone="problem"
          title={t('tasks.detail.failedTitle')}
        >
          <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        </EmptyState>
      )}
      {status === 'notFound' && (
        <EmptyState
          illustration={{icon: {mdi: 'clipboard-remove-outline'}}}
          tone="other"
          title={t('tasks.detail.notFoundTitle')}
          message={t('tasks.detail.notFoundMessage')}
        >
          <Button label={t('common.close')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
