import {useTranslation} from 'react-i18next';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {useToast} from '../../../shared/toast/useToast';
import {useVehicle} from './useVehicle';

export function useDirections(vehicleId: string) {
  const {t} = useTranslation();
  const {directions} = useDependencies();
  const {showToast} = useToast();
  const vehicle = useVehicle(vehicleId);

  async function openDirections() {
    const result =
      vehicle?.position &&
      (await directions.openDirections(vehicle.position, vehicle.code));
    if (result === 'unavailable') {
      showToast({kind: 'error', message: t('vehicles.mapsUnavailable')});
    }
  }

  return {hasPosition: Boolean(vehicle?.position), openDirections};
}
