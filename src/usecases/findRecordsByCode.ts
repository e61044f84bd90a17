import { HttpError, TransportError } from '../api/errors';
import { MAX_SEARCH_LENGTH } from '../config/search';
import { getRecordsByCodes } from '../repositories/recordCodes';
import { addReferenceTitles } from '../repositories/recordReferences';
import type { Account } from '../sync/account';
import { lookUpRecords } from '../sync/lookup';
import type { RecordWithTitles } from '../types/records';
import { listCodeCandidates, normalizeCode } from '../utils/barcodes';

export interface CodeMatches {
  records: RecordWithTitles[];
  /** True when the cache has no match and the server gave no answer. */
  isServerUnchecked: boolean;
}

/** Looks `rawCode` up in the cache, and on a miss asks the server. */
export async function findRecordsByCode(account: Account, rawCode: string): Promise<CodeMatches> {
  const code = normalizeCode(rawCode, account.serverUrl);
  const records = await getCachedMatches(account, rawCode);
  if (records.length > 0 || code.length > MAX_SEARCH_LENGTH) {
    return { records, isServerUnchecked: false };
  }
  try {
    await lookUpRecords(account, { code });
  } catch (error) {
    if (error instanceof TransportError || error instanceof HttpError) {
      return { records, isServerUnchecked: true };
    }
    throw error;
  }
  // Read again, because a pending change may have deleted the answer's record or changed its code.
  return { records: await getCachedMatches(account, rawCode), isServerUnchecked: false };
}

/** Returns `code` as a cached record spells it, because text search tells UPC-A from EAN-13. */
export async function getStoredCode(account: Account, code: string): Promise<string> {
  const barcodes = (await getCachedMatches(account, code)).map(record => record.barcode);
  return (
    listCodeCandidates(code, account.serverUrl).find(candidate => barcodes.includes(candidate)) ??
    code
  );
}

async function getCachedMatches(
  { database, serverUrl }: Account,
  rawCode: string,
): Promise<RecordWithTitles[]> {
  const records = await getRecordsByCodes(database, listCodeCandidates(rawCode, serverUrl));
  return addReferenceTitles(database, records);
}
