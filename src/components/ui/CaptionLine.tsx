import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import { Row } from './Layout';
import { scaleWithText, Text } from './Text';

interface CaptionLineProps {
  /** One fact, or several joined by " · ". */
  text: string;
  color?: ColorName;
  /** The limit for each fact. */
  numberOfLines?: number;
  /** Shares only this line, so that the row's other lines keep their full width. */
  trailing?: ReactNode;
}

const SEPARATOR = ' · ';
const SEPARATOR_WIDTH = 12;
/** When less is left for the facts, `trailing` moves below them. */
const MIN_FACTS_WIDTH = 112;

/** A long e-mail address then wraps before its domain, not in the middle of a word. */
function allowBreakInEmail(text: string): string {
  return text.replace('@', '\u200b@');
}

/** Wraps between facts, so that a key, a name or a date is not split across lines. */
export function CaptionLine({
  text,
  color = 'textMuted',
  numberOfLines,
  trailing,
}: CaptionLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <View style={[styles.facts, { flexBasis: scaleWithText(MIN_FACTS_WIDTH) }]}>
        {text.split(SEPARATOR).map((fact, index) => (
          <View key={index} style={styles.fact}>
            {index > 0 && (
              <View style={styles.separator}>
                <Text variant="caption" color={color}>
                  {SEPARATOR}
                </Text>
              </View>
            )}
            <Text
              variant="caption"
              color={color}
              numberOfLines={numberOfLines}
              style={styles.factText}
            >
              {allowBreakInEmail(fact)}
            </Text>
          </View>
        ))}
      </View>
      {trailing ? <Row style={styles.trailing}>{trailing}</Row> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    overflow: 'hidden',
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexShrink: 1,
    // A separator that starts a wrapped line falls outside `line`, which clips it.
    marginLeft: -SEPARATOR_WIDTH,
  },
  fact: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, paddingLeft: SEPARATOR_WIDTH },
  factText: { flexShrink: 1 },
  // Wider than the gap that it is centred on, to hold its spaces at a large text size.
  separator: {
    position: 'absolute',
    left: -SEPARATOR_WIDTH,
    width: 3 * SEPARATOR_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  // Yoga ignores the basis of a row's only flexible child, so this one is flexible too.
  trailing: { flexShrink: 1, maxWidth: '100%', paddingVertical: spacing.xxs },
});
