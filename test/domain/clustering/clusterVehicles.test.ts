import fc from 'fast-check';
import {
  createClusterer,
  MARKER_SIZE,
  MAX_MARKER_COUNT,
} from '../../../src/domain/clustering/clusterVehicles';
import {
  projectPosition,
  WORLD_SIZE,
} from '../../../src/domain/clustering/mercator';
import {isInRegion} from '../../../src/domain/mapRegion';
import {STATE_IDS} from '../../../src/domain/vehicleState';
import {buildVehicle, DEPOT_CENTER} from '../../support/builders';

const PROPERTY_OPTIONS = {seed: 7, numRuns: 60};
const FLEET_SPAN_DEGREES = 0.01;

const offsetArbitrary = fc
  .integer({min: -500, max: 500})
  .map(step => (step / 1000) * FLEET_SPAN_DEGREES);
const positionArbitrary = fc
  .tuple(offsetArbitrary, offsetArbitrary)
  .map(([latOffset, lngOffset]) => ({
    lat: DEPOT_CENTER.lat + latOffset,
    lng: DEPOT_CENTER.lng + lngOffset,
  }));
const chunkArbitrary = fc.array(
  fc
    .record({
      position: fc.option(positionArbitrary, {freq: 20}),
      stateId: fc.constantFrom(...STATE_IDS),
    })
    .map(overrides => buildVehicle(overrides)),
  {maxLength: 300, size: 'max'},
);
const viewportArbitrary = fc
  .record({
    center: positionArbitrary,
    zoom: fc.integer({min: 1, max: 40}),
    width: fc.integer({min: 320, max: 1400}),
  })
  .map(({center, zoom, width}) => buildViewport(center, zoom / 1000, width));

function buildViewport(center, spanDegrees, width = 390) {
  return {
    region: {...center, latDelta: spanDegrees * 1.4, lngDelta: spanDegrees},
    width,
  };
}

const listSortedIds = vehicles => vehicles.map(({id}) => id).sort();
const summarizeClusters = clusters =>
  clusters.map(cluster => ({
    ...cluster,
    vehicles: listSortedIds(cluster.vehicles),
  }));

function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), PROPERTY_OPTIONS);
}

describe('clusterVehicles', () => {
  it('never overlaps two markers', () => {
    assertProperty(chunkArbitrary, viewportArbitrary, (chunk, viewport) => {
      const scale =
        viewport.width / ((viewport.region.lngDelta / 360) * WORLD_SIZE);

      const points = createClusterer()([chunk], viewport).map(({position}) =>
        projectPosition(position),
      );

      const gaps = points.flatMap((first, index) =>
        points
          .slice(index + 1)
          .map(({x, y}) =>
            Math.max(Math.abs(x - first.x), Math.abs(y - first.y)),
          ),
      );
      expect(Math.min(...gaps) * scale).toBeGreaterThan(MARKER_SIZE - 1);
    });
  });

  it('puts each vehicle with a position in exactly one marker', () => {
    assertProperty(chunkArbitrary, chunk => {
      const viewport = buildViewport(DEPOT_CENTER, FLEET_SPAN_DEGREES * 1.01);

      const clusters = createClusterer()([chunk], viewport);

      expect(listSortedIds(clusters.flatMap(({vehicles}) => vehicles))).toEqual(
        listSortedIds(chunk.filter(({position}) => position)),
      );
    });
  });

  it('keeps the markers that stay in view during a pan', () => {
    assertProperty(
      chunkArbitrary,
      viewportArbitrary,
      positionArbitrary,
      (chunk, viewport, center) => {
        const clusterVehicles = createClusterer();
        const regions = [viewport.region, {...viewport.region, ...center}];

        const [before, after] = regions.map(region =>
          clusterVehicles([chunk], {...viewport, region}).filter(({position}) =>
            regions.every(other => isInRegion(position, other)),
          ),
        );

        expect(summarizeClusters(after)).toEqual(summarizeClusters(before));
      },
    );
  });

  it('gives the same result after an update as from scratch', () => {
    assertProperty(
      chunkArbitrary,
      chunkArbitrary,
      chunkArbitrary,
      viewportArbitrary,
      (unchangedChunk, changedChunk, addedVehicles, viewport) => {
        const clusterVehicles = createClusterer();
        clusterVehicles([unchangedChunk, changedChunk], viewport);
        const chunks = [
          unchangedChunk,
          [...changedChunk.slice(addedVehicles.length), ...addedVehicles],
        ];

        const clusters = clusterVehicles(chunks, viewport);

        expect(summarizeClusters(clusters)).toEqual(
          summarizeClusters(createClusterer()(chunks, viewport)),
        );
      },
    );
  });

  it(`returns fewer than ${MAX_MARKER_COUNT} markers for 10,000 vehicles`, () => {
    const chunk = Array.from({length: 10_000}, (_value, index) =>
      buildVehicle({
        position: {
          lat: DEPOT_CENTER.lat + ((index % 100) - 50) * 0.0003,
          lng: DEPOT_CENTER.lng + (Math.floor(index / 100) - 50) * 0.0004,
        },
      }),
    );
    const clusterVehicles = createClusterer();

    const markerCounts = fc
      .sample(viewportArbitrary, {...PROPERTY_OPTIONS, numRuns: 20})
      .map(viewport => clusterVehicles([chunk], viewport).length);

    expect(Math.max(...markerCounts)).toBeLessThan(MAX_MARKER_COUNT);
  });

  it('counts the state categories of a cluster', () => {
    const chunk = ['available', 'in_rental', 'damaged'].map(stateId =>
      buildVehicle({stateId}),
    );

    const clusters = createClusterer()([chunk], buildViewport(DEPOT_CENTER, 1));

    expect(clusters).toMatchObject([
      {categoryCounts: {functional: 2, problem: 1, service: 0}},
    ]);
  });
});
