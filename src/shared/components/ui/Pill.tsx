import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING, useTheme, type Tone} from '../../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({label, tone = 'other', icon}: PillProps) {
  const {colors} = useTheme();
  return (
    <View style={[styles.pill, {backgroundColor: colors[`${tone}Tint`]}]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText
        variant="label"
        color={tone}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
  },
  label: {flexShrink: 1},
});
