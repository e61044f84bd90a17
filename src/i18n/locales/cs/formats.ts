export const formats = {
  justNow: 'právě teď',
  minutesAgo: 'před {{minutes}} min',
  hoursAgo: 'před {{hours}} h',
  yesterday: 'včera',
  daysAgo: 'před {{days}} dny',
  atTime: 'v {{time}}',
  onDateAtTime: '{{date}} v {{time}}',
} as const;
