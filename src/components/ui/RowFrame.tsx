import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Touchable } from './Touchable';

interface RowFrameProps {
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The padding and press behaviour that all rows of a card share. */
export function RowFrame({
  onPress,
  accessibilityLabel,
  style,
  children,
}: RowFrameProps): ReactElement {
  if (!onPress) {
    // `accessible` makes a screen reader read a label and its value as one element.
    return (
      <View accessible style={[rowStyles.row, style]}>
        {children}
      </View>
    );
  }
  return (
    <Touchable
      feedback="highlight"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[rowStyles.row, style]}
    >
      {children}
    </Touchable>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1 },
});
