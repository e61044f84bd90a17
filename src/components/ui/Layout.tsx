import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, spacing, type SpacingName } from '../../theme';

interface ColumnProps {
  gap?: SpacingName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

export function Column({ gap = 'md', style, children }: ColumnProps): ReactElement {
  return <View style={[{ gap: spacing[gap] }, style]}>{children}</View>;
}

export function Row({ gap = 'sm', wrap, style, children }: RowProps): ReactElement {
  return (
    <View style={[styles.row, wrap && styles.wrap, { gap: spacing[gap] }, style]}>{children}</View>
  );
}

/** The fixed block between a header and a list. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return <Column style={styles.toolbar}>{children}</Column>;
}

/** For a virtualised list. The last row can scroll clear of a floating button. */
export const listContentStyle = {
  paddingHorizontal: spacing.lg,
  paddingBottom: sizes.floatingButton + spacing.xxl,
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
