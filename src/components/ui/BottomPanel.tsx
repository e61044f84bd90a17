import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { FadeIn } from './FadeIn';
import { SheetHandle, useSheetStyles } from './SheetHandle';
import { useBottomInset } from './useBottomInset';

/** Looks like a sheet, but leaves the camera or map behind it usable. */
export function BottomPanel({ children }: { children: ReactNode }): ReactElement {
  const { surface } = useSheetStyles();
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <FadeIn style={[surface, styles.panel, { paddingBottom }]}>
      <SheetHandle />
      {children}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
