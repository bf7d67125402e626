import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {RADIUS, TOUCH_TARGET_SIZE} from '../../../theme';
import {useControlVariant, type ControlVariant} from './controlVariants';
import {CountBadge} from './CountBadge';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): unknown;
  variant?: ControlVariant;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'secondary',
  badgeCount = 0,
  isDisabled,
  style,
}: IconButtonProps) {
  const {containerStyle, contentColor} = useControlVariant(variant);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, containerStyle, style]}
    >
      <Icon name={icon} size={24} color={contentColor} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
  badge: {position: 'absolute', top: -5, right: -5},
});
