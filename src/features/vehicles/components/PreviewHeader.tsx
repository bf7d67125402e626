import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Vehicle} from '../../../domain/vehicle';
import {getStateCategory} from '../../../domain/vehicleState';
import {AppText, IconTile, TitleBlock} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';
import {VEHICLE_TYPE_ICONS} from '../../../shared/icons';
import {SPACING} from '../../../theme';
import {CurrentState} from './CurrentState';
import {SyncIndicator} from './SyncIndicator';

interface PreviewHeaderProps {
  vehicle: Vehicle;
  nowMs: number;
}

export function PreviewHeader({vehicle, nowMs}: PreviewHeaderProps) {
  const {t} = useTranslation();
  const {formatAge} = useFormat();
  const details = [t(`domain.vehicleType.${vehicle.type}`)];
  if (vehicle.lastSeenAt !== null) {
    details.push(
      t('vehicles.seen', {age: formatAge(vehicle.lastSeenAt, nowMs)}),
    );
  }

  return (
    <View style={styles.header}>
      <IconTile
        icon={VEHICLE_TYPE_ICONS[vehicle.type]}
        tone={getStateCategory(vehicle.stateId)}
      />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <TitleBlock isLarge title={vehicle.code} />
          <CurrentState stateId={vehicle.stateId} />
        </View>
        <View style={styles.detailsRow}>
          <AppText variant="caption" color="textSecondary">
            {details.join(' · ')}
          </AppText>
          <SyncIndicator vehicleId={vehicle.id} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  text: {flex: 1},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  detailsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
