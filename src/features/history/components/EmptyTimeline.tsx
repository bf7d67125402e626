import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {VehicleType} from '../../../domain/vehicleTypes';
import {Button, EmptyState} from '../../../shared/components';
import {SPACING} from '../../../theme';
import type {VehicleHistory} from '../hooks/useVehicleHistory';
import {TimelineSkeleton} from './TimelineSkeleton';

interface EmptyTimelineProps {
  history: VehicleHistory;
  vehicleType: VehicleType;
}

export function EmptyTimeline({history, vehicleType}: EmptyTimelineProps) {
  const {t} = useTranslation();
  switch (history.status) {
    case 'loading':
      return (
        <View style={styles.skeleton}>
          <TimelineSkeleton rowCount={6} />
        </View>
      );
    case 'offline':
      return (
        <EmptyState
          illustration={{icon: 'cloud-offline-outline'}}
          tone="other"
          title={t('history.offlineTitle')}
          message={t('common.loadsWhenOnline')}
        />
      );
    case 'failed':
      return (
        <EmptyState
          illustration={{icon: 'alert-circle-outline'}}
          tone="problem"
          title={t('history.failedTitle')}
          message={t('history.failedMessage')}
        >
          <Button
            label={t('common.retry')}
            icon="refresh"
            onPress={history.retry}
          />
        </EmptyState>
      );
    case 'ok':
      return (
        <EmptyState
          illustration={{vehicleType}}
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        />
      );
  }
}

const styles = StyleSheet.create({
  skeleton: {padding: SPACING.lg},
});
