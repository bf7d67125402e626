import type {RootScreenProps} from '../../../shared/navigation.types';
import {useVehicle} from '../../vehicles/hooks/useVehicle';
import {VehicleNotFoundScreen} from '../../vehicles/screens/VehicleNotFoundScreen';
import {ReportForm} from '../components/ReportForm';

export function ReportDamageScreen({
  route: {params},
}: RootScreenProps<'ReportDamage'>) {
  const vehicle = useVehicle(params.vehicleId);
  return vehicle ? (
    <ReportForm
      key={`${vehicle.id} ${params.inspectionItem?.itemId}`}
      vehicle={vehicle}
      params={params}
    />
  ) : (
    <VehicleNotFoundScreen />
  );
}
