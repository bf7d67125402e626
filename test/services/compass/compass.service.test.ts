import {renderHook} from '@testing-library/react-native';
import {useAnimatedSensor} from 'react-native-reanimated';
import {createCompass} from '../../../src/services/compass/compass.service';
import {setPlatform} from '../setPlatform';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useAnimatedSensor: jest.fn(),
}));

function readHeadingDegrees(sample) {
  useAnimatedSensor.mockReturnValue({
    sensor: {get: () => ({qx: 0, qy: 0, qz: 0, ...sample})},
  });
  return renderHook(createCompass().useHeadingDegrees).result.current.get();
}

afterEach(() => jest.restoreAllMocks());

describe('useHeadingDegrees', () => {
  it.each([
    ['android', 0, 0],
    ['android', -90, 90],
    ['android', 90, 270],
    ['ios', -90, 0],
    ['ios', 180, 90],
    ['ios', 0, 270],
  ])(
    'converts %s yaw %i° to heading %i°',
    (os, yawDegrees, expectedDegrees) => {
      setPlatform(os);

      const degrees = readHeadingDegrees({
        qw: 1,
        yaw: (yawDegrees * Math.PI) / 180,
      });

      expect(degrees).toBeCloseTo(expectedDegrees);
    },
  );

  it('is null when the sensor has produced no sample', () => {
    expect(readHeadingDegrees({qw: 0, yaw: 0})).toBeNull();
  });
});
