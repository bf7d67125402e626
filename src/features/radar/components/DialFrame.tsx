import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';

/** In the coordinates of a `DialLayer`, whose origin is the dial's centre. */
export const DIAL_RADIUS = 149;

interface DialFrameProps {
  children: ReactNode;
}

/** Takes the available height and centres its children. */
export function DialFrame({children}: DialFrameProps) {
  return (
    <View aria-hidden style={styles.frame}>
      {children}
    </View>
  );
}

interface DialLayerProps {
  style?: ComponentProps<typeof Animated.View>['style'];
  children: ReactNode;
}

/** SVG content that fills a `DialFrame` and rotates without being redrawn. */
export function DialLayer({style, children}: DialLayerProps) {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Svg width="100%" height="100%" viewBox="-150 -150 300 300">
        {children}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    flexBasis: 130,
    maxHeight: 340,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
