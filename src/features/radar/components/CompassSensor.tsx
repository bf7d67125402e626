import {useAnimatedReaction, type SharedValue} from 'react-native-reanimated';
import {useDependencies} from '../../../shared/hooks/useDependencies';

interface CompassSensorProps {
  headingDegrees: SharedValue<number | null>;
}

/** Writes the compass heading to `headingDegrees`. Unmounting it stops the sensor. */
export function CompassSensor({headingDegrees}: CompassSensorProps) {
  const {useHeadingDegrees} = useDependencies().compass;
  const sensorDegrees = useHeadingDegrees();

  useAnimatedReaction(
    () => sensorDegrees.get(),
    degrees => headingDegrees.set(degrees),
  );
  return null;
}
