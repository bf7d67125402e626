import {useTranslation} from 'react-i18next';
import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';
import {AppText, Button, Card, EmptyState} from '../../../shared/components';
import type {MapStatus} from '../../../store/map/map.selectors';
import {RADIUS, SPACING, useTheme} from '../../../theme';
import {useMapFilter} from '../hooks/useMapFilter';

const ILLUSTRATIONS = {
  notLoaded: {icon: 'cloud-offline-outline'},
  empty: {vehicleType: 'scooter'},
  noMatch: {icon: 'funnel-outline'},
  noPositions: {icon: 'location-outline'},
} as const;

interface MapStatusCardProps {
  status: Exclude<MapStatus, 'ready'>;
}

/** Explains why the map has no markers. */
export function MapStatusCard({status}: MapStatusCardProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {resetFilter} = useMapFilter();

  if (status === 'loading') {
    return (
      <View accessible role="progressbar" aria-label={t('map.status.loading')}>
        <Card style={styles.loadingCard}>
          <ActivityIndicator color={colors.primary} />
          <AppText variant="bodyStrong">{t('map.status.loading')}</AppText>
        </Card>
      </View>
    );
  }
  return (
    <Card style={styles.card}>
      <ScrollView alwaysBounceVertical={false}>
        <EmptyState
          illustration={ILLUSTRATIONS[status]}
          title={t(`map.status.${status}.title`)}
          message={t(`map.status.${status}.message`)}
        >
          {status === 'noMatch' && (
            <Button
              label={t('map.status.resetFilters')}
              onPress={resetFilter}
            />
          )}
        </EmptyState>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexShrink: 1, padding: SPACING.xs, borderRadius: RADIUS.sheet},
  loadingCard: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.round,
  },
});
