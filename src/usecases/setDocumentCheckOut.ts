import { HttpError } from '../api/errors';
import { cancelCheckOut, checkOutDocument, type Document } from '../api/generated';
import { saveDocuments } from '../repositories/documentRows';
import type { Account } from '../sync/account';

/** Takes or cancels a check-out. It is never queued, because only the server can decide who holds it. */
export async function setDocumentCheckOut(
  account: Account,
  documentId: string,
  isCheckedOut: boolean,
): Promise<Document> {
  const sendRequest = isCheckedOut ? checkOutDocument : cancelCheckOut;
  try {
    const { data: document } = await sendRequest({
      client: account.api.client,
      path: { id: documentId },
    });
    await account.database.transaction(transaction => saveDocuments(transaction, [document]));
    return document;
  } catch (error) {
    if (error instanceof HttpError) {
      // A refusal means that the cached document or the cached rights are out of date.
      void account.sync.syncNow();
    }
    throw error;
  }
}
