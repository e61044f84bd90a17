import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Row, Section, Text, useToast } from '../../components/ui';
import { useLocalWrite } from '../../components/useLocalWrite';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { ConflictSide } from '../../types/conflicts';
import { resolveConflict } from '../../usecases/resolveConflict';
import { PreselectedField } from './PreselectedField';
import { ResolverLayout, type ResolverProps } from './ResolverLayout';
import { SideChooser } from './SideChooser';
import { useFieldComparisons, type FieldComparison } from './useFieldComparisons';

/** Includes their value, so that a choice lapses when a sync changes that value again. */
function getChoiceKey(field: FieldComparison): string {
  return `${field.key}=${JSON.stringify(field.theirs)}`;
}

export function FieldConflicts({ conflict, agenda }: ResolverProps): ReactElement {
  const { t } = useTranslation('conflicts');
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const fields = useFieldComparisons(conflict, agenda);
  const [choices, setChoices] = useState<Partial<Record<string, ConflictSide>>>({});
  const conflictingFields = fields.filter(
    field => !field.isLocked && field.preselectedSide === null,
  );
  const preselectedFields = fields.filter(field => !conflictingFields.includes(field));

  function getSide(field: FieldComparison): ConflictSide | null {
    return choices[getChoiceKey(field)] ?? field.preselectedSide;
  }

  function getFinalSide(field: FieldComparison): ConflictSide {
    return !field.isLocked && getSide(field) === 'mine' ? 'mine' : 'theirs';
  }

  function chooseSide(targets: FieldComparison[], side: ConflictSide): void {
    setChoices({
      ...choices,
      ...Object.fromEntries(targets.map(field => [getChoiceKey(field), side])),
    });
  }

  const finalSides = Object.fromEntries(fields.map(field => [field.key, getFinalSide(field)]));
  const save = useLocalWrite(
    account => resolveConflict(account, conflict, finalSides),
    () => {
      closeScreen();
      showToast(t('resolved'));
    },
  );
  const undecidedCount = conflictingFields.filter(field => getSide(field) === null).length;
  const saveLabel = undecidedCount > 0 ? t('undecidedCount', { count: undecidedCount }) : t('save');

  return (
    <ResolverLayout
      conflict={conflict}
      footer={
        <Button
          grow
          label={saveLabel}
          disabled={undecidedCount > 0}
          isBusy={save.isPending || save.isSuccess}
          onPress={() => save.mutate()}
        />
      }
    >
      {conflictingFields.length > 0 && (
        <Section
          title={t('changedByBoth')}
          right={
            conflictingFields.length > 1 && (
              <Row>
                <Button
                  variant="link"
                  label={t('allMine')}
                  onPress={() => chooseSide(conflictingFields, 'mine')}
                />
                <Button
                  variant="link"
                  label={t('allTheirs')}
                  onPress={() => chooseSide(conflictingFields, 'theirs')}
                />
              </Row>
            )
          }
        >
          <Column>
            {conflictingFields.map(field => (
              <Card key={field.key} isPadded>
                <Column gap="sm">
                  <Text variant="label" color="textSecondary">
                    {field.label}
                  </Text>
                  <SideChooser
                    field={field}
                    side={getSide(field)}
                    onChoose={side => chooseSide([field], side)}
                  />
                </Column>
              </Card>
            ))}
          </Column>
        </Section>
      )}
      {preselectedFields.length > 0 && (
        <Section title={t('changedByOne')}>
          <Card>
            {preselectedFields.map(field => (
              <PreselectedField
                key={field.key}
                field={field}
                side={getFinalSide(field)}
                onChoose={side => chooseSide([field], side)}
              />
            ))}
          </Card>
        </Section>
      )}
      {fields.length === 0 && <Text color="textMuted">{t('identicalValues')}</Text>}
    </ResolverLayout>
  );
}
