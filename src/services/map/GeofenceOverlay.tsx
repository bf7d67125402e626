import {memo} from 'react';
import {PixelRatio, Platform} from 'react-native';
import {Polygon, Polyline} from 'react-native-maps';
import type {GeofencePolygon} from '../../domain/geo';
import {useTheme} from '../../theme';
import {buildNativeCoordinate} from './mapCoordinates';

const DASH_PATTERN = [8, 6];
const FILL_ALPHA_HEX = '0F';
const STROKE_WIDTH = 2;

interface GeofenceOverlayProps {
  polygon: GeofencePolygon;
}

/** Android's Polygon cannot dash its stroke, so each ring is also a Polyline. */
function GeofenceShapes({polygon: {outline, holes}}: GeofenceOverlayProps) {
  const {colors} = useTheme();
  // Android measures a dash pattern in pixels and iOS in points.
  const dashScale = Platform.OS === 'android' ? PixelRatio.get() : 1;

  return (
    <>
      <Polygon
        coordinates={outline.map(buildNativeCoordinate)}
        holes={holes.map(hole => hole.map(buildNativeCoordinate))}
        fillColor={`${colors.primary}${FILL_ALPHA_HEX}`}
        strokeColor={colors.transparent}
      />
      {[outline, ...holes].map((ring, ringIndex) => (
        <Polyline
          key={ringIndex}
          coordinates={[...ring, ...ring.slice(0, 1)].map(
            buildNativeCoordinate,
          )}
          strokeColor={colors.primary}
          strokeWidth={STROKE_WIDTH}
          lineCap="butt"
          lineDashPattern={DASH_PATTERN.map(length => length * dashScale)}
        />
      ))}
    </>
  );
}

export const GeofenceOverlay = memo(GeofenceShapes);
