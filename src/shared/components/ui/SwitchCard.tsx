import {Switch, View} from 'react-native';
import {createStyles, RADIUS, SPACING, useTheme} from '../../../theme';
import {ListRow, type ListRowProps} from './ListRow';
import {Touchable} from './Touchable';

interface SwitchCardProps extends Omit<ListRowProps, 'trailing'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole card toggles, because a switch alone is too small for a glove. */
export function SwitchCard({isOn, onChange, ...rowProps}: SwitchCardProps) {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.title}
      onPress={() => onChange(!isOn)}
      style={styles.card}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={isOn}
              thumbColor={colors.onHeader}
              trackColor={{
                true: colors.functional,
                false: colors.textSecondary,
              }}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    minHeight: 56,
    justifyContent: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  indicator: {pointerEvents: 'none'},
}));
