export const formats = {
  justNow: 'just now',
  minutesAgo: '{{minutes}} min ago',
  hoursAgo: '{{hours}} h ago',
  yesterday: 'yesterday',
  daysAgo: '{{days}} days ago',
  atTime: 'at\u00a0{{time}}',
  onDateAtTime: 'on {{date}} at\u00a0{{time}}',
} as const;
