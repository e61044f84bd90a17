export const formats = {
  justNow: 'just now',
  minutesAgo: '{{minutes}} min ago',
  hoursAgo: '{{hours}} h ago',
  yesterday: 'yesterday',
  daysAgo: '{{days}} days ago',
  atTime: 'at {{time}}',
  onDateAtTime: 'on {{date}} at {{time}}',
} as const;
