import { useTranslation } from 'react-i18next';

import type { Agenda } from '../../api/generated';
import { useEditorName } from '../../hooks/useEditorName';
import { useFieldFormatter } from '../../hooks/useFieldFormatter';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordFields } from '../../hooks/useRecordFields';
import { useRecordTitles } from '../../hooks/useRecords';
import type { Conflict, ConflictField, ConflictSide } from '../../types/conflicts';
import { getStatusLabel } from '../../utils/recordFields';

export interface FieldComparison extends ConflictField {
  label: string;
  /** For display only: two records or users may read the same. */
  texts: Record<ConflictSide | 'base', string>;
  /** Who last changed the field on the server and when, if the record has had several edits. */
  theirEdit?: string;
}

export function useFieldComparisons(conflict: Conflict, agenda: Agenda): FieldComparison[] {
  const { t } = useTranslation('conflicts');
  const formatValue = useFieldFormatter();
  const { formatTimeOrDate } = useFormatters();
  const getEditorName = useEditorName();
  const definitions = new Map(useRecordFields(agenda).map(field => [field.key, field]));
  const referencedIds = conflict.fields
    .filter(({ key }) => definitions.get(key)?.type === 'reference')
    .flatMap(({ base, mine, theirs }) => [base, mine, theirs])
    .filter(value => typeof value === 'string');
  const { data: referenceTitles } = useRecordTitles(referencedIds);

  return conflict.fields.map(field => {
    const definition = definitions.get(field.key) ?? {
      key: field.key,
      type: 'text',
      label: t('removedField'),
    };
    const edit = conflict.edits.filter(({ fieldKeys }) => fieldKeys.includes(field.key)).at(-1);
    const toText = (value: unknown): string =>
      field.key === 'status' && typeof value === 'string'
        ? getStatusLabel(agenda, value)
        : formatValue(definition, value, { referenceTitles, hasShortDates: true }) ||
          t('emptyValue');
    return {
      ...field,
      label: definition.label,
      texts: { base: toText(field.base), mine: toText(field.mine), theirs: toText(field.theirs) },
      theirEdit:
        edit && conflict.edits.length > 1
          ? `${getEditorName(edit.userId)}, ${formatTimeOrDate(edit.editedAt)}`
          : undefined,
    };
  });
}
