import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {useLocation} from '../../../store/location/useLocation';
import {createStyles, RADIUS} from '../../../theme';

/** Larger than a vehicle marker, so that it shows around one at the same position. */
const SIZE = 72;

export const UserLocationMarker = memo(function UserLocationMarkerContent() {
  const {t} = useTranslation();
  const {MapMarker} = useDependencies().views;
  const styles = useStyles();
  const location = useLocation();
  if (location.status !== 'available') {
    return null;
  }

  return (
    <MapMarker
      position={location.fix.position}
      width={SIZE}
      height={SIZE}
      appearanceKey="user"
      accessibilityLabel={t('map.location.marker')}
    >
      <View style={styles.marker}>
        <View style={[StyleSheet.absoluteFill, styles.halo]} />
        <View style={styles.dot} />
      </View>
    </MapMarker>
  );
});

const useStyles = createStyles(colors => ({
  marker: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    borderRadius: RADIUS.round,
    backgroundColor: colors.userLocation,
    opacity: 0.2,
  },
  dot: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: colors.onMedia,
    backgroundColor: colors.userLocation,
  },
}));
