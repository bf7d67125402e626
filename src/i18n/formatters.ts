import type {TFunction} from 'i18next';
import moment from 'moment';
import 'moment/locale/es';
import 'moment/locale/fr';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../domain/time';

const DAY_NAME_BY_OFFSET: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters(t: TFunction, language: string) {
  const createMoment = (timeMs: number) => moment(timeMs).locale(language);
  const formatTime = (timeMs: number) => createMoment(timeMs).format('HH:mm');

  /** "today", "yesterday", "tomorrow" or a date. */
  function formatDay(timeMs: number, nowMs: number): string {
    const day = createMoment(timeMs).startOf('day');
    const dayName =
      DAY_NAME_BY_OFFSET[day.diff(moment(nowMs).startOf('day'), 'days')];
    return dayName
      ? t(`format.${dayName}`)
      : day.format(day.isSame(nowMs, 'year') ? 'D MMM' : 'D MMM YYYY');
  }

  /** "today, 08:52" */
  function formatDateTime(timeMs: number, nowMs: number): string {
    return `${formatDay(timeMs, nowMs)}, ${formatTime(timeMs)}`;
  }

  /** "25 min", "6 h" or "3 d" */
  function formatDuration(durationMs: number): string {
    const minuteCount = Math.max(1, Math.round(durationMs / MINUTE_MS));
    if (minuteCount < 60) {
      return t('format.minutes', {value: minuteCount});
    }
    const hourCount = Math.round(durationMs / HOUR_MS);
    return hourCount < 48
      ? t('format.hours', {value: hourCount})
      : t('format.days', {value: Math.round(durationMs / DAY_MS)});
  }

  return {
    formatDateTime,
    formatDay,
    formatDuration,
    formatTime,

    /** "10:30" on the day of `nowMs`, otherwise with the day. */
    formatShortDateTime: (timeMs: number, nowMs: number): string =>
      moment(timeMs).isSame(nowMs, 'day')
        ? formatTime(timeMs)
        : formatDateTime(timeMs, nowMs),

    /** "just now" or "2 min ago" */
    formatAge: (timeMs: number, nowMs: number): string =>
      nowMs - timeMs < MINUTE_MS
        ? t('format.justNow')
        : t('format.ago', {duration: formatDuration(nowMs - timeMs)}),

    /** "45 m", "120 m" or "1.2 km" */
    formatDistance(distanceMeters: number): string {
      const stepMeters = distanceMeters < 100 ? 1 : 10;
      const roundedMeters =
        Math.round(distanceMeters / stepMeters) * stepMeters;
      return roundedMeters < 1000
        ? t('format.meters', {value: roundedMeters})
        : t('format.kilometers', {
            value: Math.round(distanceMeters / 100) / 10,
          });
    },

    formatNumber: (value: number): string => t('format.number', {value}),

    /** "66.7%", or "–" for null. */
    formatPercent: (value: number | null, fractionDigitCount = 0): string =>
      value === null
        ? '–'
        : t('format.percent', {
            value,
            minimumFractionDigits: fractionDigitCount,
            maximumFractionDigits: fractionDigitCount,
          }),
  };
}
