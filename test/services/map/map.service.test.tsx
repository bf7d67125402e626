import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {MapMarker, MapView} from '../../../src/services/map/map.service';
import {DARK_COLORS, ThemeContext, THEMES} from '../../../src/theme';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMapView',
  Marker: 'Marker',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
}));

const REGION = {lat: 41, lng: -87, latDelta: 2, lngDelta: 4};
const NATIVE_REGION = {
  latitude: 41,
  longitude: -87,
  latitudeDelta: 2,
  longitudeDelta: 4,
};

function renderMap({geofence = [], theme = THEMES.light} = {}) {
  const nativeMap = {
    animateToRegion: jest.fn(),
    getMapBoundaries: async () => ({
      northEast: {latitude: 43, longitude: -85},
      southWest: {latitude: 39, longitude: -89},
    }),
  };
  const props = {ref: createRef(), onRegionChange: jest.fn(), geofence};
  render(
    <ThemeContext value={theme}>
      <MapView {...props} initialRegion={REGION} />
    </ThemeContext>,
    {createNodeMock: () => nativeMap},
  );
  return {...props, nativeMap};
}

function emitMapReady() {
  return act(async () => fireEvent(screen.root, 'mapReady'));
}

function buildTriangle(size) {
  return [
    {lat: -size, lng: -size},
    {lat: -size, lng: size},
    {lat: size, lng: 0},
  ];
}

function buildMarker({theme = THEMES.light, ...overrides} = {}) {
  return (
    <ThemeContext value={theme}>
      <MapMarker
        position={REGION}
        width={48}
        height={48}
        appearanceKey="functional"
        accessibilityLabel="Scooter SC-1"
        {...overrides}
      />
    </ThemeContext>
  );
}

describe('MapView', () => {
  it('reports the visible region once the map is ready', async () => {
    const {onRegionChange} = renderMap();

    await emitMapReady();

    expect(onRegionChange).toHaveBeenCalledWith({...REGION, latDelta: 4});
  });

  it.each([4, -356])('reports a longitudeDelta of %i as 4', longitudeDelta => {
    const {onRegionChange} = renderMap();

    fireEvent(screen.root, 'regionChangeComplete', {
      ...NATIVE_REGION,
      longitudeDelta,
    });

    expect(onRegionChange).toHaveBeenCalledWith(REGION);
  });

  it('defers a movement until the map is first ready', async () => {
    const {ref, nativeMap} = renderMap();
    ref.current.animateToRegion(REGION);
    expect(nativeMap.animateToRegion).not.toHaveBeenCalled();

    await emitMapReady();
    await emitMapReady();

    expect(nativeMap.animateToRegion.mock.calls).toEqual([
      [NATIVE_REGION, 300],
    ]);
  });

  it('styles the map with the colours of the dark theme', () => {
    renderMap({theme: THEMES.dark});

    expect(screen.root.props.userInterfaceStyle).toBe('dark');
    expect(screen.root.props.customMapStyle).toContainEqual({
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{color: DARK_COLORS.mapWater}],
    });
  });

  it('draws a geofence and its hole as closed rings', () => {
    renderMap({
      geofence: [{outline: buildTriangle(4), holes: [buildTriangle(1)]}],
    });

    const rings = screen.root.findAllByType('Polyline');
    expect(screen.root.findByType('Polygon').props.holes).toHaveLength(1);
    expect(rings.map(ring => ring.props.coordinates.at(-1))).toEqual([
      {latitude: -4, longitude: -4},
      {latitude: -1, longitude: -1},
    ]);
  });
});

describe('MapMarker', () => {
  it.each(['press', 'accessibilityTap'])('calls onPress on %s', eventName => {
    const onPress = jest.fn();
    render(buildMarker({onPress}));

    fireEvent(screen.getByRole('button', {name: 'Scooter SC-1'}), eventName);

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['appearanceKey', {appearanceKey: 'service'}],
    ['the theme', {theme: THEMES.dark}],
  ])('remounts the native marker when %s changes', (_name, overrides) => {
    render(buildMarker());
    const initialMarker = screen.root;

    screen.rerender(buildMarker(overrides));

    expect(screen.root === initialMarker).toBe(false);
  });

  it('keeps the native marker when only its position changes', () => {
    render(buildMarker());
    const initialMarker = screen.root;

    screen.rerender(buildMarker({position: {lat: 1, lng: 2}}));

    expect(screen.root === initialMarker).toBe(true);
  });
});
