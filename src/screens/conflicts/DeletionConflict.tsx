import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, ChoiceTile, Section, Text, useToast, ValueRow } from '../../components/ui';
import { useLocalWrite } from '../../components/useLocalWrite';
import { spacing } from '../../theme';
import type { ConflictSide } from '../../types/conflicts';
import type { RootScreenProps } from '../../types/navigation';
import { resolveDeletionConflict } from '../../usecases/resolveConflict';
import { ResolverLayout, type ResolverProps } from './ResolverLayout';
import { useFieldComparisons } from './useFieldComparisons';

/** Resolves an edit against a delete, whichever side deleted. */
export function DeletionConflict({ conflict, agenda }: ResolverProps): ReactElement {
  const { t } = useTranslation('conflicts');
  const navigation = useNavigation<RootScreenProps<'ConflictResolver'>['navigation']>();
  const showToast = useToast();
  const [side, setSide] = useState<ConflictSide | null>(null);
  const type = conflict.type === 'deletedByMe' ? 'deletedByMe' : 'deletedByThem';
  const editingSide = type === 'deletedByMe' ? 'theirs' : 'mine';
  const editedFields = useFieldComparisons(conflict, agenda).filter(
    field => !isEqual(field[editingSide], field.base),
  );
  const canKeepMine = type === 'deletedByMe' ? agenda.canDelete : agenda.canCreate;
  const sides: ConflictSide[] = canKeepMine ? ['mine', 'theirs'] : ['theirs'];

  function leaveResolver(keptRecordId: string | null): void {
    const isOriginalDeleted = keptRecordId !== conflict.record.id;
    const isAboveDetail = navigation.getState().routes.at(-2)?.name === 'RecordDetail';
    navigation.pop(isOriginalDeleted && isAboveDetail ? 2 : 1);
    if (isOriginalDeleted && keptRecordId) {
      navigation.navigate('RecordDetail', { recordId: keptRecordId });
    }
  }

  const save = useLocalWrite(
    (account, chosenSide: ConflictSide) => resolveDeletionConflict(account, conflict, chosenSide),
    keptRecordId => {
      // The user may have left during the write.
      if (navigation.isFocused()) {
        leaveResolver(keptRecordId);
      }
      showToast(t('resolved'));
    },
  );

  return (
    <ResolverLayout
      conflict={conflict}
      footer={
        <Button
          grow
          label={t('saveChoice')}
          disabled={!side}
          isBusy={save.isPending || save.isSuccess}
          onPress={() => side && save.mutate(side)}
        />
      }
    >
      <Section title={t('deletionQuestion')}>
        <Card isPadded>
          <View role="radiogroup" aria-label={t('deletionQuestion')} style={styles.options}>
            {sides.map(option => (
              <ChoiceTile
                key={option}
                label={t(option)}
                value={t(`${type}.${option}`)}
                isSelected={side === option}
                onPress={() => setSide(option)}
              />
            ))}
          </View>
          {!canKeepMine && (
            <Text variant="caption" color="textMuted">
              {t(`${type}.missingRight`)}
            </Text>
          )}
        </Card>
      </Section>
      {editedFields.length > 0 && (
        <Section title={t(`${type}.changes`)}>
          <Card>
            {editedFields.map(field => (
              <ValueRow key={field.key} label={field.label} value={field.texts[editingSide]} />
            ))}
          </Card>
        </Section>
      )}
    </ResolverLayout>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
