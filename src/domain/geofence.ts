import {isRecord, readList} from './documents/fields';
import {parsePosition, type GeofencePolygon, type LatLng} from './geo';

const MIN_RING_LENGTH = 3;

function readRing(coordinates: unknown): LatLng[] {
  return readList(coordinates, point =>
    Array.isArray(point) ? parsePosition(point[1], point[0]) : null,
  );
}

function readPolygon(rings: unknown): GeofencePolygon | null {
  const [outline = [], ...holes] = readList(rings, readRing);
  if (outline.length < MIN_RING_LENGTH) {
    return null;
  }
  return {outline, holes: holes.filter(hole => hole.length >= MIN_RING_LENGTH)};
}

function readPolygons(geoJson: unknown): GeofencePolygon[] {
  if (!isRecord(geoJson)) {
    return [];
  }
  switch (geoJson.type) {
    case 'Polygon':
      return readList([geoJson.coordinates], readPolygon);
    case 'MultiPolygon':
      return readList(geoJson.coordinates, readPolygon);
    case 'Feature':
      return readPolygons(geoJson.geometry);
    case 'FeatureCollection':
      return readList(geoJson.features, readPolygons).flat();
    default:
      return [];
  }
}

/**
 * Returns the polygons of `geoJsonText`. Invalid text yields no polygons, so
 * that the depot stays usable without its outline.
 */
export function parseGeofence(geoJsonText: string): GeofencePolygon[] {
  try {
    return readPolygons(JSON.parse(geoJsonText));
  } catch {
    return [];
  }
}
