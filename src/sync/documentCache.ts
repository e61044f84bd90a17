import type { ChangePage } from '../api/generated';
import type { Transaction } from '../database/database';
import {
  deleteFeedRows,
  deleteStaleFeedRows,
  markFeedRowsStale,
  saveDocuments,
} from '../repositories/documentRows';
import { saveFolders } from '../repositories/folders';

export async function storeDocumentPage(transaction: Transaction, page: ChangePage): Promise<void> {
  if (page.isFullResync) {
    await markFeedRowsStale(transaction, 'folders');
    await markFeedRowsStale(transaction, 'documents');
  }
  await saveFolders(transaction, page.folders);
  await saveDocuments(transaction, page.documents);
  await deleteFeedRows(transaction, 'folders', page.removedFolderIds);
  await deleteFeedRows(transaction, 'documents', page.removedDocumentIds);
  if (!page.hasMore) {
    await deleteStaleFeedRows(transaction, 'folders');
    await deleteStaleFeedRows(transaction, 'documents');
  }
}
