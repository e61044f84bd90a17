import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';

export function SheetHandle(): ReactElement {
  const styles = useSheetStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

export const useSheetStyles = createThemedStyles(({ colors, shadows }) => ({
  surface: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  scrim: { backgroundColor: colors.scrim, pointerEvents: 'none' },
  handle: { alignItems: 'center', paddingTop: spacing.sm },
  indicator: {
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
    opacity: 0.6,
  },
}));
