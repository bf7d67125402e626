import type {ReactNode, Ref} from 'react';
import type {GeofencePolygon, LatLng, MapRegion} from '../../domain/geo';

export interface MapViewHandle {
  animateToRegion(region: MapRegion): void;
}

/** A north-up map that fills its parent and follows the app theme. */
export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  geofence: GeofencePolygon[];
  /** Called with the visible region after layout and after each movement. */
  onRegionChange(region: MapRegion): void;
  /** `MapMarker` elements. */
  children: ReactNode;
}

/** A marker of fixed size, centred on `position`. */
export interface MapMarkerProps {
  position: LatLng;
  width: number;
  height: number;
  /** Android caches `children` as a bitmap until this value changes. */
  appearanceKey: string;
  accessibilityLabel: string;
  zIndex?: number;
  onPress?(): void;
  children: ReactNode;
}
