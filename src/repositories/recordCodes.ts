import type { SqlReader } from '../database/database';
import { buildPlaceholders } from '../database/sql';
import type { DisplayedRecord } from '../types/records';
import { foldAccents } from '../utils/foldAccents';
import {
  DISPLAYED_RECORD_COLUMNS,
  type DisplayedRecordRow,
  parseDisplayedRecord,
} from './recordParts';

const MAX_MATCH_COUNT = 50;

function compareByTitle(first: DisplayedRecord, second: DisplayedRecord): number {
  const [firstText, secondText] = [first, second].map(({ title, key }) =>
    foldAccents(`${title}\n${key}`),
  );
  return Number(firstText > secondText) - Number(firstText < secondText);
}

/** Returns the records whose barcode or key is one of `codes`, by title. Keys ignore letter case. */
export async function getRecordsByCodes(
  reader: SqlReader,
  codes: string[],
): Promise<DisplayedRecord[]> {
  if (codes.length === 0) {
    return [];
  }
  const codeList = buildPlaceholders(codes);
  // The key index starts with agenda_id, so the lookup has to go through the agendas. Preparing
  // the statement is most of its cost, so duplicates and order are left to JavaScript.
  const rows = await reader.query<DisplayedRecordRow>(
    `SELECT ${DISPLAYED_RECORD_COLUMNS} FROM records WHERE is_hidden = 0 AND barcode IN ${codeList}
     UNION ALL
     SELECT ${DISPLAYED_RECORD_COLUMNS} FROM agendas CROSS JOIN records INDEXED BY records_by_key
     WHERE is_hidden = 0 AND agenda_id = agendas.id AND key IN ${codeList}
     LIMIT ${MAX_MATCH_COUNT}`,
    [...codes, ...codes],
  );
  const recordsById = new Map(rows.map(parseDisplayedRecord).map(record => [record.id, record]));
  return [...recordsById.values()].sort(compareByTitle);
}
