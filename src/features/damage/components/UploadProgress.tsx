import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DamageReport} from '../../../domain/damageReport';
import {isUnsent} from '../../../domain/outbox';
import {AppText, Card, ProgressBar} from '../../../shared/components';
import {useAppSelector} from '../../../store/hooks';
import {selectOutboxItem} from '../../../store/outbox/outbox.selectors';
import {SPACING} from '../../../theme';

interface UploadProgressProps {
  report: DamageReport;
}

export function UploadProgress({report}: UploadProgressProps) {
  const {t} = useTranslation();
  const item = useAppSelector(state => selectOutboxItem(state, report.id));
  if (!item || !isUnsent(item)) {
    return null;
  }
  const message = t('damage.detail.uploadProgress', {
    uploadedCount: item.uploadedPhotoCount,
    photoCount: report.photoIds.length,
  });

  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textSecondary">
        {message}
      </AppText>
      <ProgressBar
        accessibilityLabel={message}
        value={item.uploadedPhotoCount}
        maxValue={report.photoIds.length}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
});
