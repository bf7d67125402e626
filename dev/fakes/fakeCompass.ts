import {useEffect} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import type {Compass} from '../../src/services/compass/compass.types';
import type {ObservableValue} from './observableValue';

export function createFakeCompass(
  headingDegrees: ObservableValue<number | null>,
): Compass {
  return {
    useHeadingDegrees() {
      const sharedHeading = useSharedValue(headingDegrees.get());
      useEffect(
        () => headingDegrees.subscribe(degrees => sharedHeading.set(degrees)),
        [sharedHeading],
      );
      return sharedHeading;
    },
  };
}
