import type { BusinessRecord, FieldDef } from '../api/generated';
import { foldAccents } from '../utils/foldAccents';

const WORD_PATTERN = /[\p{L}\p{N}]+/gu;
const SEARCHED_FIELD_TYPES = new Set([
  'text',
  'number',
  'choice',
  'phone',
  'email',
  'url',
  'barcode',
]);

/** A private-use character: the tokenizer keeps it in a term, and no typed word starts with it. */
const REFERENCE_MARK = '\ue000';

/** Encodes a record id as one term, so that the search index also finds referring records. */
function buildReferenceTerm(recordId: string): string {
  return (
    REFERENCE_MARK +
    recordId.replace(/[^a-z0-9]/g, character => `${REFERENCE_MARK}${character.charCodeAt(0)}x`)
  );
}

/** Terms match by prefix, so indexing the suffixes of a key's words finds any part of them. */
function listKeySuffixes(key: string): string[] {
  const suffixes: string[] = [];
  for (const word of key.match(WORD_PATTERN) ?? []) {
    for (let start = 1; start < word.length - 1; start += 1) {
      suffixes.push(word.slice(start));
    }
  }
  return suffixes;
}

/** Returns the text of the record's row in `record_search`. */
export function buildSearchTerms(record: BusinessRecord, fieldDefs: readonly FieldDef[]): string {
  const texts = [record.title, record.key, ...listKeySuffixes(record.key), record.barcode];
  for (const field of fieldDefs) {
    const value = record.values[field.key];
    if (typeof value !== 'string' && typeof value !== 'number') {
      continue;
    }
    if (field.type === 'reference') {
      texts.push(buildReferenceTerm(String(value)));
    } else if (SEARCHED_FIELD_TYPES.has(field.type)) {
      texts.push(String(value));
    }
  }
  return foldAccents(texts.join(' '));
}

/** Returns the FTS5 query for records in which each word of `search` starts a term. */
export function buildSearchQuery(search: string): string {
  const words = foldAccents(search).match(WORD_PATTERN);
  return words ? words.map(word => `"${word}"*`).join(' ') : '""';
}

/** Returns the FTS5 query for records with a reference field that holds `recordId`. */
export function buildReferenceQuery(recordId: string): string {
  return `"${buildReferenceTerm(recordId)}"`;
}
