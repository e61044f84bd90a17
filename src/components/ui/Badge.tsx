import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Replaces `label` for screen readers, where the icon carries part of the meaning. */
  accessibilityLabel?: string;
}

export function Badge({
  label,
  tone = 'gray',
  icon,
  accessibilityLabel,
}: BadgeProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View
      role={accessibilityLabel ? 'img' : undefined}
      aria-label={accessibilityLabel}
      style={[styles.badge, { backgroundColor: tones[tone].background }]}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="badge" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
