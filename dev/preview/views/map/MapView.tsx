import L from 'leaflet';
import {useEffect} from 'react';
import type {MapViewProps} from '../../../../src/services/map/map.types';
import {useTheme} from '../../../../src/theme';
import {createBaseLayer} from './createBaseLayer';
import {LeafletMapContext} from './leafletMapContext';
import {useLeafletMap} from './useLeafletMap';

/** Adds `layer` to `map` and returns the effect cleanup that removes it. */
function showLayer(map: L.Map | null, layer: L.Layer): () => void {
  map?.addLayer(layer);
  return () => {
    layer.remove();
  };
}

export function MapView(props: MapViewProps) {
  const {geofence, children} = props;
  const {colors} = useTheme();
  const {containerRef, map} = useLeafletMap(props);

  useEffect(() => showLayer(map, createBaseLayer(colors)), [map, colors]);

  useEffect(() => {
    const rings = geofence.map(({outline, holes}) => [outline, ...holes]);
    const outlines = L.polygon(rings, {
      color: colors.primary,
      weight: 1.5,
      dashArray: '6 5',
      fill: false,
      interactive: false,
    });
    return showLayer(map, outlines);
  }, [map, geofence, colors]);

  return (
    <div className="map" style={{color: colors.textSecondary}}>
      <div
        ref={containerRef}
        style={{background: colors.mapLand, color: colors.mapRoad}}
      />
      <small style={{background: colors.mapLand}}>
        © OpenStreetMap contributors
      </small>
      <LeafletMapContext value={map}>{children}</LeafletMapContext>
    </div>
  );
}
