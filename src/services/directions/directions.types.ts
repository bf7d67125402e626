import type {LatLng} from '../../domain/geo';

export interface Directions {
  /** Opens the device's maps app at `destination`. */
  openDirections(
    destination: LatLng,
    label: string,
  ): Promise<'opened' | 'unavailable'>;
}
