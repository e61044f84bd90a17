const lightColors = {
  background: '#F4F6FA',
  surface: '#FFFFFF',
  surfaceSecondary: '#EDF1F6',
  text: '#1D283A',
  textSecondary: '#344256',
  textMuted: '#5C6B7F',
  border: '#E1E7EF',
  inputBorder: '#8895A7',
  primary: '#2463EB',
  onPrimary: '#FFFFFF',
  link: '#1D4FD7',
  selectedSegment: '#FFFFFF',
  counter: '#CF2222',
  toast: '#1D283A',
  successOnToast: '#6BDB94',
  errorOnToast: '#FA9A9A',
  scrim: 'rgba(10, 14, 22, 0.55)',
  cameraBackground: '#11141D',
  cameraControl: 'rgba(58, 64, 78, 0.85)',
  onCamera: '#FFFFFF',
};

const darkColors: typeof lightColors = {
  ...lightColors,
  background: '#11141D',
  surface: '#1A202B',
  surfaceSecondary: '#2A2F3C',
  text: '#E7EBEF',
  textSecondary: '#CBD5E1',
  textMuted: '#95A1B2',
  border: '#2F3541',
  link: '#7DB4FB',
  selectedSegment: '#454C5E',
  toast: '#3A4252',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

const lightTones = {
  blue: { foreground: '#1D4FD7', background: '#E4ECFD' },
  green: { foreground: '#14733A', background: '#DFF5E6' },
  amber: { foreground: '#8A5200', background: '#FEF0D2' },
  red: { foreground: '#B91C1C', background: '#FDE5E5' },
  cyan: { foreground: '#0E6A84', background: '#DCF3F9' },
  violet: { foreground: '#6135C9', background: '#EDE6FD' },
  gray: { foreground: '#4A586B', background: '#E9EDF3' },
};

const darkTones: typeof lightTones = {
  blue: { foreground: '#8DBCFC', background: '#1B2D4F' },
  green: { foreground: '#6BDB94', background: '#15341F' },
  amber: { foreground: '#F8C368', background: '#3C2D10' },
  red: { foreground: '#FA9A9A', background: '#431B1E' },
  cyan: { foreground: '#6FE0F2', background: '#11343D' },
  violet: { foreground: '#C3ADFA', background: '#2D2350' },
  gray: { foreground: '#B8C3D2', background: '#2A2F3C' },
};

const shadows = {
  card: { boxShadow: '0 1px 2px rgba(16, 24, 40, 0.05)' },
  floating: { boxShadow: '0 4px 14px rgba(16, 24, 40, 0.22)' },
};

/** A text colour and the tint behind it. These are also the values of a status's `color`. */
export type Tone = keyof typeof lightTones;

/** A theme colour, or the foreground of a tone. */
export type ColorName = keyof typeof lightColors | Tone;

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: typeof lightColors;
  tones: typeof lightTones;
  shadows: typeof shadows;
}

export const themes: Record<Theme['colorScheme'], Theme> = {
  light: { colorScheme: 'light', colors: lightColors, tones: lightTones, shadows },
  dark: { colorScheme: 'dark', colors: darkColors, tones: darkTones, shadows },
};

function isTone(name: ColorName): name is Tone {
  return name in lightTones;
}

export function resolveColor(theme: Theme, name: ColorName): string {
  return isTone(name) ? theme.tones[name].foreground : theme.colors[name];
}
