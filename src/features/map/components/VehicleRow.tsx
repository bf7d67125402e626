import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isBatteryLow, type Vehicle} from '../../../domain/vehicle';
import {getStateCategory} from '../../../domain/vehicleState';
import {
  AppText,
  Card,
  Icon,
  IconTile,
  ListRow,
  Pill,
  Touchable,
} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';
import {VEHICLE_TYPE_ICONS} from '../../../shared/icons';
import {selectVehicle} from '../../../store/fleet/fleet.selectors';
import {useFocusedSelector} from '../../../store/useFocusedSelector';
import {createStyles, SPACING} from '../../../theme';
import {getBatteryIcon} from '../../vehicles/batteryIcon';
import {useVehicleLabel} from '../hooks/useVehicleLabel';

interface VehicleRowProps {
  vehicleId: string;
  onPress(vehicleId: string): void;
  /** Makes the row a checkbox. */
  selection?: 'selected' | 'unselected';
}

interface VehicleCardProps extends Omit<VehicleRowProps, 'vehicleId'> {
  vehicle: Vehicle;
}

function VehicleCard({vehicle, onPress, selection}: VehicleCardProps) {
  const {t} = useTranslation();
  const {formatPercent} = useFormat();
  const styles = useStyles();
  const label = useVehicleLabel(vehicle);
  const category = getStateCategory(vehicle.stateId);
  const isSelected = selection === 'selected';
  const {batteryPct} = vehicle;
  const batteryColor = isBatteryLow(batteryPct) ? 'problem' : 'textSecondary';
  const details = [
    t(`domain.vehicleType.${vehicle.type}`),
    vehicle.rentalStatus !== 'available' &&
      t(`domain.rentalStatus.${vehicle.rentalStatus}`),
    !vehicle.position && t('map.vehicle.noPosition'),
  ];

  return (
    <Touchable
      role={selection ? 'checkbox' : 'button'}
      aria-checked={selection && isSelected}
      aria-label={label}
      onPress={() => onPress(vehicle.id)}
    >
      <Card style={[styles.card, isSelected && styles.selected]}>
        {selection && (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'primary' : 'textSecondary'}
          />
        )}
        <IconTile icon={VEHICLE_TYPE_ICONS[vehicle.type]} tone={category} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <AppText variant="heading" numberOfLines={1} style={styles.code}>
              {vehicle.code}
            </AppText>
            <Pill
              label={t(`domain.state.${vehicle.stateId}`)}
              tone={category}
            />
          </View>
          <View style={styles.line}>
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.details}
            >
              {details.filter(Boolean).join(' · ')}
            </AppText>
            {batteryPct !== null && (
              <>
                <Icon
                  name={getBatteryIcon(batteryPct)}
                  size={16}
                  color={batteryColor}
                />
                <AppText variant="captionStrong" color={batteryColor}>
                  {formatPercent(batteryPct)}
                </AppText>
              </>
            )}
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

/** Renders again only when its own vehicle changes, given a stable `onPress`. */
export const VehicleRow = memo(function VehicleRowContent({
  vehicleId,
  ...cardProps
}: VehicleRowProps) {
  const {t} = useTranslation();
  const vehicle = useFocusedSelector(state => selectVehicle(state, vehicleId));
  return vehicle ? (
    <VehicleCard vehicle={vehicle} {...cardProps} />
  ) : (
    <Card>
      <ListRow icon="help" tone="other" title={t('map.vehicle.removed')} />
    </Card>
  );
});

const useStyles = createStyles(colors => ({
  card: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  selected: {borderColor: colors.primary},
  lines: {flex: 1, gap: 2},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  code: {flexShrink: 0, maxWidth: '65%'},
  details: {flex: 1},
}));
