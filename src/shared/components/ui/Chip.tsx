import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING, TOUCH_TARGET_SIZE, type Tone} from '../../../theme';
import {useFormat} from '../../hooks/useFormat';
import {AppText} from './AppText';
import {useControlVariant} from './controlVariants';
import {Icon, type IconName} from './Icon';
import {ToneDot} from './ToneDot';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress(): unknown;
  /** Leave undefined for a chip that acts instead of toggling. */
  isSelected?: boolean;
  count?: number;
  dotTone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  count,
  dotTone,
  icon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps) {
  const {formatNumber} = useFormat();
  const {containerStyle, contentColor} = useControlVariant(
    isSelected ? 'primary' : 'secondary',
  );
  const countText = count === undefined ? null : formatNumber(count);

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={
        accessibilityLabel ?? (countText ? `${label} ${countText}` : label)
      }
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, containerStyle]}>
        {dotTone && <ToneDot color={isSelected ? contentColor : dotTone} />}
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <AppText variant="captionStrong" color={contentColor} numberOfLines={1}>
          {label}
        </AppText>
        {countText !== null && (
          <AppText
            variant="captionStrong"
            color={isSelected ? contentColor : 'textSecondary'}
          >
            {countText}
          </AppText>
        )}
        {trailingIcon && (
          <Icon name={trailingIcon} size={16} color={contentColor} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center'},
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.round,
  },
});
