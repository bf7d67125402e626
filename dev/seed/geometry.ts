import {
  getDistanceMeters,
  type GeofencePolygon,
  type LatLng,
} from '../../src/domain/geo';

const METERS_PER_DEGREE = 111_195;

export function offsetPosition(
  {lat, lng}: LatLng,
  eastMeters: number,
  northMeters: number,
): LatLng {
  const longitudeScale = Math.cos((lat * Math.PI) / 180);
  return {
    lat: lat + northMeters / METERS_PER_DEGREE,
    lng: lng + eastMeters / (METERS_PER_DEGREE * longitudeScale),
  };
}

/** Returns `target` when `positions` is empty. */
export function findNearestPosition(
  positions: LatLng[],
  target: LatLng,
): LatLng {
  let nearest = {position: target, distance: Infinity};
  for (const position of positions) {
    const distance = getDistanceMeters(position, target);
    if (distance < nearest.distance) {
      nearest = {position, distance};
    }
  }
  return nearest.position;
}

/** Counts the edges of `ring` that a ray to the east crosses. */
function isInsideRing({lat, lng}: LatLng, ring: LatLng[]): boolean {
  const crossedEdges = ring.filter((start, index) => {
    const end = ring[index + 1] ?? start;
    const fraction = (lat - start.lat) / (end.lat - start.lat);
    return (
      start.lat > lat !== end.lat > lat &&
      lng < start.lng + fraction * (end.lng - start.lng)
    );
  });
  return crossedEdges.length % 2 === 1;
}

export function isInsideGeofence(
  position: LatLng,
  geofence: GeofencePolygon[],
): boolean {
  return geofence.some(
    ({outline, holes}) =>
      isInsideRing(position, outline) &&
      !holes.some(hole => isInsideRing(position, hole)),
  );
}
