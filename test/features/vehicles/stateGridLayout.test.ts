import {getStateColumnCount} from '../../../src/features/vehicles/stateGridLayout';

it.each([
  [360, 1, 2],
  [375, 1, 3],
  [430, 1.15, 3],
  [390, 1.3, 2],
  [430, 1.3, 2],
  [600, 3, 3],
])(
  'a window of %d pt at font scale %d has %d columns',
  (windowWidth, fontScale, expectedCount) => {
    expect(getStateColumnCount(windowWidth, fontScale)).toBe(expectedCount);
  },
);
