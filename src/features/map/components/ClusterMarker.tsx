import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {
  MARKER_SIZE,
  type Cluster,
} from '../../../domain/clustering/clusterVehicles';
import {STATE_CATEGORIES} from '../../../domain/vehicleState';
import {AppText} from '../../../shared/components';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {useFormat} from '../../../shared/hooks/useFormat';
import {FONT_FAMILY} from '../../../theme';
import {CategoryRing} from './CategoryRing';

const MIN_RING_SIZE = 42;
const RING_SIZE_PER_DIGIT = 7;

interface ClusterMarkerProps {
  cluster: Cluster;
  onPress(clusterId: number): void;
}

function ClusterMarkerContent({cluster, onPress}: ClusterMarkerProps) {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const {MapMarker} = useDependencies().views;
  const {categoryCounts} = cluster;
  const vehicleCount = cluster.vehicles.length;
  const digitCount = String(vehicleCount).length;
  const size = Math.min(
    MIN_RING_SIZE + (digitCount - 1) * RING_SIZE_PER_DIGIT,
    MARKER_SIZE,
  );
  const label = [
    t('vehicles.count', {count: vehicleCount}),
    ...STATE_CATEGORIES.filter(category => categoryCounts[category] > 0).map(
      category =>
        `${t(`domain.stateCategory.${category}`)} ${formatNumber(categoryCounts[category])}`,
    ),
  ].join(', ');

  return (
    <MapMarker
      position={cluster.position}
      width={MARKER_SIZE}
      height={MARKER_SIZE}
      appearanceKey={label}
      accessibilityLabel={label}
      zIndex={1}
      onPress={() => onPress(cluster.id)}
    >
      <View style={styles.marker}>
        <CategoryRing
          categoryCounts={categoryCounts}
          vehicleCount={vehicleCount}
          size={size}
        />
        <AppText
          variant={digitCount > 3 ? 'label' : 'bodyStrong'}
          allowFontScaling={false}
          style={styles.count}
        >
          {formatNumber(vehicleCount)}
        </AppText>
      </View>
    </MapMarker>
  );
}

/** Clusters are rebuilt on each change, so they are compared by what is drawn. */
function arePropsEqual(previous: ClusterMarkerProps, next: ClusterMarkerProps) {
  return (
    previous.onPress === next.onPress &&
    shallowEqual(previous.cluster.position, next.cluster.position) &&
    shallowEqual(previous.cluster.categoryCounts, next.cluster.categoryCounts)
  );
}

export const ClusterMarker = memo(ClusterMarkerContent, arePropsEqual);

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: {position: 'absolute', fontFamily: FONT_FAMILY.bold},
});
