import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { LiveRegion } from './LiveRegion';
import { scaleWithText, Text } from './Text';
import { Touchable } from './Touchable';

/** When less is left for the message, `action` moves below it. */
const MIN_MESSAGE_WIDTH = 190;
/** Widens a label as short as "Fix" to a full touch target. */
const ACTION_HIT_SLOP = { left: spacing.xl };

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  title,
  tone = 'gray',
  icon = 'information-circle-outline',
  action,
}: BannerProps): ReactElement {
  const { tones } = useTheme();
  const isProblem = tone === 'red' || tone === 'amber';
  const flexBasis = title ? '100%' : scaleWithText(MIN_MESSAGE_WIDTH);
  return (
    <LiveRegion
      announcement={isProblem ? (title ?? message) : undefined}
      style={[styles.banner, { backgroundColor: tones[tone].background }]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis }]}>
          {title ? (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant={title ? 'caption' : 'note'} color={tone}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable
            hitSlop={ACTION_HIT_SLOP}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="label" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  // Yoga ignores the basis of a row's only flexible child, so this one is flexible too.
  action: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
