import type {Translation} from '../en';

export const format: Translation['format'] = {
  today: 'aujourd’hui',
  yesterday: 'hier',
  tomorrow: 'demain',
  justNow: 'à l’instant',
  ago: 'il y a {{duration}}',
  minutes: '{{value}}\u00A0min',
  hours: '{{value}}\u00A0h',
  days: '{{value}}\u00A0j',
  meters: '{{value}}\u00A0m',
  kilometers: '{{value, number}}\u00A0km',
  number: '{{value, number}}',
  percent: '{{value, number}}\u00A0%',
};
