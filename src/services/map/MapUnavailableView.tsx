import {useImperativeHandle, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../shared/components';
import {createStyles} from '../../theme';
import type {MapViewProps} from './map.types';

/**
 * Replaces Google Maps, which crashes when mounted without an API key. It still
 * reports a region, so that the list of vehicles in view works.
 */
export function MapUnavailableView({
  ref,
  initialRegion,
  onRegionChange,
}: MapViewProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const regionRef = useRef(initialRegion);

  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      regionRef.current = region;
      onRegionChange(region);
    },
  }));

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.container]}
      onLayout={() => onRegionChange(regionRef.current)}
    >
      <EmptyState
        illustration={{icon: 'map-outline'}}
        title={t('device.mapUnavailable.title')}
        message={t('device.mapUnavailable.message')}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  // The padding centres the notice between the map's toolbar and its buttons.
  container: {paddingTop: 64, backgroundColor: colors.background},
}));
