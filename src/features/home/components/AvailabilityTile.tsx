import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DepotKpis} from '../../../domain/kpis';
import {AppText, Skeleton, Touchable} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';
import {createStyles, RADIUS, SPACING} from '../../../theme';
import {ProgressRing} from './ProgressRing';

interface AvailabilityTileProps {
  kpis: DepotKpis | null;
  isLoading: boolean;
  onPress(): void;
}

function describeAvailability(kpis: DepotKpis | null, t: TFunction): string {
  if (!kpis) {
    return t('home.kpis.notLoaded');
  }
  if (kpis.vehicleCount === 0) {
    return t('home.kpis.noVehicles');
  }
  return kpis.activeCount === 0
    ? t('home.kpis.allRetired')
    : t('home.kpis.availableOfActive', {
        availableCount: kpis.availableCount,
        count: kpis.activeCount,
      });
}

export function AvailabilityTile({
  kpis,
  isLoading,
  onPress,
}: AvailabilityTileProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatPercent} = useFormat();
  const label = t('home.kpis.availability');
  const value = formatPercent(kpis?.availabilityPct ?? null, 1);
  const detail = describeAvailability(kpis, t);
  const spokenValue = isLoading ? t('common.loading') : `${value}, ${detail}`;

  return (
    <Touchable
      aria-label={`${label}, ${spokenValue}`}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.text}>
        <AppText variant="caption" color="onHeaderSecondary">
          {label}
        </AppText>
        {isLoading ? (
          <View style={styles.skeletons}>
            <Skeleton width={128} height={38} color="headerTile" />
            <Skeleton width={104} height={14} color="headerTile" />
          </View>
        ) : (
          <>
            <AppText variant="display" color="onHeader" style={styles.value}>
              {value}
            </AppText>
            <AppText variant="caption" color="onHeaderSecondary">
              {detail}
            </AppText>
          </>
        )}
      </View>
      <ProgressRing progressPct={kpis?.availabilityPct ?? 0} />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.headerTile,
  },
  text: {flex: 1},
  skeletons: {gap: 6, paddingTop: 6},
  value: {fontSize: 40, lineHeight: 46},
}));
