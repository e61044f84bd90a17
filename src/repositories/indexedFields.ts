import type { FieldDef } from '../api/generated';
import { isSummaryField, MONEY_FIELD_KEYS } from '../utils/recordFields';

/** The fields in a row's search text and listed part. When they change, the row is rebuilt. */
export interface IndexedFields {
  searchedKeys: string[];
  referenceKeys: string[];
  summaryKeys: string[];
}

const SEARCHED_FIELD_TYPES = ['text', 'number', 'choice', 'phone', 'email', 'url', 'barcode'];

export function getIndexedFields(fieldDefs: readonly FieldDef[] = []): IndexedFields {
  const listKeys = (predicate: (field: FieldDef) => boolean): string[] =>
    fieldDefs
      .filter(predicate)
      .map(field => field.key)
      .sort();
  const isMoneyField = (field: FieldDef): boolean => MONEY_FIELD_KEYS.includes(field.key);
  // An amount is shown together with its currency.
  const showsMoney = fieldDefs.filter(isMoneyField).some(isSummaryField);
  return {
    searchedKeys: listKeys(field => SEARCHED_FIELD_TYPES.includes(field.type)),
    referenceKeys: listKeys(field => field.type === 'reference'),
    summaryKeys: listKeys(field => isSummaryField(field) || (showsMoney && isMoneyField(field))),
  };
}
