import L from 'leaflet';
import {useContext, useEffect, useEffectEvent, useState} from 'react';
import {createPortal} from 'react-dom';
import type {MapMarkerProps} from '../../../../src/services/map/map.types';
import {LeafletMapContext} from './leafletMapContext';

/** Leaflet adds a marker's y coordinate in pixels to its z-index. */
const Z_INDEX_STEP = 10_000;

export function MapMarker({
  position,
  width,
  height,
  accessibilityLabel,
  zIndex = 0,
  onPress,
  children,
}: MapMarkerProps) {
  const map = useContext(LeafletMapContext);
  const [container] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    L.marker(position, {
      icon: L.divIcon({html: container, className: '', iconSize: [0, 0]}),
      keyboard: false,
    }),
  );
  const handleClick = useEffectEvent(() => onPress?.());

  useEffect(() => {
    // Unlike a DOM click, Leaflet's does not fire at the end of a drag.
    marker.on('click', () => handleClick());
    map?.addLayer(marker);
    return () => {
      marker.off('click').remove();
    };
  }, [map, marker]);

  useEffect(() => {
    marker.setLatLng([position.lat, position.lng]);
    marker.setZIndexOffset(zIndex * Z_INDEX_STEP);
  }, [marker, position.lat, position.lng, zIndex]);

  const Element = onPress ? 'button' : 'div';
  return createPortal(
    <Element
      className="map-marker"
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      style={{width, height}}
    >
      {children}
    </Element>,
    container,
  );
}
