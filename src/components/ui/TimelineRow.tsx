import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { Avatar } from './Avatar';
import { CaptionLine } from './CaptionLine';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowFrame, rowStyles } from './RowFrame';
import { Text } from './Text';

interface TimelineRowProps {
  title: string;
  /** Never truncated, because it holds comments. */
  subtitle?: string | string[];
  time: string;
  /** Shows the person's avatar instead of `icon`. */
  personName?: string;
  icon?: IconName;
  tone?: Tone;
  badge?: ReactNode;
  onPress?: () => void;
}

export function TimelineRow({
  title,
  subtitle = [],
  time,
  personName,
  icon = 'time-outline',
  tone,
  badge,
  onPress,
}: TimelineRowProps): ReactElement {
  return (
    <RowFrame onPress={onPress} style={styles.row}>
      {personName ? <Avatar name={personName} tone={tone} /> : <IconTile icon={icon} tone={tone} />}
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" style={rowStyles.content}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {time}
          </Text>
        </View>
        {[subtitle]
          .flat()
          .filter(Boolean)
          .map((line, index) => (
            <CaptionLine key={index} text={line} />
          ))}
        {badge ? <View style={styles.badge}>{badge}</View> : null}
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  content: { flex: 1, alignSelf: 'center' },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  badge: { flexDirection: 'row', marginTop: spacing.xs },
});
