import L from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type {MapRegion} from '../../../../src/domain/geo';
import type {MapViewProps} from '../../../../src/services/map/map.types';

const MAP_OPTIONS: L.MapOptions = {
  attributionControl: false,
  fadeAnimation: false,
  maxZoom: 21,
  minZoom: 2,
  trackResize: false,
  wheelPxPerZoomLevel: 30,
  zoomControl: false,
  zoomSnap: 0,
};

function toBounds({lat, lng, latDelta, lngDelta}: MapRegion): L.LatLngBounds {
  return L.latLngBounds(
    [lat - latDelta / 2, lng - lngDelta / 2],
    [lat + latDelta / 2, lng + lngDelta / 2],
  );
}

function toRegion(bounds: L.LatLngBounds): MapRegion {
  const {lat, lng} = bounds.getCenter();
  return {
    lat,
    lng,
    latDelta: bounds.getNorth() - bounds.getSouth(),
    lngDelta: bounds.getEast() - bounds.getWest(),
  };
}

/** `map` is null until the container has a size. */
export function useLeafletMap({
  ref,
  initialRegion,
  onRegionChange,
}: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  // An inactive screen has no size, so its region is applied when it is shown.
  const pendingRegion = useRef<MapRegion | null>(initialRegion);
  const [map, setMap] = useState<L.Map | null>(null);
  const reportRegion = useEffectEvent(onRegionChange);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) {
      return;
    }
    const leafletMap = L.map(container, MAP_OPTIONS);
    leafletMap.on('moveend', () =>
      reportRegion(toRegion(leafletMap.getBounds())),
    );
    const resizeObserver = new ResizeObserver(() => {
      if (container.clientHeight === 0) {
        return;
      }
      leafletMap.invalidateSize();
      if (pendingRegion.current) {
        leafletMap.fitBounds(toBounds(pendingRegion.current), {animate: false});
        pendingRegion.current = null;
      }
      setMap(leafletMap);
    });
    resizeObserver.observe(container);
    return () => {
      resizeObserver.disconnect();
      leafletMap.off('moveend').remove();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      if (map && map.getContainer().clientHeight > 0) {
        map.flyToBounds(toBounds(region), {duration: 0.35});
      } else {
        pendingRegion.current = region;
      }
    },
  }));

  return {containerRef, map};
}
