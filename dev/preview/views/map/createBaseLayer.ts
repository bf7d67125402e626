import L from 'leaflet';
import {
  CenteredTextSymbolizer,
  exp,
  leafletLayer,
  LineLabelSymbolizer,
  LineSymbolizer,
  PolygonSymbolizer,
  type Feature,
  type LabelRule,
  type PaintRule,
  type SourceOptions,
} from 'protomaps-leaflet';
import {FONT_FAMILY, type Colors} from '../../../../src/theme';
import {MAP_TILES_PATH} from '../../previewConfig';

const TILE_ZOOM = 13;
const TILE_SOURCE: SourceOptions = {
  url: `${MAP_TILES_PATH}/{z}-{x}-{y}.mvt`,
  levelDiff: 0,
  maxDataZoom: TILE_ZOOM,
};
const TILE_BOUNDS = L.latLngBounds([41.772, -87.802], [41.967, -87.584]);
const LAKE_BOUNDS = L.latLngBounds([41.7713, -87.5835], [41.9677, -87.2]);
const PLACE_FONT = `8px ${FONT_FAMILY.semibold}`;
const STREET_FONT = `10px ${FONT_FAMILY.semibold}`;
const LABEL_ALPHA_HEX = 'A0';

const PARK_CLASSES = ['park', 'grass', 'pitch', 'cemetery', 'wood'];
const MAJOR_ROAD_CLASSES = ['motorway', 'trunk', 'primary'];
const MEDIUM_ROAD_CLASSES = ['secondary', 'tertiary'];
const MINOR_ROAD_CLASSES = [
  'street',
  'street_limited',
  'motorway_link',
  'link',
];

/** The typings of protomaps-leaflet omit the layer's base class. */
type StreetLayer = ReturnType<typeof leafletLayer> & L.Layer;

function matchClasses(classNames: string[]) {
  return (_zoom: number, feature: Feature) =>
    classNames.includes(String(feature.props.class));
}

function createPaintRules(colors: Colors): PaintRule[] {
  const createRoadRule = (classNames: string[], widthPx: number) => ({
    dataLayer: 'road',
    filter: matchClasses(classNames),
    symbolizer: new LineSymbolizer({
      color: colors.mapRoad,
      lineCap: 'round',
      lineJoin: 'round',
      width: exp(1.5, [
        [TILE_ZOOM, widthPx],
        [20, widthPx * 40],
      ]),
    }),
  });
  return [
    {
      dataLayer: 'landuse',
      filter: matchClasses(PARK_CLASSES),
      symbolizer: new PolygonSymbolizer({fill: colors.mapPark}),
    },
    {
      dataLayer: 'water',
      symbolizer: new PolygonSymbolizer({fill: colors.mapWater}),
    },
    createRoadRule(MINOR_ROAD_CLASSES, 1),
    createRoadRule(MEDIUM_ROAD_CLASSES, 1.7),
    createRoadRule(MAJOR_ROAD_CLASSES, 2.4),
  ];
}

function createLabelRules(colors: Colors): LabelRule[] {
  const textStyle = {
    font: STREET_FONT,
    fill: colors.textSecondary + LABEL_ALPHA_HEX,
    stroke: colors.mapLand,
    width: 1.5,
  };
  const createStreetRule = (classNames: string[], minzoom: number) => ({
    dataLayer: 'road_label',
    minzoom,
    filter: matchClasses(classNames),
    symbolizer: new LineLabelSymbolizer(textStyle),
  });
  return [
    {
      dataLayer: 'place_label',
      maxzoom: 14,
      filter: (_zoom, feature) => feature.props.type === 'neighbourhood',
      symbolizer: new CenteredTextSymbolizer({
        ...textStyle,
        font: PLACE_FONT,
        lineHeight: 1.2,
        textTransform: 'uppercase',
      }),
    },
    createStreetRule([...MAJOR_ROAD_CLASSES, ...MEDIUM_ROAD_CLASSES], 15),
    createStreetRule(MINOR_ROAD_CLASSES, 17),
  ];
}

/** Streets where there are tiles, over a plain grid that shows movement elsewhere. */
export function createBaseLayer(colors: Colors): L.Layer {
  const grid = L.gridLayer({className: 'map-grid', zIndex: 1});
  const streets = leafletLayer({
    ...TILE_SOURCE,
    className: 'map-streets',
    zIndex: 2,
    bounds: TILE_BOUNDS,
    minNativeZoom: TILE_ZOOM,
    minZoom: 10,
    // Tiles are enlarged at a fractional zoom.
    devicePixelRatio: 2,
    updateWhenZooming: false,
    backgroundColor: colors.mapLand,
    paintRules: createPaintRules(colors),
    labelRules: createLabelRules(colors),
  }) as StreetLayer;
  // Continues Lake Michigan east of the last tile.
  const lake = L.rectangle(LAKE_BOUNDS, {
    pane: 'tilePane',
    stroke: false,
    fillColor: colors.mapWater,
    fillOpacity: 1,
    interactive: false,
  });
  return L.layerGroup([grid, streets, lake]);
}
