import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {DIAGRAM_DRAWINGS} from '../../../assets/drawings/vehicleDrawings';
import {
  getVehicleTypeSpec,
  type BodyArea,
  type VehicleType,
} from '../../../domain/vehicleTypes';
import {AppText} from '../../../shared/components';
import {SPACING} from '../../../theme';
import {AreaMarker, type MarkerKind} from './AreaMarker';

const DRAWING_WIDTH = 320;
const DRAWING_HEIGHT = 180;
const MAX_WIDTH = 360;
/** Keeps the markers at the drawing's top edge inside the touchable bounds. */
const TOP_INSET = SPACING.xl;

interface DamageDiagramProps {
  vehicleType: VehicleType;
  /** Returns null to leave `area` unmarked. */
  getMarkerKind(area: BodyArea): MarkerKind | null;
  onAreaPress(area: BodyArea): void;
}

export function DamageDiagram({
  vehicleType,
  getMarkerKind,
  onAreaPress,
}: DamageDiagramProps) {
  const {t} = useTranslation();
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(MAX_WIDTH, windowWidth - 2 * SPACING.xl);
  const scale = width / DRAWING_WIDTH;
  const {areas, hotspots} = getVehicleTypeSpec(vehicleType);

  function renderMarker(area: BodyArea) {
    const hotspot = hotspots[area];
    const kind = getMarkerKind(area);
    return (
      hotspot &&
      kind && (
        <AreaMarker
          key={area}
          area={area}
          kind={kind}
          centerX={hotspot[0] * scale}
          centerY={hotspot[1] * scale + TOP_INSET}
          onPress={onAreaPress}
        />
      )
    );
  }

  function renderSideLabel(area: 'left_side' | 'right_side') {
    const hotspot = hotspots[area];
    return (
      hotspot && (
        <AppText
          aria-hidden
          variant="label"
          color="textSecondary"
          align="center"
          style={[styles[area], {width: 2 * hotspot[0] * scale}]}
        >
          {t(`domain.bodyArea.${area}`)}
        </AppText>
      )
    );
  }

  return (
    <View style={[styles.diagram, {width}]}>
      <SvgXml
        xml={DIAGRAM_DRAWINGS[vehicleType]}
        width={width}
        height={DRAWING_HEIGHT * scale}
      />
      {renderSideLabel('left_side')}
      {renderSideLabel('right_side')}
      {areas.map(renderMarker)}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {alignSelf: 'center', marginTop: -SPACING.sm, paddingTop: TOP_INSET},
  left_side: {position: 'absolute', top: SPACING.lg},
  right_side: {position: 'absolute', bottom: -SPACING.xs},
});
