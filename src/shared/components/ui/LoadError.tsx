import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Card} from './Card';
import {ListRow} from './ListRow';

interface LoadErrorProps {
  /** Names what could not be loaded. */
  title: string;
  status: 'offline' | 'failed';
  onRetry(): void;
}

/** Offline needs no button: the request runs again on reconnection. */
export function LoadError({title, status, onRetry}: LoadErrorProps) {
  const {t} = useTranslation();
  return (
    <Card>
      {status === 'offline' ? (
        <ListRow
          icon="cloud-offline-outline"
          tone="other"
          title={title}
          subtitle={t('common.loadsWhenOnline')}
        />
      ) : (
        <ListRow
          icon="alert-circle-outline"
          tone="problem"
          title={title}
          subtitle={t('common.loadFailed')}
          trailing={
            <Button
              label={t('common.retry')}
              variant="tonal"
              size="compact"
              onPress={onRetry}
            />
          }
        />
      )}
    </Card>
  );
}
