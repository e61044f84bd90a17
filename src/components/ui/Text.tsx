import type { ReactElement } from 'react';
import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { resolveColor, typography, useTheme, type ColorName, type TextVariant } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

// Text that is already large, or that sits in a bar of fixed width, grows less than body text.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.3,
  heading: 1.5,
  barTitle: 1.5,
  badge: 1.5,
  tabLabel: 1.15,
};
export const MAX_BODY_FONT_SCALE = 2;

/** Returns the width that holds as much text at the user's text size as `width` does by default. */
export function scaleWithText(width: number): number {
  return width * Math.min(PixelRatio.getFontScale(), MAX_BODY_FONT_SCALE);
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_BODY_FONT_SCALE}
      style={[typography[variant], { color: resolveColor(theme, color), textAlign: align }, style]}
      {...textProps}
    />
  );
}
