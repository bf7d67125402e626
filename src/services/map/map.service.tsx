import {useImperativeHandle, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import NativeMapView, {Marker} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';
import type {MapRegion} from '../../domain/geo';
import {useTheme} from '../../theme';
import {GeofenceOverlay} from './GeofenceOverlay';
import type {MapMarkerProps, MapViewProps} from './map.types';
import {
  buildNativeCoordinate,
  buildNativeRegion,
  parseNativeBounds,
  parseNativeRegion,
} from './mapCoordinates';
import {buildMapStyle} from './mapStyle';

const ANIMATION_DURATION_MS = 300;
/** Apple Maps ignores the anchor and always centres a marker. */
const CENTER_ANCHOR = {x: 0.5, y: 0.5};

export function MapView({
  ref,
  initialRegion,
  geofence,
  onRegionChange,
  children,
}: MapViewProps) {
  const {colors, colorScheme} = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<NativeMapView>(null);
  const isReadyRef = useRef(false);
  const pendingRegionRef = useRef<MapRegion | null>(null);

  useImperativeHandle(ref, () => ({animateToRegion}));

  function animateToRegion(region: MapRegion) {
    // The native map ignores camera commands until it is ready.
    if (!isReadyRef.current) {
      pendingRegionRef.current = region;
      return;
    }
    mapRef.current?.animateToRegion(
      buildNativeRegion(region),
      isMotionReduced ? 0 : ANIMATION_DURATION_MS,
    );
  }

  async function handleMapReady() {
    // Android repeats this event whenever it reattaches the map.
    if (isReadyRef.current || !mapRef.current) {
      return;
    }
    isReadyRef.current = true;
    if (pendingRegionRef.current) {
      animateToRegion(pendingRegionRef.current);
    }
    // Apple Maps emits no region event for changes before its first render.
    onRegionChange(parseNativeBounds(await mapRef.current.getMapBoundaries()));
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={buildNativeRegion(initialRegion)}
      customMapStyle={buildMapStyle(colors)}
      userInterfaceStyle={colorScheme}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsIndoors={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={region =>
        onRegionChange(parseNativeRegion(region))
      }
    >
      {geofence.map((polygon, polygonIndex) => (
        <GeofenceOverlay key={polygonIndex} polygon={polygon} />
      ))}
      {children}
    </NativeMapView>
  );
}

export function MapMarker({
  position,
  width,
  height,
  appearanceKey,
  accessibilityLabel,
  zIndex,
  onPress,
  children,
}: MapMarkerProps) {
  const {colorScheme} = useTheme();

  // Android redraws a marker's bitmap on mount, but not on a colour change.
  return (
    <Marker
      key={`${colorScheme}:${appearanceKey}`}
      coordinate={buildNativeCoordinate(position)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      onPress={() => onPress?.()}
    >
      <View
        accessible
        accessibilityLabel={accessibilityLabel}
        accessibilityRole={onPress ? 'button' : 'image'}
        onAccessibilityTap={() => onPress?.()}
        collapsable={false}
        style={{width, height}}
      >
        {children}
      </View>
    </Marker>
  );
}
