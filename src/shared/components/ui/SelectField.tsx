import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Dropdown} from 'react-native-element-dropdown';
import {
  createStyles,
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
  TYPOGRAPHY,
  useTheme,
} from '../../../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {Option} from './OptionGrid';

interface SelectFieldProps<Value extends string> {
  accessibilityLabel: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function SelectField<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  style,
}: SelectFieldProps<Value>) {
  const {colors} = useTheme();
  const styles = useStyles();
  const selectedIcon = options.find(option => option.value === value)?.icon;

  const renderLeftIcon = () =>
    selectedIcon ? <Icon name={selectedIcon} color="textSecondary" /> : null;
  const renderRightIcon = () => <Icon name="chevron-down" size={18} />;
  const renderOption = (option: Option<Value>, isSelected?: boolean) => (
    <View style={styles.option}>
      {option.icon && <Icon name={option.icon} color="primary" />}
      <AppText
        variant={isSelected ? 'bodyStrong' : 'body'}
        style={styles.optionLabel}
      >
        {option.label}
      </AppText>
      {isSelected && <Icon name="checkmark" color="primary" />}
    </View>
  );

  return (
    <Dropdown
      // The anchored mode is displaced by the status bar under Android's edge-to-edge layout.
      mode="modal"
      accessibilityLabel={accessibilityLabel}
      itemAccessibilityLabelField="label"
      data={options}
      labelField="label"
      valueField="value"
      value={value}
      autoScroll={false}
      onChange={(option: Option<Value>) => onChange(option.value)}
      renderItem={renderOption}
      renderLeftIcon={renderLeftIcon}
      renderRightIcon={renderRightIcon}
      activeColor={colors.primaryTint}
      backgroundColor={colors.backdrop}
      containerStyle={styles.list}
      selectedTextProps={{
        numberOfLines: 1,
        maxFontSizeMultiplier: MAX_FONT_SCALE,
      }}
      selectedTextStyle={[styles.value, selectedIcon && styles.valueAfterIcon]}
      style={[styles.field, style]}
    />
  );
}

const useStyles = createStyles(colors => ({
  field: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  value: {...TYPOGRAPHY.body, color: colors.text},
  valueAfterIcon: {marginLeft: 10},
  list: {
    width: 312,
    maxHeight: 480,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  optionLabel: {flex: 1},
}));
