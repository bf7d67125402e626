import {useState} from 'react';
import {getDistanceMeters, type LatLng} from '../../domain/geo';
import type {LocationUpdate} from '../../services/location/location.types';

const MOVEMENT_THRESHOLD_METERS = 20;

/**
 * Returns the position from which tasks are sorted. It keeps its identity until
 * the user has moved more than `MOVEMENT_THRESHOLD_METERS`, so GPS jitter
 * causes no sorting. Null while there is no fix.
 */
export function useSortOrigin(location: LocationUpdate): LatLng | null {
  const position =
    location.status === 'available' ? location.fix.position : null;
  const [origin, setOrigin] = useState(position);
  const isOriginStale =
    origin && position
      ? getDistanceMeters(origin, position) > MOVEMENT_THRESHOLD_METERS
      : origin !== position;

  if (isOriginStale) {
    setOrigin(position);
    return position;
  }
  return origin;
}
