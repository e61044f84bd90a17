export const formats = {
  justNow: 'právě teď',
  minutesAgo: 'před {{minutes}} min',
  hoursAgo: 'před {{hours}} h',
  yesterday: 'včera',
  daysAgo: 'před {{days}} dny',
  atTime: '{{time, czechClockTime}}',
  onDateAtTime: '{{date}} {{time, czechClockTime}}',
} as const;
