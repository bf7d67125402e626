import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme, type ColorName} from '../../../theme';

/** An Ionicons name, or a Material Design Icons name as `{mdi: name}`. */
export type IconName = IoniconsIconName | {mdi: MaterialDesignIconsIconName};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({name, size = 20, color = 'text'}: IconProps) {
  const {colors} = useTheme();
  const glyphProps = {size, color: colors[color], 'aria-hidden': true};
  return typeof name === 'string' ? (
    <Ionicons name={name} {...glyphProps} />
  ) : (
    <MaterialDesignIcons name={name.mdi} {...glyphProps} />
  );
}
