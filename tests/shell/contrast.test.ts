import { resolveColor, themes } from '../../src/theme/themes';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)!
    .map(digits => parseInt(digits, 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(colorPair: string[]) {
  const luminances = colorPair.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances) < MIN_TEXT_CONTRAST;
}

describe.each(Object.values(themes))('the $colorScheme theme', theme => {
  const { colors, tones } = theme;

  test('text is readable on every surface', () => {
    const textColors = ['text', 'textSecondary', 'textMuted', 'link', 'red', 'amber'] as const;
    const colorPairs = [colors.background, colors.surface, colors.surfaceSecondary].flatMap(
      surface => textColors.map(name => [resolveColor(theme, name), surface]),
    );

    expect(colorPairs.filter(hasLowContrast)).toEqual([]);
  });

  test('each tone is readable on its tint', () => {
    const colorPairs = Object.values(tones).map(tone => [tone.foreground, tone.background]);

    expect(colorPairs.filter(hasLowContrast)).toEqual([]);
  });

  test('text is readable on every solid fill', () => {
    const colorPairs = [colors.primary, colors.counter, colors.toast].map(fill => [
      colors.onPrimary,
      fill,
    ]);

    expect(colorPairs.filter(hasLowContrast)).toEqual([]);
  });
});
