export const dates = {
  today: 'Bugün',
  yesterday: 'Dün',
  justNow: 'az önce',
  ago: '{{age}} önce',
  minutes: '{{count}} dk',
  hours: '{{count}} saat',
  days_one: '{{count}} gün',
  days_other: '{{count}} gün',
};
