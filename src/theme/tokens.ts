import type { TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { input: 8, card: 12, sheet: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  input: 48,
  button: 50,
  header: 52,
  floatingButton: 56,
} as const;

/** In milliseconds. */
export const durations = { short: 150, medium: 240, pulse: 800 } as const;

export const typography = {
  title: { fontSize: 30, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  barTitle: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  note: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: '600', letterSpacing: -0.1 },
} as const satisfies Record<string, TextStyle>;

export type SpacingName = keyof typeof spacing;
export type TextVariant = keyof typeof typography;
