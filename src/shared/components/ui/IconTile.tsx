import {StyleSheet, View} from 'react-native';
import {RADIUS, useTheme, type Tone} from '../../../theme';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({icon, tone = 'primary', size = 44}: IconTileProps) {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, backgroundColor: colors[`${tone}Tint`]},
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
});
