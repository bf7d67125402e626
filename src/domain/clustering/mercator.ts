import type {LatLng} from '../geo';

/** A Web Mercator position. `x` grows eastward and `y` southward. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** One unit is at most 4 cm. Whole units keep sums of coordinates exact. */
export const WORLD_SIZE = 2 ** 30;

const MAX_LATITUDE = 85;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectPosition({lat, lng}: LatLng): WorldPoint {
  const latitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  const northing = Math.atanh(Math.sin(latitude * RADIANS_PER_DEGREE));
  return {
    x: Math.round((0.5 + lng / 360) * WORLD_SIZE),
    y: Math.round((0.5 - northing / (2 * Math.PI)) * WORLD_SIZE),
  };
}

export function unprojectPoint({x, y}: WorldPoint): LatLng {
  const northing = (0.5 - y / WORLD_SIZE) * 2 * Math.PI;
  return {
    lat: Math.asin(Math.tanh(northing)) / RADIANS_PER_DEGREE,
    lng: (x / WORLD_SIZE - 0.5) * 360,
  };
}
