import {View} from 'react-native';
import {AppText} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';
import {createStyles, SPACING} from '../../../theme';

interface DayHeadingProps {
  dayStartMs: number;
  nowMs: number;
}

export function DayHeading({dayStartMs, nowMs}: DayHeadingProps) {
  const {formatDay} = useFormat();
  const styles = useStyles();
  const day = formatDay(dayStartMs, nowMs);
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading">
        {day.charAt(0).toUpperCase() + day.slice(1)}
      </AppText>
      <View style={styles.divider} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  divider: {flex: 1, height: 1, backgroundColor: colors.border},
}));
