import {useTranslation} from 'react-i18next';
import {AppText, Button, LoadError} from '../../../shared/components';
import type {VehicleHistory} from '../hooks/useVehicleHistory';
import {TimelineSkeleton} from './TimelineSkeleton';

interface TimelineFooterProps {
  history: VehicleHistory;
}

export function TimelineFooter({history}: TimelineFooterProps) {
  const {t} = useTranslation();
  if (history.status === 'loading') {
    return <TimelineSkeleton rowCount={2} />;
  }
  if (history.status !== 'ok') {
    return (
      <LoadError
        title={t('history.earlierHistory')}
        status={history.status}
        onRetry={history.retry}
      />
    );
  }
  return history.hasNextPage ? (
    <Button
      label={t('history.showOlder')}
      variant="secondary"
      size="compact"
      onPress={history.loadNextPage}
    />
  ) : (
    <AppText variant="caption" color="textSecondary" align="center">
      {t('history.end')}
    </AppText>
  );
}
