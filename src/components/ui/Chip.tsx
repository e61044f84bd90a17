import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Adds a clear button while the chip is selected. */
  onClear?: () => void;
  hasMenu?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  onClear,
  hasMenu,
}: ChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'blue' : 'text';
  const isClearable = isSelected && onClear !== undefined;
  return (
    <View style={styles.chip}>
      <View style={[styles.outline, isSelected && styles.selectedOutline]} />
      <Touchable
        accessibilityState={{ selected: isSelected }}
        onPress={() => onPress()}
        style={[styles.content, isClearable && styles.clearableContent]}
      >
        <Text
          variant={isSelected ? 'label' : 'note'}
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {hasMenu && !isClearable && <Icon name="chevron-down" size={14} color={color} />}
      </Touchable>
      {isClearable && (
        <Touchable
          aria-label={t('clearField', { label })}
          hitSlop={spacing.sm}
          onPress={() => onClear()}
          style={styles.clearButton}
        >
          <Icon name="close" size={16} color={color} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  chip: { flexDirection: 'row', minHeight: sizes.touchTarget, maxWidth: 260 },
  // The visible shape is lower than the touch target.
  outline: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedOutline: { borderColor: tones.blue.background, backgroundColor: tones.blue.background },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 14,
  },
  clearableContent: { paddingRight: 0 },
  label: { flexShrink: 1 },
  clearButton: { justifyContent: 'center', paddingLeft: spacing.xs, paddingRight: spacing.md },
}));
