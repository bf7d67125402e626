import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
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
import {useFormat} from '../../hooks/useFormat';
import {AppText} from './AppText';
import {useControlVariant} from './controlVariants';
import {Icon} from './Icon';
import type {Option} from './OptionGrid';

export interface SelectOption<Value extends string> extends Option<Value> {
  count?: number;
}

interface SelectFieldProps<Value extends string> {
  accessibilityLabel: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  variant?: 'field' | 'chip';
  /** Uses the colours of a selected chip. */
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SelectField<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  variant = 'field',
  isHighlighted,
  style,
}: SelectFieldProps<Value>) {
  const {colors} = useTheme();
  const styles = useStyles();
  const {formatNumber} = useFormat();
  const {containerStyle, contentColor} = useControlVariant(
    isHighlighted ? 'primary' : 'secondary',
  );
  const isChip = variant === 'chip';
  const selectedIcon = isChip
    ? undefined
    : options.find(option => option.value === value)?.icon;

  const renderLeftIcon = () =>
    selectedIcon ? <Icon name={selectedIcon} color="textSecondary" /> : null;
  const renderRightIcon = () => (
    <Icon name="chevron-down" size={isChip ? 16 : 18} color={contentColor} />
  );
  const renderOption = (option: SelectOption<Value>, isSelected?: boolean) => (
    <View style={styles.option}>
      {option.icon && <Icon name={option.icon} color="primary" />}
      <AppText
        variant={isSelected ? 'bodyStrong' : 'body'}
        style={styles.optionLabel}
      >
        {option.label}
      </AppText>
      {isSelected && <Icon name="checkmark" color="primary" />}
      {option.count !== undefined && (
        <AppText variant="captionStrong" color="textSecondary">
          {formatNumber(option.count)}
        </AppText>
      )}
    </View>
  );

  return (
    <View style={style}>
      <View
        style={[StyleSheet.absoluteFill, styles[variant], containerStyle]}
      />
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
        selectedTextStyle={[
          TYPOGRAPHY[isChip ? 'captionStrong' : 'body'],
          {color: colors[contentColor]},
          selectedIcon && styles.valueAfterIcon,
        ]}
        style={styles.touchTarget}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  touchTarget: {height: TOUCH_TARGET_SIZE, paddingHorizontal: 14},
  field: {borderRadius: RADIUS.button},
  chip: {marginVertical: 5, borderRadius: RADIUS.round},
  valueAfterIcon: {marginLeft: 10},
  list: {
    width: 312,
    maxHeight: '84%',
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
