import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {
  getCommandPhotos,
  MAX_ATTEMPT_COUNT,
  type OutboxItem,
} from '../../../domain/outbox';
import {
  Card,
  Icon,
  ListRow,
  Pill,
  ProgressBar,
} from '../../../shared/components';
import {SPACING, useTheme} from '../../../theme';
import {useItemSummary} from '../hooks/useItemSummary';

interface QueuedItemCardProps {
  item: OutboxItem;
  nowMs: number;
  isOffline: boolean;
}

export function QueuedItemCard({item, nowMs, isOffline}: QueuedItemCardProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const summary = useItemSummary(item, nowMs);
  const photoCount = getCommandPhotos(item.command).length;

  function renderStatus() {
    if (isOffline) {
      return <Icon name="time-outline" size={22} color="textSecondary" />;
    }
    if (item.delivery.status === 'backoff') {
      const attemptNumber = item.delivery.attemptCount + 1;
      return (
        <Pill
          tone="service"
          label={t('outbox.attempt', {
            attemptNumber,
            maxAttemptCount: MAX_ATTEMPT_COUNT,
          })}
        />
      );
    }
    return (
      <ActivityIndicator
        aria-label={t('outbox.section.sending')}
        color={colors.primary}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <ListRow {...summary} trailing={renderStatus()} />
      {photoCount > 0 && (
        <ProgressBar
          accessibilityLabel={summary.subtitle}
          value={item.uploadedPhotoCount}
          maxValue={photoCount}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
});
