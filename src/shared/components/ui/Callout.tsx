import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {RADIUS, SPACING, useTheme, type Tone} from '../../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface CalloutProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An inline warning or explanation. */
export function Callout({
  message,
  icon,
  tone = 'service',
  trailing,
  style,
}: CalloutProps) {
  const {colors} = useTheme();
  return (
    <View
      aria-live="polite"
      style={[styles.callout, {backgroundColor: colors[`${tone}Tint`]}, style]}
    >
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="captionStrong" color={tone} style={styles.message}>
        {message}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.option,
  },
  message: {flex: 1},
});
