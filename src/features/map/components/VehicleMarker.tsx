import {memo} from 'react';
import {View} from 'react-native';
import {MARKER_SIZE} from '../../../domain/clustering/clusterVehicles';
import {isBatteryLow, type Vehicle} from '../../../domain/vehicle';
import {getStateCategory} from '../../../domain/vehicleState';
import {AppText, Icon} from '../../../shared/components';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {useFormat} from '../../../shared/hooks/useFormat';
import {VEHICLE_TYPE_ICONS} from '../../../shared/icons';
import {createStyles, FONT_FAMILY, RADIUS, useTheme} from '../../../theme';
import {useVehicleLabel} from '../hooks/useVehicleLabel';

const RENTAL_ICONS = {rented: 'person', reserved: 'time'} as const;

interface VehicleMarkerProps {
  vehicle: Vehicle;
  isHighlighted: boolean;
  onPress(vehicleId: string): void;
}

export const VehicleMarker = memo(function VehicleMarkerContent({
  vehicle,
  isHighlighted,
  onPress,
}: VehicleMarkerProps) {
  const {MapMarker} = useDependencies().views;
  const {formatPercent} = useFormat();
  const {colors} = useTheme();
  const styles = useStyles();
  const label = useVehicleLabel(vehicle);
  const {position, batteryPct, rentalStatus} = vehicle;
  const backgroundColor = colors[getStateCategory(vehicle.stateId)];
  if (!position) {
    return null;
  }

  return (
    <MapMarker
      position={position}
      width={MARKER_SIZE}
      height={MARKER_SIZE}
      appearanceKey={`${label}:${isHighlighted}`}
      accessibilityLabel={label}
      zIndex={1}
      onPress={() => onPress(vehicle.id)}
    >
      <View style={styles.marker}>
        <View style={[styles.ring, isHighlighted && styles.highlightedRing]}>
          <View style={[styles.disc, {backgroundColor}]}>
            <Icon name={VEHICLE_TYPE_ICONS[vehicle.type]} color="onPrimary" />
          </View>
        </View>
        <View style={styles.batteryBadge}>
          <AppText
            color={isBatteryLow(batteryPct) ? 'problem' : 'text'}
            allowFontScaling={false}
            style={styles.batteryText}
          >
            {formatPercent(batteryPct)}
          </AppText>
        </View>
        {rentalStatus !== 'available' && (
          <View style={styles.rentalBadge}>
            <Icon name={RENTAL_ICONS[rentalStatus]} size={10} color="surface" />
          </View>
        )}
      </View>
    </MapMarker>
  );
});

const useStyles = createStyles(colors => {
  const circle = {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: colors.surface,
  } as const;
  return {
    marker: {width: MARKER_SIZE, height: MARKER_SIZE, alignItems: 'center'},
    ring: {
      ...circle,
      marginTop: 1,
      borderWidth: 3,
      borderColor: colors.transparent,
    },
    highlightedRing: {borderColor: colors.text},
    disc: {...circle, width: 38, height: 38},
    batteryBadge: {
      ...circle,
      position: 'absolute',
      bottom: 1,
      minWidth: 34,
      paddingHorizontal: 4,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    batteryText: {fontFamily: FONT_FAMILY.bold, fontSize: 11, lineHeight: 15},
    rentalBadge: {
      ...circle,
      position: 'absolute',
      top: 0,
      right: 2,
      width: 20,
      height: 20,
      backgroundColor: colors.text,
    },
  };
});
