import type { FieldDef } from '../api/generated';
import { isSummaryField } from '../utils/recordFields';

/** All that a record's row depends on in its agenda. When this changes, the row is rebuilt. */
export interface IndexedFields {
  searchedKeys: string[];
  referenceKeys: string[];
  summaryKeys: string[];
}

const SEARCHED_FIELD_TYPES = ['text', 'number', 'choice', 'phone', 'email', 'url', 'barcode'];

/** An amount is shown together with its currency. */
const MONEY_FIELD_KEYS = ['amount', 'currency'];

export function getIndexedFields(fieldDefs: readonly FieldDef[] = []): IndexedFields {
  const listKeys = (predicate: (field: FieldDef) => boolean): string[] =>
    fieldDefs
      .filter(predicate)
      .map(field => field.key)
      .sort();
  const isMoneyField = (field: FieldDef): boolean => MONEY_FIELD_KEYS.includes(field.key);
  const showsMoney = fieldDefs.filter(isMoneyField).some(isSummaryField);
  return {
    searchedKeys: listKeys(field => SEARCHED_FIELD_TYPES.includes(field.type)),
    referenceKeys: listKeys(field => field.type === 'reference'),
    summaryKeys: listKeys(field => isSummaryField(field) || (showsMoney && isMoneyField(field))),
  };
}
