import { createContext, useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { spacing } from '../../theme';

interface ScrollContentProps extends Pick<ScrollViewProps, 'refreshControl'> {
  ref?: Ref<ScrollView>;
  /** Centres content vertically while it is shorter than the screen. */
  isCentered?: boolean;
  children: ReactNode;
}

const IsInScrollContentContext = createContext(false);

export function ScrollContent({
  isCentered,
  children,
  ...scrollViewProps
}: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      {...scrollViewProps}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isCentered && styles.centered]}
    >
      <IsInScrollContentContext value>{children}</IsInScrollContentContext>
    </ScrollView>
  );
}

/** Returns the side padding that a component must add itself: none inside `ScrollContent`. */
export function useScreenPadding(): number {
  return useContext(IsInScrollContentContext) ? 0 : spacing.lg;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  centered: { justifyContent: 'center' },
});
