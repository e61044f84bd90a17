import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';

interface CardProps {
  /** Pads and spaces the children. Otherwise they are rows, separated by dividers. */
  isPadded?: boolean;
  children: ReactNode;
}

interface CardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

export function Card({ isPadded, children }: CardProps): ReactElement {
  const styles = useCardStyles();
  if (isPadded) {
    return <View style={[styles.card, styles.padded]}>{children}</View>;
  }
  return (
    <View style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </View>
  );
}

/** One row of a card in a virtualised list, where rows have no common parent. */
export function CardItem({ isFirst, isLast, children }: CardItemProps): ReactElement {
  const styles = useCardStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {children}
    </View>
  );
}

export const useCardStyles = createThemedStyles(({ colors, shadows }) => {
  const surface = {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  } as const;
  return {
    card: { ...surface, ...shadows.card, borderRadius: radii.card },
    padded: { padding: spacing.lg, gap: spacing.lg },
    divided: { borderTopWidth: 1, borderColor: colors.border },
    item: { ...surface, borderBottomWidth: 0 },
    firstItem: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    lastItem: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
  };
});
