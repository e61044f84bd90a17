import type { ReactElement } from 'react';
import { createThemedStyles, radii, sizes, spacing, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { scaleWithText, Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tinted' | 'secondary' | 'danger' | 'link';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  /** Takes an equal share of the free width in a row. */
  grow?: boolean;
  accessibilityLabel?: string;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  tinted: 'blue',
  secondary: 'text',
  danger: 'red',
  link: 'link',
};

/** Below this width, a wrapping row moves a growing button to its own line. */
const MIN_GROWING_WIDTH = 112;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  disabled = false,
  grow,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const isLink = variant === 'link';
  const color = disabled ? 'textMuted' : CONTENT_COLORS[variant];
  const variantStyle = isLink
    ? styles.link
    : [styles.filled, styles[disabled ? 'secondary' : variant]];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        variantStyle,
        grow && [styles.grow, { flexBasis: scaleWithText(MIN_GROWING_WIDTH) }],
      ]}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text
        variant={isLink ? 'label' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  filled: {
    minHeight: sizes.button,
    paddingHorizontal: 14,
    paddingVertical: spacing.xxs,
    borderRadius: radii.card,
  },
  primary: { backgroundColor: colors.primary },
  tinted: { paddingHorizontal: spacing.sm, backgroundColor: tones.blue.background },
  secondary: { backgroundColor: tones.gray.background },
  danger: { backgroundColor: tones.red.background },
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  // With `flexShrink`, Yoga would ignore the basis of a row's only growing button.
  grow: { flexGrow: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
}));
