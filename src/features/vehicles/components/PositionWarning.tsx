import {useTranslation} from 'react-i18next';
import {MINUTE_MS} from '../../../domain/time';
import type {Vehicle} from '../../../domain/vehicle';
import {Callout} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';

const STALE_POSITION_AGE_MS = 60 * MINUTE_MS;

interface PositionWarningProps {
  vehicle: Vehicle;
  nowMs: number;
}

/** Renders nothing while the position of `vehicle` is recent. */
export function PositionWarning({vehicle, nowMs}: PositionWarningProps) {
  const {t} = useTranslation();
  const {formatDuration} = useFormat();

  if (!vehicle.position) {
    return (
      <Callout
        icon={{mdi: 'map-marker-off-outline'}}
        message={t('vehicles.noPosition')}
      />
    );
  }
  if (vehicle.lastSeenAt === null) {
    return (
      <Callout icon="time-outline" message={t('vehicles.undatedPosition')} />
    );
  }
  const ageMs = nowMs - vehicle.lastSeenAt;
  return ageMs < STALE_POSITION_AGE_MS ? null : (
    <Callout
      icon="time-outline"
      message={t('vehicles.stalePosition', {duration: formatDuration(ageMs)})}
    />
  );
}
