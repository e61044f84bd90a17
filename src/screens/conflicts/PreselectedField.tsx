import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, FadeIn, Icon, Row, ValueRow } from '../../components/ui';
import { spacing } from '../../theme';
import type { ConflictSide } from '../../types/conflicts';
import { SideChooser, type SideChooserProps } from './SideChooser';

/** A field that needs no decision. It shows the kept value and expands to change it. */
export function PreselectedField({
  field,
  side,
  onChoose,
}: SideChooserProps & { side: ConflictSide }): ReactElement {
  const { t } = useTranslation('conflicts');
  const [isExpanded, setIsExpanded] = useState(false);
  const chevron = isExpanded ? 'chevron-up' : 'chevron-down';

  return (
    <View>
      <ValueRow
        label={field.label}
        value={field.texts[side]}
        trailing={
          <Row gap="md">
            <Badge label={t(side)} tone={side === 'mine' ? 'blue' : 'gray'} />
            <Icon name={field.isLocked ? 'lock-closed-outline' : chevron} color="textMuted" />
          </Row>
        }
        onPress={field.isLocked ? undefined : () => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <FadeIn style={styles.chooser}>
          <SideChooser field={field} side={side} onChoose={onChoose} />
        </FadeIn>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
});
