import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes } from '../../theme';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown under the input while there is no error. */
  hint?: string;
  isRequired?: boolean;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  /** Laid out in a row inside the border, without padding. */
  children: ReactNode;
}

export function FieldFrame({
  label,
  error,
  hint,
  isRequired,
  isFocused,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {isRequired ? `${label} *` : label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {children}
      </View>
      {error ? (
        <LiveRegion role="alert" announcement={error}>
          <Text variant="caption" color="red">
            {error}
          </Text>
        </LiveRegion>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  // The inset shadow thickens the border without moving the content.
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: {
    borderColor: tones.red.foreground,
    boxShadow: `inset 0 0 0 1px ${tones.red.foreground}`,
  },
}));
