import {useTranslation} from 'react-i18next';
import {Screen, ScreenHeader} from '../../../shared/components';
import type {RootScreenProps} from '../../../shared/navigation.types';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {useVehicle} from '../../vehicles/hooks/useVehicle';
import {VehicleNotFoundScreen} from '../../vehicles/screens/VehicleNotFoundScreen';
import {Timeline} from '../components/Timeline';

export function VehicleHistoryScreen({
  route,
}: RootScreenProps<'VehicleHistory'>) {
  const {t} = useTranslation();
  const vehicle = useVehicle(route.params.vehicleId);
  if (!vehicle) {
    return <VehicleNotFoundScreen />;
  }
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          leading="back"
          title={t('history.title')}
          subtitle={`${vehicle.code} · ${t(`domain.vehicleType.${vehicle.type}`)}`}
        />
      }
      banner={<OfflineBanner />}
    >
      <Timeline vehicle={vehicle} />
    </Screen>
  );
}
