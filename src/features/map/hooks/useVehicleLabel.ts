import {useTranslation} from 'react-i18next';
import type {Vehicle} from '../../../domain/vehicle';
import {useFormat} from '../../../shared/hooks/useFormat';

/** The screen reader's text for a marker or row: "SC-1042, Scooter, Needs swap, battery 12%". */
export function useVehicleLabel(vehicle: Vehicle): string {
  const {t} = useTranslation();
  const {formatPercent} = useFormat();
  return [
    vehicle.code,
    t(`domain.vehicleType.${vehicle.type}`),
    t(`domain.state.${vehicle.stateId}`),
    vehicle.batteryPct === null
      ? t('map.vehicle.batteryUnknown')
      : t('map.vehicle.battery', {percent: formatPercent(vehicle.batteryPct)}),
    vehicle.rentalStatus !== 'available' &&
      t(`domain.rentalStatus.${vehicle.rentalStatus}`),
    !vehicle.position && t('map.vehicle.noPosition'),
  ]
    .filter(Boolean)
    .join(', ');
}
