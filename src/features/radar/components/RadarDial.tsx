import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDerivedValue, type SharedValue} from 'react-native-reanimated';
import {Circle, G, Path, Text as SvgText} from 'react-native-svg';
import type {PolarOffset} from '../../../domain/radar';
import {Icon, type IconName} from '../../../shared/components';
import {createStyles, FONT_FAMILY, RADIUS, useTheme} from '../../../theme';
import {useRotationStyle} from '../hooks/useRotationStyle';
import {DialFace} from './DialFace';
import {DIAL_RADIUS, DialFrame, DialLayer} from './DialFrame';

const ARROW_PATH = 'M0 -52L35 38L0 18L-35 38Z';
const SECTOR_PATH = `M0 0L-38.6 -143.9A${DIAL_RADIUS} ${DIAL_RADIUS} 0 0 1 38.6 -143.9Z`;

/** Dots are drawn between the arrow and the north label, on a square-root scale. */
const MIN_DOT_OFFSET = 62;
const MAX_DOT_OFFSET = 116;

interface RadarDialProps {
  headingDegrees: SharedValue<number | null>;
  targetOffset: PolarOffset;
  nearbyOffsets: PolarOffset[];
  rangeMeters: number;
  /** Replaces the arrow once the user has arrived. */
  arrivalIcon: IconName | null;
}

export function RadarDial({
  headingDegrees,
  targetOffset,
  nearbyOffsets,
  rangeMeters,
  arrivalIcon,
}: RadarDialProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const {bearingDegrees} = targetOffset;
  const northDegrees = useDerivedValue(() => -(headingDegrees.get() ?? 0));
  const arrowDegrees = useDerivedValue(
    () => northDegrees.get() + bearingDegrees,
  );
  const faceStyle = useRotationStyle(northDegrees);
  const arrowStyle = useRotationStyle(arrowDegrees);

  const getDotY = ({distanceMeters}: PolarOffset) =>
    -MIN_DOT_OFFSET -
    (MAX_DOT_OFFSET - MIN_DOT_OFFSET) * Math.sqrt(distanceMeters / rangeMeters);

  return (
    <DialFrame>
      <DialLayer style={faceStyle}>
        <DialFace />
        {nearbyOffsets.map((offset, index) => (
          <Circle
            key={index}
            cy={getDotY(offset)}
            r={4}
            transform={`rotate(${offset.bearingDegrees.toFixed(1)})`}
            fill={colors.onHeaderSecondary}
            fillOpacity={0.7}
          />
        ))}
        <SvgText
          y={-122}
          textAnchor="middle"
          fontFamily={FONT_FAMILY.bold}
          fontSize={14}
          fill={colors.onHeader}
        >
          {t('radar.northInitial')}
        </SvgText>
      </DialLayer>
      {arrivalIcon ? (
        <View style={styles.arrivalDisc}>
          <Icon name={arrivalIcon} size={48} color="onAccent" />
        </View>
      ) : (
        <DialLayer style={arrowStyle}>
          <G fill={colors.accent}>
            <Path d={SECTOR_PATH} fillOpacity={0.13} />
            <Circle cy={getDotY(targetOffset)} r={14} fillOpacity={0.25} />
            <Circle cy={getDotY(targetOffset)} r={8} />
            <Path
              d={ARROW_PATH}
              stroke={colors.accent}
              strokeWidth={6}
              strokeLinejoin="round"
            />
          </G>
        </DialLayer>
      )}
    </DialFrame>
  );
}

const useStyles = createStyles(colors => ({
  arrivalDisc: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));
