import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  isBatteryLow,
  type ChargeStatus,
  type Vehicle,
} from '../../../domain/vehicle';
import {AppText, Icon, type IconName} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';
import {createStyles, RADIUS, SPACING, type ColorName} from '../../../theme';
import {getBatteryIcon} from '../batteryIcon';

const CHARGE_STATUS_ICONS: Record<ChargeStatus, IconName> = {
  charging: 'flash',
  not_charging: 'flash-off-outline',
  unknown: 'help-circle-outline',
};

interface TelemetryTilesProps {
  vehicle: Vehicle;
}

interface TileProps {
  label: string;
  value: string;
  icon: IconName;
  color: ColorName;
}

function Tile({label, value, icon, color}: TileProps) {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.tile}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.value}>
        <Icon name={icon} size={16} color={color} />
        <AppText variant="captionStrong" color={color}>
          {value}
        </AppText>
      </View>
    </View>
  );
}

export function TelemetryTiles({vehicle}: TelemetryTilesProps) {
  const {t} = useTranslation();
  const {formatPercent} = useFormat();
  const styles = useStyles();
  const {batteryPct, chargeStatus, rentalStatus} = vehicle;

  return (
    <View style={styles.row}>
      <Tile
        label={t('vehicles.battery')}
        value={
          batteryPct === null
            ? t('vehicles.noBatteryReading')
            : formatPercent(batteryPct)
        }
        icon={getBatteryIcon(batteryPct)}
        color={isBatteryLow(batteryPct) ? 'problem' : 'text'}
      />
      <Tile
        label={t('vehicles.charge')}
        value={t(`domain.chargeStatus.${chargeStatus}`)}
        icon={CHARGE_STATUS_ICONS[chargeStatus]}
        color={chargeStatus === 'charging' ? 'primary' : 'text'}
      />
      <Tile
        label={t('vehicles.rental')}
        value={t(`domain.rentalStatus.${rentalStatus}`)}
        icon={rentalStatus === 'available' ? 'person-outline' : 'person'}
        color={rentalStatus === 'available' ? 'text' : 'location'}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  tile: {
    flexGrow: 1,
    gap: 2,
    padding: SPACING.sm,
    borderRadius: RADIUS.option,
    backgroundColor: colors.surfaceMuted,
  },
  value: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
}));
