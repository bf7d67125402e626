import {useRef, type ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'onPress' | 'style'
> {
  /** Further presses are ignored until a returned promise settles. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, press feedback and a double-tap guard. */
export function Touchable({
  onPress,
  style,
  disabled,
  ...pressableProps
}: TouchableProps) {
  const isHandlingPress = useRef(false);

  function handlePress() {
    if (isHandlingPress.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      isHandlingPress.current = true;
      result.finally(() => {
        isHandlingPress.current = false;
      });
    }
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({pressed}) => [
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
