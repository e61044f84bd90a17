export const formats = {
  justNow: 'právě teď',
  minutesAgo: 'před {{minutes}} min',
  hoursAgo: 'před {{hours}} h',
  yesterday: 'včera',
  daysAgo: 'před {{days}} dny',
  atTime: 'v\u00a0{{time}}',
  onDateAtTime: '{{date}} v\u00a0{{time}}',
} as const;
