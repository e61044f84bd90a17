import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import { CaptionLine } from './CaptionLine';
import { Icon } from './Icon';
import { Row } from './Layout';
import { RowFrame, rowStyles } from './RowFrame';
import { scaleWithText, Text } from './Text';

/** When less is left for the texts, `trailing` moves below them. */
const MIN_TEXT_WIDTH = 122;

interface ListRowProps {
  title: string;
  /** One caption line, or several. */
  subtitle?: string | string[];
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  footer?: ReactNode;
  /** A control beside the row. Screen readers cannot reach one nested in `trailing` of a pressable row. */
  action?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  titleColor?: ColorName;
  accessibilityLabel?: string;
}

/** A single word, such as an e-mail address, is truncated instead of being split. */
function getLineLimit(text: string): number {
  return text.includes(' ') ? 2 : 1;
}

export function ListRow({
  title,
  subtitle = [],
  leading,
  trailing,
  footer,
  action,
  hasChevron,
  titleColor,
  ...frameProps
}: ListRowProps): ReactElement {
  return (
    <View style={styles.container}>
      <RowFrame {...frameProps} style={[rowStyles.content, action ? styles.besideAction : null]}>
        {leading}
        <View style={styles.body}>
          <View style={[styles.texts, { flexBasis: scaleWithText(MIN_TEXT_WIDTH) }]}>
            <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
              {title}
            </Text>
            {[subtitle]
              .flat()
              .filter(Boolean)
              .map((line, index) => (
                <CaptionLine key={index} text={line} numberOfLines={getLineLimit(line)} />
              ))}
            {footer}
          </View>
          {trailing ? <Row style={styles.trailing}>{trailing}</Row> : null}
        </View>
        {hasChevron && <Icon name="chevron-forward" size={18} />}
      </RowFrame>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  besideAction: { paddingRight: spacing.xs },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  // Yoga ignores the basis of a row's only flexible child, so this one is flexible too.
  trailing: { flexShrink: 1, maxWidth: '100%' },
  action: { paddingRight: spacing.xs },
});
