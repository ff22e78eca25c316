export const dates = {
  today: 'Today',
  yesterday: 'Yesterday',
  justNow: 'just now',
  ago: '{{age}} ago',
  minutes: '{{count}} min',
  hours: '{{count}} h',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
};
