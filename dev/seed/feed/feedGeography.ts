import type {MultiPolygon} from 'geojson';
import {getDistanceMeters, type LatLng} from '../../../src/domain/geo';
import {offsetPosition} from '../geometry';

const MAX_DEPOT_RADIUS_METERS = 60_000;
const GEOFENCE_MARGIN_METERS = 300;

/** Returns a position in the most populated cell of a 0.01° grid. */
export function findDensestPosition(positions: LatLng[]): LatLng | undefined {
  const cells = new Map<string, LatLng[]>();
  for (const position of positions) {
    const cellKey = `${position.lat.toFixed(2)},${position.lng.toFixed(2)}`;
    const cell = cells.get(cellKey) ?? [];
    cell.push(position);
    cells.set(cellKey, cell);
  }
  return [...cells.values()].sort(
    (first, second) => second.length - first.length,
  )[0]?.[0];
}

function isLeftTurn(first: LatLng, second: LatLng, third: LatLng): boolean {
  return (
    (second.lng - first.lng) * (third.lat - first.lat) >
    (second.lat - first.lat) * (third.lng - first.lng)
  );
}

/** One pass of the monotone chain algorithm for the convex hull. */
function buildHalfHull(sortedPositions: LatLng[]): LatLng[] {
  const hull: LatLng[] = [];
  for (const position of sortedPositions) {
    let [first, second] = hull.slice(-2);
    while (first && second && !isLeftTurn(first, second, position)) {
      hull.pop();
      [first, second] = hull.slice(-2);
    }
    hull.push(position);
  }
  return hull;
}

/** Returns the padded convex hull of the `positions` in range of `center`. */
export function buildGeofence(
  positions: LatLng[],
  center: LatLng,
): MultiPolygon {
  const margins = [-GEOFENCE_MARGIN_METERS, GEOFENCE_MARGIN_METERS];
  const corners = positions
    .filter(
      position => getDistanceMeters(position, center) < MAX_DEPOT_RADIUS_METERS,
    )
    .flatMap(position =>
      margins.flatMap(east =>
        margins.map(north => offsetPosition(position, east, north)),
      ),
    )
    .sort((first, second) => first.lng - second.lng || first.lat - second.lat);
  const ring = [
    ...buildHalfHull(corners),
    ...buildHalfHull(corners.toReversed()).slice(1),
  ].map(({lat, lng}) => [lng, lat]);
  return {type: 'MultiPolygon', coordinates: ring.length > 0 ? [[ring]] : []};
}
