import type {DerivedValue} from 'react-native-reanimated';

export interface Compass {
  /**
   * A hook that runs the sensor while its component is mounted. The value is
   * degrees clockwise from north, or null on a device without a compass.
   */
  useHeadingDegrees(): DerivedValue<number | null>;
}
