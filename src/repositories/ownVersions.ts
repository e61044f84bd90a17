import type { SqlReader, Transaction } from '../database/database';
import { JSON_LIST } from '../database/sql';

export interface VersionStep {
  recordId: string;
  previousVersion: number;
  version: number;
}

export function saveOwnVersion(transaction: Transaction, step: VersionStep): Promise<void> {
  return transaction.execute(
    'INSERT OR REPLACE INTO own_versions (record_id, previous_version, version) VALUES (?, ?, ?)',
    [step.recordId, step.previousVersion, step.version],
  );
}

/** Returns the last version that only this phone's changes separate from `baseVersion`. */
export async function getRebasedVersion(
  reader: SqlReader,
  recordId: string,
  baseVersion: number,
): Promise<number> {
  const steps = await reader.query<{ previous_version: number; version: number }>(
    `SELECT previous_version, version FROM own_versions
     WHERE record_id = ? AND previous_version >= ? ORDER BY previous_version`,
    [recordId, baseVersion],
  );
  return steps.reduce(
    (version, step) => (step.previous_version === version ? step.version : version),
    baseVersion,
  );
}

/** Forgets the versions of removed records, and those that a restored server no longer has. */
export function deleteObsoleteOwnVersions(
  transaction: Transaction,
  recordIds: readonly string[],
): Promise<void> {
  return transaction.execute(
    `DELETE FROM own_versions WHERE record_id IN ${JSON_LIST} AND NOT EXISTS (
       SELECT 1 FROM records WHERE id = record_id AND server_details ->> 'version' >= version
     )`,
    [JSON.stringify(recordIds)],
  );
}
