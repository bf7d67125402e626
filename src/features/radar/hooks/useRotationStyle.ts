import {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import {getAngleDelta} from '../../../domain/radar';

const ROTATION_DURATION_MS = 180;

/** Rotates towards `targetDegrees` by the shorter arc, on the UI thread. */
export function useRotationStyle(targetDegrees: DerivedValue<number>) {
  const rotationDegrees = useSharedValue(0);

  useAnimatedReaction(
    () => targetDegrees.get(),
    degrees => {
      const currentDegrees = rotationDegrees.get();
      rotationDegrees.set(
        withTiming(currentDegrees + getAngleDelta(currentDegrees, degrees), {
          duration: ROTATION_DURATION_MS,
          easing: Easing.out(Easing.quad),
        }),
      );
    },
  );

  return useAnimatedStyle(() => ({
    transform: [{rotate: `${rotationDegrees.get().toFixed(1)}deg`}],
  }));
}
