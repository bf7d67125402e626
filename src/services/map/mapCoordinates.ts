import type {
  BoundingBox,
  LatLng as NativeCoordinate,
  Region as NativeRegion,
} from 'react-native-maps';
import type {LatLng, MapRegion} from '../../domain/geo';

export function buildNativeCoordinate({lat, lng}: LatLng): NativeCoordinate {
  return {latitude: lat, longitude: lng};
}

export function buildNativeRegion(region: MapRegion): NativeRegion {
  return {
    ...buildNativeCoordinate(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

/** A viewport that spans the antimeridian has east < west. */
function normalizeLngDelta(lngDelta: number): number {
  return lngDelta < 0 ? lngDelta + 360 : lngDelta;
}

export function parseNativeRegion(region: NativeRegion): MapRegion {
  return {
    lat: region.latitude,
    lng: region.longitude,
    latDelta: region.latitudeDelta,
    lngDelta: normalizeLngDelta(region.longitudeDelta),
  };
}

export function parseNativeBounds({
  northEast,
  southWest,
}: BoundingBox): MapRegion {
  const latDelta = northEast.latitude - southWest.latitude;
  const lngDelta = normalizeLngDelta(northEast.longitude - southWest.longitude);
  return {
    lat: southWest.latitude + latDelta / 2,
    lng: southWest.longitude + lngDelta / 2,
    latDelta,
    lngDelta,
  };
}
