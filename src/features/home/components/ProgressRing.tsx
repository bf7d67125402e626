import Svg, {Circle, G} from 'react-native-svg';
import {useTheme} from '../../../theme';

const SIZE = 80;
const STROKE_WIDTH = 10;
const RING_RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

interface ProgressRingProps {
  progressPct: number;
}

export function ProgressRing({progressPct}: ProgressRingProps) {
  const {colors} = useTheme();
  const arcLength = (CIRCUMFERENCE * progressPct) / 100;

  return (
    <Svg width={SIZE} height={SIZE} aria-hidden>
      <G
        transform={`translate(${SIZE / 2} ${SIZE / 2}) rotate(-90)`}
        fill="none"
        strokeWidth={STROKE_WIDTH}
      >
        <Circle r={RING_RADIUS} stroke={colors.headerBorder} />
        {arcLength > 0 && (
          <Circle
            r={RING_RADIUS}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
          />
        )}
      </G>
    </Svg>
  );
}
