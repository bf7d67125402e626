import {View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {
  STATE_CATEGORIES,
  type CategoryCounts,
} from '../../../domain/vehicleState';
import {useTheme} from '../../../theme';

const STROKE_WIDTH = 5;
const OUTLINE_WIDTH = 1.5;
/** Keeps one damaged vehicle visible among hundreds. */
const MIN_ARC_FRACTION = 0.03;

interface CategoryRingProps {
  categoryCounts: CategoryCounts;
  vehicleCount: number;
  size: number;
}

export function CategoryRing({
  categoryCounts,
  vehicleCount,
  size,
}: CategoryRingProps) {
  const {colors} = useTheme();
  const center = size / 2;
  const radius = center - OUTLINE_WIDTH - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;

  let totalFraction = 0;
  const arcs = STATE_CATEGORIES.filter(
    category => categoryCounts[category] > 0,
  ).map(category => {
    const start = totalFraction;
    const fraction = Math.max(
      categoryCounts[category] / vehicleCount,
      MIN_ARC_FRACTION,
    );
    totalFraction += fraction;
    return {category, start, fraction};
  });
  const scale = circumference / totalFraction;

  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Circle cx={center} cy={center} r={center} fill={colors.surface} />
        {arcs.map(({category, start, fraction}) => (
          <Circle
            key={category}
            cx={center}
            cy={center}
            r={radius}
            fill="none"
            stroke={colors[category]}
            strokeWidth={STROKE_WIDTH}
            strokeDasharray={[fraction * scale, circumference]}
            strokeDashoffset={-start * scale}
            transform={`rotate(-90 ${center} ${center})`}
          />
        ))}
      </Svg>
    </View>
  );
}
