import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../theme';
import { useBottomInset } from './useBottomInset';

interface ScreenProps {
  header?: ReactNode;
  /** The buttons of the bottom action bar, which stays above the keyboard. */
  footer?: ReactNode;
  floating?: ReactNode;
  /** Extends the content under the system's bottom bar, for a map or a `BottomPanel`. */
  isEdgeToEdge?: boolean;
  /** Uses a dark background in both themes. */
  isOnCamera?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  floating,
  isEdgeToEdge,
  isOnCamera,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      // Edge-to-edge Android does not resize the window either, so both platforms need the padding.
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.screen,
        isOnCamera && styles.cameraScreen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {header}
      <View style={[styles.content, !footer && !isEdgeToEdge && { marginBottom: bottomInset }]}>
        {children}
        {floating}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  cameraScreen: { backgroundColor: colors.cameraBackground },
  content: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
