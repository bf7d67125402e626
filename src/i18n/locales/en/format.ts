export const format = {
  today: 'today',
  yesterday: 'yesterday',
  tomorrow: 'tomorrow',
  justNow: 'just now',
  ago: '{{duration}} ago',
  minutes: '{{value}}\u00A0min',
  hours: '{{value}}\u00A0h',
  days: '{{value}}\u00A0d',
  meters: '{{value}}\u00A0m',
  kilometers: '{{value, number}}\u00A0km',
  number: '{{value, number}}',
  percent: '{{value, number}}%',
};
