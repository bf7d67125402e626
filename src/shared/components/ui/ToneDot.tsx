import {StyleSheet, View} from 'react-native';
import {RADIUS, useTheme, type ColorName} from '../../../theme';

interface ToneDotProps {
  color: ColorName;
}

export function ToneDot({color}: ToneDotProps) {
  const {colors} = useTheme();
  return <View style={[styles.dot, {backgroundColor: colors[color]}]} />;
}

const styles = StyleSheet.create({
  dot: {width: 8, height: 8, borderRadius: RADIUS.round},
});
