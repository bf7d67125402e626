import {readFileSync} from 'node:fs';
import {VectorTile} from '@mapbox/vector-tile';
import type {Feature, Position} from 'geojson';
import {PbfReader} from 'pbf';
import {getDistanceMeters, type LatLng} from '../../../src/domain/geo';

const TILE_DIRECTORY = 'node_modules/@mapbox/mvt-fixtures/real-world/chicago';
/** The tiles that contain the River North and Hyde Park depots. */
const TILE_NAMES = [
  '13-2101-3043',
  '13-2101-3044',
  '13-2101-3045',
  '13-2102-3044',
  '13-2102-3045',
  '13-2102-3047',
];
const STREET_CLASSES = ['street', 'tertiary', 'secondary', 'primary'];
const STREET_SAMPLE_INTERVAL_METERS = 30;

function readRoadFeatures(tileName: string): Feature[] {
  const bytes = readFileSync(`${TILE_DIRECTORY}/${tileName}.mvt`);
  const {road} = new VectorTile(new PbfReader(bytes)).layers;
  const [zoom = 0, x = 0, y = 0] = tileName.split('-').map(Number);
  return road
    ? Array.from({length: road.length}, (_, index) =>
        road.feature(index).toGeoJSON(x, y, zoom),
      )
    : [];
}

function isSurfaceStreet({properties}: Feature): boolean {
  return (
    STREET_CLASSES.includes(properties?.class) &&
    properties?.structure === 'none'
  );
}

function getLines({geometry}: Feature): Position[][] {
  if (geometry.type === 'LineString') {
    return [geometry.coordinates];
  }
  return geometry.type === 'MultiLineString' ? geometry.coordinates : [];
}

function sampleLine(line: Position[]): LatLng[] {
  const vertices = line.map(([lng = 0, lat = 0]) => ({lat, lng}));
  return vertices.flatMap((start, vertexIndex) => {
    const end = vertices[vertexIndex + 1] ?? start;
    const sampleCount = Math.ceil(
      getDistanceMeters(start, end) / STREET_SAMPLE_INTERVAL_METERS,
    );
    return Array.from({length: sampleCount}, (_, sampleIndex) => {
      const fraction = (sampleIndex + 0.5) / sampleCount;
      return {
        lat: start.lat + (end.lat - start.lat) * fraction,
        lng: start.lng + (end.lng - start.lng) * fraction,
      };
    });
  });
}

/** Samples the streets of the preview's map, without bridges and tunnels. */
export function readStreetPositions(): LatLng[] {
  return TILE_NAMES.flatMap(readRoadFeatures)
    .filter(isSurfaceStreet)
    .flatMap(getLines)
    .flatMap(sampleLine);
}
