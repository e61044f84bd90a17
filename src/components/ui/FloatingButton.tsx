import type { ReactElement } from 'react';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name="add" size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: colors.primary,
    ...shadows.floating,
  },
}));
