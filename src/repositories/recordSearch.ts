import type { BusinessRecord, FieldDef } from '../api/generated';
import type { RecordFilter } from '../types/records';
import { foldAccents } from '../utils/foldAccents';
import { listReferencedIds } from '../utils/recordPatch';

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

// The search index also holds tags: terms that stand for an id. They start with a private-use
// character, which the tokenizer keeps and which no typed word contains.
const TAG_PREFIXES = { agenda: '\ue000', status: '\ue001', owner: '\ue002', reference: '\ue003' };
const TAG_ESCAPE = '\ue004';

/** Escapes the characters that the tokenizer would split at or fold, so that distinct ids stay distinct. */
function buildTag(type: keyof typeof TAG_PREFIXES, id: string): string {
  return (
    TAG_PREFIXES[type] +
    id.replace(/[^a-z0-9]/g, character => `${TAG_ESCAPE}${character.charCodeAt(0)}x`)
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

/** Returns the folded text by which a user finds the record. */
export function buildSearchTerms(record: BusinessRecord, fieldDefs: readonly FieldDef[]): string {
  const texts = [record.title, record.key, ...listKeySuffixes(record.key), record.barcode];
  for (const field of fieldDefs) {
    const value = record.values[field.key];
    if (
      SEARCHED_FIELD_TYPES.has(field.type) &&
      (typeof value === 'string' || typeof value === 'number')
    ) {
      texts.push(String(value));
    }
  }
  return foldAccents(texts.join(' '));
}

/** Returns the content of the record's row in `record_search`. */
export function buildIndexEntry(record: BusinessRecord, fieldDefs: FieldDef[]): string {
  return [
    buildSearchTerms(record, fieldDefs),
    buildTag('agenda', record.agendaId),
    buildTag('status', record.status),
    buildTag('owner', record.ownerId ?? ''),
    ...listReferencedIds({ fieldDefs }, record).map(id => buildTag('reference', id)),
  ].join(' ');
}

/**
 * Returns the FTS5 query for records in which each word of `filter.search` starts a term. It
 * includes the other filters except the dates, which keeps the number of matches small.
 */
export function buildSearchQuery({
  search = '',
  agendaId,
  ownerId,
  statuses = [],
}: RecordFilter): string {
  const words = foldAccents(search).match(WORD_PATTERN);
  if (!words) {
    return '""';
  }
  return [
    ...words.map(word => `"${word}"*`),
    agendaId !== undefined && buildTag('agenda', agendaId),
    ownerId !== undefined && buildTag('owner', ownerId),
    statuses.length > 0 && `(${statuses.map(status => buildTag('status', status)).join(' OR ')})`,
  ]
    .filter(Boolean)
    .join(' AND ');
}

/** Returns the FTS5 query for records with a reference field that holds `recordId`. */
export function buildReferenceQuery(recordId: string): string {
  return buildTag('reference', recordId);
}
