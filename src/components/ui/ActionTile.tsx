import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { useCardStyles } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionTileProps {
  icon: IconName;
  label: string;
  /** Puts the label beside the icon, for a tile that has half of a row or more. */
  isWide: boolean;
  onPress: () => void;
}

export function ActionTile({ icon, label, isWide, onPress }: ActionTileProps): ReactElement {
  const { card } = useCardStyles();
  return (
    <Touchable
      feedback="highlight"
      onPress={() => onPress()}
      style={[card, styles.tile, isWide && styles.wideTile]}
    >
      <Icon name={icon} size={22} color="link" />
      <Text
        variant={isWide ? 'bodyStrong' : 'badge'}
        color="link"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.xxs,
  },
  wideTile: { flexDirection: 'row', minHeight: sizes.button, gap: spacing.sm },
  label: { flexShrink: 1 },
});
