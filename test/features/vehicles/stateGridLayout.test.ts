import sharp from 'sharp';
import {
  getStateColumnCount,
  MAX_WORD_WIDTH,
} from '../../../src/features/vehicles/stateGridLayout';
import {domain as english} from '../../../src/i18n/locales/en/domain';
import {domain as spanish} from '../../../src/i18n/locales/es/domain';
import {domain as french} from '../../../src/i18n/locales/fr/domain';
import {TYPOGRAPHY} from '../../../src/theme';

const PIXELS_PER_POINT = 10;

async function measureLabelWidth(text: string) {
  const {width} = await sharp({
    text: {
      text,
      font: `Inter SemiBold ${TYPOGRAPHY.label.fontSize}`,
      fontfile:
        require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
      dpi: 72 * PIXELS_PER_POINT,
    },
  }).metadata();
  return width / PIXELS_PER_POINT;
}

describe('the state grid', () => {
  it.each([
    [360, 1, 2],
    [375, 1, 3],
    [430, 1.15, 3],
    [390, 1.3, 2],
    [430, 1.3, 2],
    [600, 3, 3],
  ])(
    'in a window of %d pt at font scale %d has %d columns',
    (windowWidth, fontScale, expectedCount) => {
      expect(getStateColumnCount(windowWidth, fontScale)).toBe(expectedCount);
    },
  );

  it.each([
    ['English', english],
    ['Spanish', spanish],
    ['French', french],
  ])(
    'has no %s word wider than MAX_WORD_WIDTH',
    async (_language, {state: labelsByStateId}) => {
      const words = Object.values(labelsByStateId).flatMap(label =>
        label.split(' '),
      );

      expect(await measureLabelWidth(words.join('\n'))).toBeLessThanOrEqual(
        MAX_WORD_WIDTH,
      );
    },
  );
});
