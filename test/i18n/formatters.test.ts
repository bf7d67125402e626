import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/domain/time';
import {createI18n} from '../../src/i18n/createI18n';
import {createFormatters} from '../../src/i18n/formatters';

const NOW_MS = new Date(2026, 2, 10, 9, 5).getTime();

function getFormatters(language) {
  return createFormatters(createI18n(language).t, language);
}

describe('formatters', () => {
  it.each([
    ['en', 44.6, '45\u00A0m'],
    ['en', 123, '120\u00A0m'],
    ['en', 996, '1\u00A0km'],
    ['en', 1240, '1.2\u00A0km'],
    ['fr', 1240, '1,2\u00A0km'],
  ])(
    'in %s format %p meters as %p',
    (language, distanceMeters, expectedText) => {
      expect(getFormatters(language).formatDistance(distanceMeters)).toBe(
        expectedText,
      );
    },
  );

  it.each([
    ['en', 66.7, '66.7%'],
    ['es', 66.7, '66,7\u00A0%'],
    ['en', 0, '0.0%'],
    ['en', null, '–'],
  ])('in %s format %p percent as %p', (language, percent, expectedText) => {
    expect(getFormatters(language).formatPercent(percent, 1)).toBe(
      expectedText,
    );
  });

  it.each([
    ['en', 0, 'today, 09:05'],
    ['en', -10 * HOUR_MS, 'yesterday, 23:05'],
    ['es', DAY_MS, 'mañana, 09:05'],
    ['fr', 3 * DAY_MS, '13 mars, 09:05'],
  ])(
    'in %s format a time %p ms from now as %p',
    (language, offsetMs, expectedText) => {
      expect(
        getFormatters(language).formatDateTime(NOW_MS + offsetMs, NOW_MS),
      ).toBe(expectedText);
    },
  );

  it.each([
    [-MINUTE_MS, 'just now'],
    [2 * MINUTE_MS, '2\u00A0min ago'],
    [59.7 * MINUTE_MS, '1\u00A0h ago'],
    [3 * DAY_MS, '3\u00A0d ago'],
  ])('format an age of %p ms as %p', (ageMs, expectedText) => {
    expect(getFormatters('en').formatAge(NOW_MS - ageMs, NOW_MS)).toBe(
      expectedText,
    );
  });
});

it('interpolates user text literally', () => {
  const email = '<b>{{email}} $t(auth.signIn)';

  expect(createI18n('en').t('auth.reset.sent', {email})).toContain(email);
});
