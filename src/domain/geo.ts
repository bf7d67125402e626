import {bearing} from '@turf/bearing';
import {distance} from '@turf/distance';

export interface LatLng {
  lat: number;
  lng: number;
}

/** A map viewport: its centre and its full height and width in degrees. */
export interface MapRegion extends LatLng {
  latDelta: number;
  lngDelta: number;
}

export interface GeofencePolygon {
  outline: LatLng[];
  holes: LatLng[][];
}

/** Returns the great-circle distance between `from` and `to`. */
export function getDistanceMeters(from: LatLng, to: LatLng): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], {units: 'meters'});
}

/** Returns the initial bearing, clockwise from true north, in [0, 360). */
export function getBearingDegrees(from: LatLng, to: LatLng): number {
  return (bearing([from.lng, from.lat], [to.lng, to.lat]) + 360) % 360;
}

/**
 * Returns null for missing or out-of-range coordinates and for (0, 0), which
 * trackers report when they have no fix.
 */
export function parsePosition(lat: unknown, lng: unknown): LatLng | null {
  if (typeof lat !== 'number' || typeof lng !== 'number') {
    return null;
  }
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isInRange && (lat !== 0 || lng !== 0) ? {lat, lng} : null;
}
