import {View} from 'react-native';
import {createStyles, RADIUS} from '../../../theme';

interface ProgressBarProps {
  accessibilityLabel: string;
  value: number;
  maxValue: number;
}

export function ProgressBar({
  accessibilityLabel,
  value,
  maxValue,
}: ProgressBarProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, {width: `${(value / maxValue) * 100}%`}]} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  fill: {
    height: 6,
    borderRadius: RADIUS.round,
    backgroundColor: colors.primary,
  },
}));
