import type {LatLng} from '../../domain/geo';
import type {Unsubscribe} from '../service.types';

export interface LocationFix {
  position: LatLng;
  accuracyMeters: number;
}

export type LocationUpdate =
  | {status: 'available'; fix: LocationFix}
  | {status: 'searching' | 'servicesOff' | 'denied'};

export interface LocationProvider {
  /** The native module supports one watcher; the store shares it. */
  watchLocation(listener: (update: LocationUpdate) => void): Unsubscribe;
}
