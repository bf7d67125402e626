import {STATE_CATEGORIES} from '../../src/domain/vehicleState';
import {DARK_COLORS, LIGHT_COLORS} from '../../src/theme/colors';

const MIN_CONTRAST_RATIO = 4.5;

const COLOR_PAIRS = [
  ...['text', 'textSecondary'].flatMap(text =>
    ['background', 'surface', 'surfaceMuted', 'primaryTint'].map(surface => [
      text,
      surface,
    ]),
  ),
  ...['primary', ...STATE_CATEGORIES].flatMap(tone => [
    [tone, `${tone}Tint`],
    [tone, 'surface'],
    ['onPrimary', tone],
  ]),
  ...['onHeader', 'onHeaderSecondary', 'accent'].flatMap(text => [
    [text, 'headerBackground'],
    [text, 'toastBackground'],
  ]),
  ['onAccent', 'accent'],
];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_scheme, colors) => {
  it.each(COLOR_PAIRS)(
    'has a contrast of at least 4.5 for %s on %s',
    (foreground, background) => {
      const luminances = [foreground, background].map(
        name => getLuminance(colors[name]) + 0.05,
      );

      expect(
        Math.max(...luminances) / Math.min(...luminances),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});
