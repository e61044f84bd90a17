import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceTile, Column, Text } from '../../components/ui';
import { spacing } from '../../theme';
import type { ConflictSide } from '../../types/conflicts';
import type { FieldComparison } from './useFieldComparisons';

const SIDES: ConflictSide[] = ['mine', 'theirs'];
/** Matches text that is too long, or has a word or number too long, for half the width of a small phone. */
const LONG_TEXT_PATTERN = /[\s\S]{33}|\S{13}|[\d\s]{13}/;

export interface SideChooserProps {
  field: FieldComparison;
  side: ConflictSide | null;
  onChoose: (side: ConflictSide) => void;
}

/** The two values of a field as a radio group, with the original value below. */
export function SideChooser({ field, side, onChoose }: SideChooserProps): ReactElement {
  const { t } = useTranslation('conflicts');
  const isStacked = SIDES.some(option => LONG_TEXT_PATTERN.test(field.texts[option]));

  return (
    <Column gap="sm">
      <View
        role="radiogroup"
        aria-label={field.label}
        style={[styles.options, !isStacked && styles.sideBySide]}
      >
        {SIDES.map(option => (
          <ChoiceTile
            key={option}
            label={t(option)}
            value={field.texts[option]}
            isSelected={side === option}
            onPress={() => onChoose(option)}
          />
        ))}
      </View>
      <View>
        <Text variant="caption" color="textMuted" numberOfLines={3}>
          {t('originalValue', { value: field.texts.base })}
        </Text>
        {field.theirEdit !== undefined && (
          <Text variant="caption" color="textMuted">
            {t('theirEdit', { edit: field.theirEdit })}
          </Text>
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row' },
});
