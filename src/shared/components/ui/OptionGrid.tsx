import {View} from 'react-native';
import {createStyles, RADIUS, SPACING, TOUCH_TARGET_SIZE} from '../../../theme';
import {Grid} from '../layout/Grid';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface OptionGridProps<Value extends string> {
  accessibilityLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  columnCount?: number;
}

/** A single choice among tiles of equal width. */
export function OptionGrid<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  columnCount = options.length,
}: OptionGridProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel}>
      <Grid columnCount={columnCount}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              onPress={() => onChange(option.value)}
              style={[styles.tile, isSelected && styles.selected]}
            >
              {option.icon && (
                <Icon name={option.icon} size={22} color="primary" />
              )}
              <AppText
                variant={option.icon ? 'label' : 'captionStrong'}
                color={isSelected ? 'primary' : 'text'}
                align="center"
                // With two lines, a single word would break instead of shrinking.
                numberOfLines={option.label.includes(' ') ? 2 : 1}
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </Grid>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 1,
    paddingVertical: SPACING.sm + 1,
    borderRadius: RADIUS.option,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));
