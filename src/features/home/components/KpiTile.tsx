import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Icon,
  Skeleton,
  Touchable,
  type IconName,
} from '../../../shared/components';
import {createStyles, RADIUS, SPACING} from '../../../theme';

const VALUE_HEIGHT = 30;

interface KpiTileProps {
  label: string;
  value: string;
  icon: IconName;
  isLoading: boolean;
  onPress(): void;
}

export function KpiTile({
  label,
  value,
  icon,
  isLoading,
  onPress,
}: KpiTileProps) {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={`${label}, ${isLoading ? t('common.loading') : value}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.valueRow}>
        {isLoading ? (
          <Skeleton width={64} height={VALUE_HEIGHT} color="headerTile" />
        ) : (
          <AppText variant="title" color="onHeader" style={styles.value}>
            {value}
          </AppText>
        )}
        <Icon name={icon} size={22} color="accent" />
      </View>
      <AppText variant="caption" color="onHeaderSecondary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    flex: 1,
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.headerTile,
  },
  valueRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  value: {fontSize: 24, lineHeight: VALUE_HEIGHT},
  label: {fontSize: 12, lineHeight: 16},
}));
