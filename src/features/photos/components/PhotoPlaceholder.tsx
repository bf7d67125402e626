import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {AppText, Button, Icon} from '../../../shared/components';
import {createStyles, RADIUS, SPACING, useTheme} from '../../../theme';

const STATUS_ICONS = {
  empty: {mdi: 'image-off-outline'},
  failed: 'alert-circle-outline',
  noRental: 'key-outline',
  offline: 'cloud-offline-outline',
} as const;

interface PhotoPlaceholderProps {
  status: 'loading' | keyof typeof STATUS_ICONS;
  /** The height of the photos that it replaces. */
  height: number;
  onRetry(): void;
}

export function PhotoPlaceholder({
  status,
  height,
  onRetry,
}: PhotoPlaceholderProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const message = t(`photos.status.${status}`);
  const color = status === 'failed' ? 'problem' : 'textSecondary';

  return (
    <View style={[styles.placeholder, {height}]}>
      {status === 'loading' ? (
        <ActivityIndicator aria-label={message} color={colors.primary} />
      ) : (
        <>
          <Icon name={STATUS_ICONS[status]} size={22} color={color} />
          <AppText variant="captionStrong" color={color} style={styles.message}>
            {message}
          </AppText>
        </>
      )}
      {status === 'failed' && (
        <Button
          label={t('common.retry')}
          variant="secondary"
          size="compact"
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  placeholder: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.option,
    backgroundColor: colors.surfaceMuted,
  },
  message: {flexShrink: 1},
}));
