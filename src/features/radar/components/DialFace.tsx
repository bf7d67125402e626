import {Circle, G, Path} from 'react-native-svg';
import {useTheme} from '../../../theme';
import {DIAL_RADIUS} from './DialFrame';

const RING_RADII = [DIAL_RADIUS, 107, 65];

function buildTickPath(tickCount: number, tickLength: number): string {
  return Array.from({length: tickCount}, (_value, tickIndex) => {
    const radians = (2 * Math.PI * tickIndex) / tickCount;
    const formatPoint = (radius: number) =>
      [Math.sin(radians), Math.cos(radians)]
        .map(factor => (factor * radius).toFixed(2))
        .join(' ');
    return `M${formatPoint(DIAL_RADIUS)}L${formatPoint(DIAL_RADIUS - tickLength)}`;
  }).join('');
}

const MINOR_TICK_PATH = buildTickPath(72, 5);
const MAJOR_TICK_PATH = buildTickPath(12, 10);

export function DialFace() {
  const {colors} = useTheme();
  return (
    <G stroke={colors.onHeader} strokeOpacity={0.3}>
      {RING_RADII.map(radius => (
        <Circle
          key={radius}
          r={radius}
          fill={colors.onHeader}
          fillOpacity={0.03}
          strokeOpacity={0.16}
        />
      ))}
      <Path d={MINOR_TICK_PATH} />
      <Path d={MAJOR_TICK_PATH} />
    </G>
  );
}
