import type { SqlReader } from '../database/database';
import { JSON_LIST } from '../database/sql';
import type { DisplayedRecord } from '../types/records';
import { queryRecords } from './records';

const MAX_MATCH_COUNT = 50;

/** Returns the records whose barcode or key is one of `codes`. Keys ignore letter case. */
export function getRecordsByCodes(reader: SqlReader, codes: string[]): Promise<DisplayedRecord[]> {
  const codeList = JSON.stringify(codes);
  // The key index starts with agenda_id, so the lookup has to name the agendas.
  return queryRecords(
    reader,
    `WHERE row_id IN (
       SELECT row_id FROM records WHERE is_hidden = 0 AND agenda_id IN (SELECT id FROM agendas) AND key IN ${JSON_LIST}
       UNION ALL
       SELECT row_id FROM records WHERE is_hidden = 0 AND barcode IN ${JSON_LIST}
       LIMIT ${MAX_MATCH_COUNT}
     ) ORDER BY sort_title, key`,
    [codeList, codeList],
  );
}
