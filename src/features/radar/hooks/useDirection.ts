import {useState} from 'react';
import {useAnimatedReaction, type SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {getSectorIndex} from '../../../domain/radar';

const RELATIVE_DIRECTIONS = [
  'ahead',
  'aheadRight',
  'right',
  'behindRight',
  'behind',
  'behindLeft',
  'left',
  'aheadLeft',
] as const;

const CARDINAL_DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

/**
 * Names `bearingDegrees` relative to the heading, or to north without a compass.
 * A sensor sample causes a render only when it changes that name.
 */
export function useDirection(
  bearingDegrees: number,
  headingDegrees: SharedValue<number | null>,
) {
  const [sectorIndex, setSectorIndex] = useState<number | null>(null);

  useAnimatedReaction(
    () => {
      const heading = headingDegrees.get();
      return heading === null
        ? null
        : getSectorIndex(bearingDegrees - heading, sectorIndex);
    },
    sampledIndex => {
      if (sampledIndex !== sectorIndex) {
        scheduleOnRN(setSectorIndex, sampledIndex);
      }
    },
  );

  const hasCompass = sectorIndex !== null;
  return {
    hasCompass,
    direction: hasCompass
      ? (RELATIVE_DIRECTIONS[sectorIndex] ?? 'ahead')
      : (CARDINAL_DIRECTIONS[getSectorIndex(bearingDegrees, null)] ?? 'north'),
  };
}
