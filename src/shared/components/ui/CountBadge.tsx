import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {RADIUS, useTheme, type Tone} from '../../../theme';
import {AppText} from './AppText';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({count, tone = 'primary', style}: CountBadgeProps) {
  const {colors} = useTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, {backgroundColor: colors[tone]}, style]}>
      <AppText
        variant="label"
        color="onPrimary"
        allowFontScaling={false}
        style={styles.count}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  count: {fontSize: 11},
});
