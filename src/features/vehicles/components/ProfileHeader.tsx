import {useTranslation} from 'react-i18next';
import type {Vehicle} from '../../../domain/vehicle';
import {IconButton, ScreenHeader} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {CurrentState} from './CurrentState';
import {SyncIndicator} from './SyncIndicator';
import {VehicleActions} from './VehicleActions';

interface ProfileHeaderProps {
  vehicle: Vehicle;
}

export function ProfileHeader({vehicle}: ProfileHeaderProps) {
  const {t} = useTranslation();
  const {formatPercent} = useFormat();
  const navigation = useRootNavigation();
  const details = [t(`domain.vehicleType.${vehicle.type}`)];
  if (vehicle.batteryPct !== null) {
    details.push(formatPercent(vehicle.batteryPct));
  }
  if (vehicle.rentalStatus !== 'available') {
    details.push(t(`domain.rentalStatus.${vehicle.rentalStatus}`));
  }

  return (
    <ScreenHeader
      leading="back"
      title={vehicle.code}
      subtitle={details.join(' · ')}
      actions={
        <CurrentState stateId={vehicle.stateId}>
          <SyncIndicator vehicleId={vehicle.id} />
        </CurrentState>
      }
    >
      <VehicleActions vehicleId={vehicle.id}>
        <IconButton
          icon={{mdi: 'history'}}
          accessibilityLabel={t('history.title')}
          onPress={() =>
            navigation.navigate('VehicleHistory', {vehicleId: vehicle.id})
          }
        />
      </VehicleActions>
    </ScreenHeader>
  );
}
