import {useTranslation} from 'react-i18next';
import {getDistanceMeters} from '../../../domain/geo';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useRadarTargets} from './useRadarTargets';

/** Summarizes the radar in a few words. Null until the depot is loaded. */
export function useRadarSummary(): string | null {
  const {t} = useTranslation();
  const {formatDistance} = useFormat();
  const radar = useRadarTargets();

  switch (radar.status) {
    case 'tracking':
      return t('radar.summary.distance', {
        distance: formatDistance(
          getDistanceMeters(radar.fix.position, radar.nearestTarget.position),
        ),
      });
    case 'loading':
    case 'notLoaded':
      return null;
    default:
      return t(`radar.summary.${radar.status}`);
  }
}
