import {useWindowDimensions} from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {IDENTITY_TRANSFORM, panBy, zoomTo} from '../zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 32;
const SWIPE_MIN_DISTANCE = 64;

/** `onSwipe` receives 1 or -1 for a horizontal swipe at scale 1. */
export function usePhotoZoom(onSwipe: (indexOffset: number) => void) {
  const {width, height} = useWindowDimensions();
  const viewport = {width, height};
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      'worklet';
      const scale = transform.get().scale * scaleChange;
      transform.set(
        zoomTo(transform.get(), scale, {x: focalX, y: focalY}, viewport),
      );
    },
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      transform.set(panBy(transform.get(), {x: changeX, y: changeY}, viewport));
    },
    onDeactivate: ({translationX, canceled}) => {
      'worklet';
      const isSwipe = !canceled && Math.abs(translationX) > SWIPE_MIN_DISTANCE;
      if (isSwipe && transform.get().scale === 1) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
    onActivate: ({x, y}) => {
      'worklet';
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(
        withTiming(zoomTo(transform.get(), scale, {x, y}, viewport)),
      );
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    animatedStyle: useAnimatedStyle(() => {
      const {x, y, scale} = transform.get();
      return {transform: [{translateX: x}, {translateY: y}, {scale}]};
    }),
    resetZoom: () => transform.set(IDENTITY_TRANSFORM),
    multiplyScale(factor: number) {
      const scale = transform.get().scale * factor;
      const center = {x: width / 2, y: height / 2};
      transform.set(
        withTiming(zoomTo(transform.get(), scale, center, viewport)),
      );
    },
  };
}
