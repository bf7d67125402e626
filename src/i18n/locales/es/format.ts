import type {Translation} from '../en';

export const format: Translation['format'] = {
  today: 'hoy',
  yesterday: 'ayer',
  tomorrow: 'mañana',
  justNow: 'ahora mismo',
  ago: 'hace {{duration}}',
  minutes: '{{value}}\u00A0min',
  hours: '{{value}}\u00A0h',
  days: '{{value}}\u00A0d',
  meters: '{{value}}\u00A0m',
  kilometers: '{{value, number}}\u00A0km',
  number: '{{value, number}}',
  percent: '{{value, number}}\u00A0%',
};
