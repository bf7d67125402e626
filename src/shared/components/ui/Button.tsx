import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {RADIUS, SPACING, TOUCH_TARGET_SIZE, useTheme} from '../../../theme';
import {AppText} from './AppText';
import {useControlVariant, type ControlVariant} from './controlVariants';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  variant?: ControlVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when it lacks context. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const {colors} = useTheme();
  const {containerStyle, contentColor} = useControlVariant(variant);
  const iconSize = size === 'regular' ? 20 : 18;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], containerStyle, style]}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={iconSize} color={contentColor} />
      )}
      <AppText
        variant={size === 'regular' ? 'heading' : 'captionStrong'}
        color={contentColor}
        align="center"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && (
        <Icon name={trailingIcon} size={iconSize} color={contentColor} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
  },
  regular: {minHeight: 52, gap: SPACING.sm},
  compact: {minHeight: TOUCH_TARGET_SIZE, gap: 6},
  label: {flexShrink: 1},
});
