import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Agenda, BusinessRecord, FieldDef } from '../../api/generated';
import { Card, Column, Section, Text } from '../../components/ui';
import { useEditorName } from '../../hooks/useEditorName';
import { useFieldFormatter } from '../../hooks/useFieldFormatter';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordFields } from '../../hooks/useRecordFields';
import { useRecordTitles } from '../../hooks/useRecords';
import { spacing } from '../../theme';
import { isEmptyValue } from '../../utils/fieldValidation';
import {
  findRecordDifferences,
  isCellUnchanged,
  type RecordDifference,
} from '../../utils/recordDifferences';
import { getAmountCurrency, getStatusLabel, type FieldValues } from '../../utils/recordFields';

interface RecordChangesProps {
  oldRecord: BusinessRecord;
  record: BusinessRecord;
  agenda: Agenda;
}

interface ChangedFieldProps extends RecordChangesProps {
  field: FieldDef;
  difference: RecordDifference;
}

function ChangedField({
  field,
  difference,
  oldRecord,
  record,
  agenda,
}: ChangedFieldProps): ReactElement {
  const { t } = useTranslation('workflow');
  const { before, after } = difference;
  const formatField = useFieldFormatter();
  const referencedIds =
    field.type === 'reference' ? [before, after].filter(id => typeof id === 'string') : [];
  const { data: referenceTitles } = useRecordTitles(referencedIds);

  function formatTableRow(row: FieldValues, currency: string | undefined): string {
    return (field.columns ?? [])
      .filter(column => !isEmptyValue(row[column.key]))
      .filter((column, index) => index === 0 || !isCellUnchanged(difference, column.key))
      .map((column, index) => {
        const text = formatField(column, row[column.key], { currency });
        return index === 0 ? text : `${column.label}\u00a0${text}`;
      })
      .join('\n');
  }

  function formatValue(value: unknown, { status, values }: BusinessRecord): string {
    if (field.key === 'status') {
      return getStatusLabel(agenda, status);
    }
    const currency = getAmountCurrency(values);
    if (field.type === 'table' && Array.isArray(value)) {
      return value.map(row => formatTableRow(row, currency)).join('\n\n');
    }
    return formatField(field, value, { referenceTitles, currency });
  }

  const oldText = formatValue(before, oldRecord);
  const newText = formatValue(after, record) || t('changes.removed');
  return (
    <Column gap="xxs" style={styles.field}>
      <Text variant="caption" color="textMuted">
        {field.label}
      </Text>
      {oldText ? (
        <Text color="textMuted" style={styles.oldValue} accessibilityHint={t('changes.oldValue')}>
          {oldText}
        </Text>
      ) : null}
      <Text variant="bodyStrong" color="amber" accessibilityHint={t('changes.newValue')}>
        {newText}
      </Text>
    </Column>
  );
}

/** Shows the old and the new value of each field that differs between two versions of a record. */
export const RecordChanges = memo((props: RecordChangesProps): ReactElement | null => {
  const { oldRecord, record, agenda } = props;
  const { t } = useTranslation('workflow');
  const { formatTimeOrDate } = useFormatters();
  const getEditorName = useEditorName();
  const fields = useRecordFields(agenda);
  const differences = findRecordDifferences(oldRecord, record);
  const rows = fields.flatMap(field => {
    const difference = differences.find(({ key }) => key === field.key);
    return difference
      ? [<ChangedField key={field.key} {...props} field={field} difference={difference} />]
      : [];
  });
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={t('changes.title')} color="amber">
      <Card>
        {rows}
        <View style={styles.field}>
          <Text variant="caption" color="textMuted">
            {t('changes.lastChange', {
              name: getEditorName(record.updatedBy),
              time: formatTimeOrDate(record.updatedAt),
            })}
          </Text>
        </View>
      </Card>
    </Section>
  );
});

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  oldValue: { textDecorationLine: 'line-through' },
});
