import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Vehicle} from '../../../domain/vehicle';
import {getStateCategory} from '../../../domain/vehicleState';
import {Card, LinkCard, ListRow} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {VEHICLE_TYPE_ICONS} from '../../../shared/icons';
import {SPACING} from '../../../theme';
import {RingButton} from '../../lock/components/RingButton';
import {VehicleActions} from '../../vehicles/components/VehicleActions';

interface TaskVehicleProps {
  vehicle: Vehicle | undefined;
  /** Shows Navigate, Lock / Unlock and Ring. */
  hasActions: boolean;
}

export function TaskVehicle({vehicle, hasActions}: TaskVehicleProps) {
  const {t} = useTranslation();
  const {formatPercent} = useFormat();
  const navigation = useRootNavigation();

  if (!vehicle) {
    return (
      <Card>
        <ListRow
          icon={{mdi: 'map-marker-question-outline'}}
          tone="other"
          title={t('tasks.detail.vehicleMissing')}
        />
      </Card>
    );
  }
  const {id: vehicleId, batteryPct, rentalStatus} = vehicle;
  const details = [
    t(`domain.vehicleType.${vehicle.type}`),
    batteryPct !== null && formatPercent(batteryPct),
    t(`domain.state.${vehicle.stateId}`),
    rentalStatus !== 'available' && t(`domain.rentalStatus.${rentalStatus}`),
  ];

  return (
    <View style={styles.container}>
      <LinkCard
        icon={VEHICLE_TYPE_ICONS[vehicle.type]}
        tone={getStateCategory(vehicle.stateId)}
        title={vehicle.code}
        subtitle={details.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('VehicleProfile', {vehicleId})}
      />
      {hasActions && (
        <VehicleActions vehicleId={vehicleId}>
          <RingButton vehicleId={vehicleId} isIconOnly />
        </VehicleActions>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.sm},
});
