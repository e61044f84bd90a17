import type { SqlReader, Transaction } from '../database/database';

export interface FeedState {
  cursor: string | null;
  metadataVersion: string | null;
  /** When the end of the feed was last reached. Null until the first sync is complete. */
  lastSyncAt: number | null;
  /** Records received since the feed last started from its beginning. */
  receivedCount: number;
  totalCount: number | null;
  /** The number of stored pages that may have removed records. */
  removalPageCount: number;
}

export async function getFeedState(reader: SqlReader): Promise<FeedState> {
  const [state] = await reader.query<FeedState>(
    `SELECT cursor, metadata_version AS metadataVersion, last_sync_at AS lastSyncAt,
       received_count AS receivedCount, total_count AS totalCount,
       removal_page_count AS removalPageCount
     FROM feed_state`,
  );
  return state;
}

export function saveFeedState(transaction: Transaction, state: FeedState): Promise<void> {
  return transaction.execute(
    `UPDATE feed_state SET cursor = ?, metadata_version = ?, last_sync_at = ?,
       received_count = ?, total_count = ?, removal_page_count = ?`,
    [
      state.cursor,
      state.metadataVersion,
      state.lastSyncAt,
      state.receivedCount,
      state.totalCount,
      state.removalPageCount,
    ],
  );
}
