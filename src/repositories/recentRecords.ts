import type { SqlReader, Transaction } from '../database/database';
import type { DisplayedRecord } from '../types/records';
import { queryRecords } from './records';

const LISTED_COUNT = 5;

/** More than are listed, so that deleted and revoked records leave no gaps. */
const RETAINED_COUNT = 20;

export function getRecentRecords(reader: SqlReader): Promise<DisplayedRecord[]> {
  return queryRecords(
    reader,
    `JOIN recent_records ON record_id = id WHERE NOT is_hidden ORDER BY sequence DESC LIMIT ${LISTED_COUNT}`,
  );
}

export async function addRecentRecord(transaction: Transaction, recordId: string): Promise<void> {
  await transaction.execute('INSERT OR REPLACE INTO recent_records (record_id) VALUES (?)', [
    recordId,
  ]);
  await transaction.execute(
    `DELETE FROM recent_records
     WHERE sequence NOT IN (SELECT sequence FROM recent_records ORDER BY sequence DESC LIMIT ${RETAINED_COUNT})`,
  );
}
