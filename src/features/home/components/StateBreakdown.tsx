import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DepotKpis} from '../../../domain/kpis';
import {
  STATE_CATEGORIES,
  type StateCategory,
} from '../../../domain/vehicleState';
import {
  AppText,
  Card,
  Skeleton,
  ToneDot,
  Touchable,
  VehicleDrawing,
} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';
import {RADIUS, SPACING, TOUCH_TARGET_SIZE, useTheme} from '../../../theme';

const BAR_HEIGHT = 12;

interface StateBreakdownProps {
  /** Null while loading. */
  kpis: DepotKpis | null;
  onOpen(category: StateCategory): void;
}

export function StateBreakdown({kpis, onOpen}: StateBreakdownProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatNumber} = useFormat();

  if (!kpis) {
    return (
      <Card style={styles.skeletonCard}>
        <Skeleton width="40%" height={20} />
        <Skeleton width="100%" height={BAR_HEIGHT} />
        <Skeleton width="100%" height={40} />
      </Card>
    );
  }
  if (kpis.vehicleCount === 0) {
    return (
      <Card style={styles.emptyCard}>
        <VehicleDrawing type="scooter" width={96} />
        <AppText color="textSecondary" style={styles.emptyMessage}>
          {t('map.status.empty.message')}
        </AppText>
      </Card>
    );
  }

  const entries = STATE_CATEGORIES.map(category => ({
    category,
    count: kpis.categoryCounts[category],
    label: t(`domain.stateCategory.${category}`),
  }));
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        {t('home.breakdown.title')}
      </AppText>
      <View style={styles.bar}>
        {entries
          .filter(({count}) => count > 0)
          .map(({category, count}) => (
            <View
              key={category}
              style={[
                styles.segment,
                {flexGrow: count, backgroundColor: colors[category]},
              ]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {entries.map(({category, count, label}) => (
          <Touchable
            key={category}
            aria-label={`${label}, ${t('vehicles.count', {count})}`}
            onPress={() => onOpen(category)}
            style={styles.legendItem}
          >
            <View style={styles.countRow}>
              <ToneDot color={category} />
              <AppText variant="heading">{formatNumber(count)}</AppText>
            </View>
            <AppText
              variant="caption"
              color="textSecondary"
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: SPACING.sm},
  skeletonCard: {gap: SPACING.md},
  emptyCard: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  emptyMessage: {flex: 1},
  bar: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    gap: 2,
    marginTop: SPACING.md,
    marginBottom: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
  },
  segment: {flexBasis: 4},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  legendItem: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  countRow: {flexDirection: 'row', alignItems: 'center', gap: 6},
  label: {fontSize: 12, lineHeight: 16},
});
