import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { Avatar } from './Avatar';
import { CaptionLine } from './CaptionLine';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowFrame } from './RowFrame';
import { scaleWithText, Text } from './Text';

/** When less is left for the title, `time` moves below it. */
const MIN_TITLE_WIDTH = 140;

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
          <Text
            variant="bodyStrong"
            style={[styles.title, { flexBasis: scaleWithText(MIN_TITLE_WIDTH) }]}
          >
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
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
  badge: { flexDirection: 'row', marginTop: spacing.xs },
});
