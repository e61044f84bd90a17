import type { Agenda, FieldDef } from '../../api/generated';
import type { FieldFormatter } from '../../hooks/useFieldFormatter';
import type { ListedRecordWithTitles } from '../../types/records';
import { getAmountCurrency, getFilledFields, isSummaryField } from '../../utils/recordFields';

/** Returns the texts of the record's `showInSummary` values. A true boolean appears as its label. */
export function formatRecordSummary(
  formatValue: FieldFormatter,
  { values, referenceTitles }: ListedRecordWithTitles,
  agenda: Agenda,
  includeField: (field: FieldDef) => boolean = () => true,
): string[] {
  const options = { referenceTitles, currency: getAmountCurrency(values), hasShortDates: true };
  return getFilledFields(agenda, values)
    .filter(field => isSummaryField(field) && values[field.key] !== false)
    .filter(includeField)
    .map(field =>
      field.type === 'boolean' ? field.label : formatValue(field, values[field.key], options),
    );
}
