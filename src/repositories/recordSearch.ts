import type { BusinessRecord } from '../api/generated';
import { joinConditions, type SqlFragment } from '../database/sql';
import type { RecordFilter } from '../types/records';
import { foldAccents } from '../utils/foldAccents';
import type { IndexedFields } from './indexedFields';

const WORD_PATTERN = /[\p{L}\p{N}]+/gu;
// The lookahead spares most characters the slow test of Unicode properties.
const PUNCTUATION_PATTERN = /(?![ a-z0-9])[^\p{L}\p{N}]/gu;

// The search text also holds tags: terms that stand for an id. No typed word starts with "#".
const TAG_PREFIXES = { agenda: '#a', status: '#s', owner: '#o', reference: '#r' };

/** The characters that the tokenizer would split at or fold, which would make distinct ids equal. */
const ESCAPED_CHARACTER_PATTERN = /[^a-z0-9-]/g;

function escapeCharacter(character: string): string {
  return `%${character.charCodeAt(0)}%`;
}

function buildTag(type: keyof typeof TAG_PREFIXES, id: string): string {
  return TAG_PREFIXES[type] + id.replace(ESCAPED_CHARACTER_PATTERN, escapeCharacter);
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
export function foldSearchedValues(
  record: BusinessRecord,
  searchedKeys: readonly string[],
): string {
  const texts = [record.title, record.key, ...listKeySuffixes(record.key), record.barcode];
  for (const key of searchedKeys) {
    const value = record.values[key];
    if (typeof value === 'string' || typeof value === 'number') {
      texts.push(String(value));
    }
  }
  return foldAccents(texts.join(' '));
}

/** Returns the value of `records.search_text`. A space precedes each of its terms. */
export function buildSearchText(record: BusinessRecord, fields: IndexedFields): string {
  const referencedIds = fields.referenceKeys
    .map(key => record.values[key])
    .filter(value => typeof value === 'string');
  return [
    '',
    foldSearchedValues(record, fields.searchedKeys).replace(PUNCTUATION_PATTERN, ' '),
    buildTag('agenda', record.agendaId),
    buildTag('status', record.status),
    buildTag('owner', record.ownerId ?? ''),
    ...referencedIds.map(id => buildTag('reference', id)),
  ].join(' ');
}

export function hasSearchText({ search = '' }: RecordFilter): boolean {
  return search.trim() !== '';
}

function listSearchWords({ search = '' }: RecordFilter): string[] {
  return foldAccents(search).match(WORD_PATTERN) ?? [];
}

/** Tests one row, without the index, for a term that starts with each word of `filter.search`. */
export function buildSearchCondition(filter: RecordFilter): SqlFragment {
  const words = listSearchWords(filter);
  return words.length > 0
    ? joinConditions(
        words.map(word => ({ sql: 'instr(search_text, ?)', parameters: [` ${word}`] })),
      )
    : { sql: 'FALSE', parameters: [] };
}

function buildTagQuery(type: keyof typeof TAG_PREFIXES, ids: readonly string[]): string {
  return `(${ids.map(id => `"${buildTag(type, id)}"`).join(' OR ')})`;
}

/**
 * Returns the FTS5 query for the rows of `buildSearchCondition`. It includes the other filters
 * except the dates, which keeps the number of matches small.
 */
export function buildSearchQuery(filter: RecordFilter): string {
  const { agendaId, ownerId, statuses = [] } = filter;
  const words = listSearchWords(filter);
  if (words.length === 0) {
    return '""';
  }
  return [
    ...words.map(word => `"${word}"*`),
    agendaId !== undefined && buildTagQuery('agenda', [agendaId]),
    ownerId !== undefined && buildTagQuery('owner', [ownerId]),
    statuses.length > 0 && buildTagQuery('status', statuses),
  ]
    .filter(Boolean)
    .join(' AND ');
}

/** Returns the FTS5 query for records with a reference field that holds `recordId`. */
export function buildReferenceQuery(recordId: string): string {
  return buildTagQuery('reference', [recordId]);
}
