import {useEffect, useState} from 'react';
import {Animated, Easing, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {Icon, type IconName} from '../../../shared/components';
import {RADIUS, useTheme, type Tone} from '../../../theme';

const PULSE_DURATION_MS = 1400;
const OUTER_DIAMETER = 160;
const INNER_DIAMETER = 80;

interface LockStatusIconProps {
  icon: IconName;
  tone: Tone;
  isAnimated?: boolean;
}

function usePulseStyle(isAnimated: boolean) {
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (!isAnimated || isMotionReduced) {
      return;
    }
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        easing: Easing.out(Easing.quad),
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => {
      animation.stop();
      phase.setValue(0);
    };
  }, [isAnimated, isMotionReduced, phase]);

  const interpolatePhase = (outputRange: number[]) =>
    phase.interpolate({inputRange: [0, 1], outputRange});
  return {
    opacity: interpolatePhase([0.45, 0]),
    transform: [
      {scale: interpolatePhase([INNER_DIAMETER / OUTER_DIAMETER, 1])},
    ],
  };
}

export function LockStatusIcon({
  icon,
  tone,
  isAnimated = false,
}: LockStatusIconProps) {
  const {colors} = useTheme();
  const pulseStyle = usePulseStyle(isAnimated);
  const circleStyle = [styles.circle, {backgroundColor: colors[tone]}];
  return (
    <View style={styles.container}>
      <View style={[circleStyle, styles.outer]} />
      <View style={[circleStyle, styles.middle]} />
      {isAnimated && (
        <Animated.View style={[circleStyle, styles.outer, pulseStyle]} />
      )}
      <View style={[circleStyle, styles.inner]}>
        <Icon name={icon} size={38} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    height: OUTER_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {position: 'absolute', aspectRatio: 1, borderRadius: RADIUS.round},
  outer: {width: OUTER_DIAMETER, opacity: 0.1},
  middle: {width: (OUTER_DIAMETER + INNER_DIAMETER) / 2, opacity: 0.12},
  inner: {
    width: INNER_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
