import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { SheetFrame, type SheetControlProps } from './SheetFrame';
import { Text } from './Text';

interface SheetProps extends SheetControlProps {
  message?: string;
  /** Removes the padding and spacing, for children that are rows. */
  isFlush?: boolean;
  /**
   * Rendered in a portal, outside the screen's own contexts. Keep a text input's state in a
   * component among the children: updates through the portal arrive late and move the caret.
   */
  children: ReactNode;
}

export function SheetHeader({ title, onClose }: Omit<SheetControlProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="barTitle" numberOfLines={3} style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" color="textMuted" label={t('close')} onPress={onClose} />
    </Row>
  );
}

export function Sheet({ message, isFlush, children, ...controlProps }: SheetProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <SheetFrame {...controlProps}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      >
        <SheetHeader {...controlProps} />
        {message ? (
          <Text color="textMuted" style={styles.message}>
            {message}
          </Text>
        ) : null}
        <View style={!isFlush && styles.paddedContent}>{children}</View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingBottom: spacing.xs },
  title: { flex: 1, paddingVertical: spacing.sm },
  message: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  paddedContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
