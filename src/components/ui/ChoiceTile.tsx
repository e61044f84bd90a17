import type { ReactElement } from 'react';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceTileProps {
  label: string;
  value: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceTile({ label, value, isSelected, onPress }: ChoiceTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Row style={styles.header}>
        <Text variant="caption" color={isSelected ? 'textSecondary' : 'textMuted'}>
          {label}
        </Text>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'link' : 'textMuted'}
        />
      </Row>
      <Text>{value}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  // Full width that shrinks: tiles share a row equally, and fill a column.
  tile: {
    width: '100%',
    flexShrink: 1,
    alignSelf: 'stretch',
    gap: spacing.xxs,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: tones.blue.background,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  header: { justifyContent: 'space-between' },
}));
