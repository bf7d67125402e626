import {
  getDistanceMeters,
  type GeofencePolygon,
  type LatLng,
  type MapRegion,
} from './geo';

/** Leaves room for the controls that cover the edges of the map. */
const LAT_PADDING_FACTOR = 1.6;
const LNG_PADDING_FACTOR = 1.4;
const TOOLBAR_OFFSET_RATIO = 0.12;
const SHEET_OFFSET_RATIO = 0.24;
const STREET_SPAN_DEGREES = 0.003;
const WALKING_SPAN_DEGREES = 0.006;
/** A vehicle farther than this many median distances from the centre is an outlier. */
const OUTLIER_DISTANCE_FACTOR = 6;
const MIN_OUTLIER_DISTANCE_DEGREES = 0.05;
/** Below this extent, GPS error exceeds the distance between the vehicles. */
const MAX_STACK_DIAGONAL_METERS = 60;

function getBoundingRegion(positions: LatLng[]): MapRegion {
  let [south, west, north, east] = [90, 180, -90, -180];
  for (const {lat, lng} of positions) {
    south = Math.min(south, lat);
    west = Math.min(west, lng);
    north = Math.max(north, lat);
    east = Math.max(east, lng);
  }
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latDelta: north - south,
    lngDelta: east - west,
  };
}

function getFittedRegion(
  positions: LatLng[],
  minSpanDegrees: number,
): MapRegion {
  const region = getBoundingRegion(positions);
  return {
    lat: region.lat + region.latDelta * TOOLBAR_OFFSET_RATIO,
    lng: region.lng,
    latDelta: Math.max(region.latDelta * LAT_PADDING_FACTOR, minSpanDegrees),
    lngDelta: Math.max(region.lngDelta * LNG_PADDING_FACTOR, minSpanDegrees),
  };
}

function getMedian(values: number[]): number {
  const sortedValues = new Float64Array(values).sort();
  return sortedValues[Math.floor((values.length - 1) / 2)] ?? 0;
}

function listDistancesDegrees(positions: LatLng[], center: LatLng): number[] {
  return positions.map(({lat, lng}) =>
    Math.hypot(lat - center.lat, lng - center.lng),
  );
}

function excludeOutliers(positions: LatLng[]): LatLng[] {
  const median = {
    lat: getMedian(positions.map(({lat}) => lat)),
    lng: getMedian(positions.map(({lng}) => lng)),
  };
  // The two medians of a very small fleet can meet far from any vehicle.
  const center = positions.length > 2 ? median : (positions[0] ?? median);
  const distances = listDistancesDegrees(positions, center);
  const maxDistance = Math.max(
    getMedian(distances) * OUTLIER_DISTANCE_FACTOR,
    MIN_OUTLIER_DISTANCE_DEGREES,
  );
  return positions.filter(
    (_position, index) => (distances[index] ?? 0) <= maxDistance,
  );
}

export function listPositions(
  vehicles: readonly {position: LatLng | null}[],
): LatLng[] {
  return vehicles
    .map(({position}) => position)
    .filter(position => position !== null);
}

export function getGeofenceRegion(
  geofence: GeofencePolygon[],
): MapRegion | null {
  const vertices = geofence.flatMap(({outline}) => outline);
  return vertices.length > 0
    ? getFittedRegion(vertices, WALKING_SPAN_DEGREES)
    : null;
}

/** Returns the region that shows `positions`, except the outliers. */
export function getFleetRegion(positions: LatLng[]): MapRegion | null {
  return positions.length > 0
    ? getFittedRegion(excludeOutliers(positions), WALKING_SPAN_DEGREES)
    : null;
}

/** Returns the blocks within a short walk of `position`. */
export function getWalkingRegion(position: LatLng): MapRegion {
  return getFittedRegion([position], WALKING_SPAN_DEGREES);
}

/** Returns a street view with `position` in its upper part, above a sheet. */
export function getStreetRegion({lat, lng}: LatLng): MapRegion {
  return {
    lat: lat - STREET_SPAN_DEGREES * SHEET_OFFSET_RATIO,
    lng,
    latDelta: STREET_SPAN_DEGREES,
    lngDelta: STREET_SPAN_DEGREES / 2,
  };
}

/**
 * Returns a region of at most half the size of `currentRegion` that spreads
 * `positions` out, or null when they are too close for zooming to help.
 */
export function getExpansionRegion(
  positions: LatLng[],
  currentRegion: MapRegion,
): MapRegion | null {
  const {lat, lng, latDelta, lngDelta} = getBoundingRegion(positions);
  const corner = {lat: lat + latDelta / 2, lng: lng + lngDelta / 2};
  if (2 * getDistanceMeters({lat, lng}, corner) <= MAX_STACK_DIAGONAL_METERS) {
    return null;
  }
  const region = getFittedRegion(positions, STREET_SPAN_DEGREES / 4);
  return {
    ...region,
    latDelta: Math.min(region.latDelta, currentRegion.latDelta / 2),
    lngDelta: Math.min(region.lngDelta, currentRegion.lngDelta / 2),
  };
}

export function isInRegion({lat, lng}: LatLng, region: MapRegion): boolean {
  return (
    Math.abs(lat - region.lat) <= region.latDelta / 2 &&
    Math.abs(lng - region.lng) <= region.lngDelta / 2
  );
}
