import {Platform} from 'react-native';
import {
  IOSReferenceFrame,
  SensorType,
  useAnimatedSensor,
  useDerivedValue,
} from 'react-native-reanimated';
import type {Compass} from './compass.types';

const SAMPLE_INTERVAL_MS = 50;

function useHeadingDegrees() {
  const {sensor} = useAnimatedSensor(SensorType.ROTATION, {
    interval: SAMPLE_INTERVAL_MS,
    iosReferenceFrame: IOSReferenceFrame.XMagneticNorthZVertical,
  });
  // At yaw 0, north is at the top edge on Android and the right edge on iOS.
  const zeroYawDegrees = Platform.OS === 'ios' ? 270 : 360;

  return useDerivedValue(() => {
    const {qw, qx, qy, qz, yaw} = sensor.get();
    // A sample is a unit quaternion. Without a sensor, the value stays zero.
    if (Math.hypot(qw, qx, qy, qz) === 0) {
      return null;
    }
    return (zeroYawDegrees - (yaw * 180) / Math.PI) % 360;
  });
}

/** Headings are relative to magnetic north; declination is not corrected. */
export function createCompass(): Compass {
  return {useHeadingDegrees};
}
