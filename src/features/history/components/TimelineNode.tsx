import {View} from 'react-native';
import {Icon, type IconName} from '../../../shared/components';
import {
  createStyles,
  RADIUS,
  SPACING,
  useTheme,
  type Tone,
} from '../../../theme';

const NODE_SIZE = 36;

interface TimelineNodeProps {
  icon: IconName;
  tone: Tone;
  isFilled: boolean;
  /** Draws the line to the next node. */
  hasConnector: boolean;
}

export function TimelineNode({
  icon,
  tone,
  isFilled,
  hasConnector,
}: TimelineNodeProps) {
  const {colors} = useTheme();
  const styles = useStyles();
  const backgroundColor = isFilled ? colors[tone] : colors[`${tone}Tint`];
  return (
    <View style={styles.column}>
      <View style={[styles.node, {backgroundColor}]}>
        <Icon name={icon} size={18} color={isFilled ? 'onPrimary' : tone} />
      </View>
      {hasConnector && <View style={styles.connector} />}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  column: {alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs},
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  connector: {
    flex: 1,
    width: 2,
    borderRadius: 1,
    backgroundColor: colors.border,
  },
}));
