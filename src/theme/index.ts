export { createThemedStyles } from './createThemedStyles';
export { useMotionDuration, useTransitionStyle } from './motion';
export { pickTone } from './pickTone';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { resolveColor, type ColorName, type Theme, type Tone } from './themes';
export { radii, sizes, spacing, typography, type SpacingName, type TextVariant } from './tokens';
