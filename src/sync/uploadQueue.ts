import { v4 as createUuid } from 'uuid';
import type { Attachment } from '../api/generated';
import type { Transaction } from '../database/database';
import { deleteLocalFileRows, saveLocalFile } from '../repositories/localFiles';
import { getEntityChanges } from '../repositories/pendingChanges';
import type { ChangeTarget, PendingChange } from '../types/changes';
import type { StoredFile } from '../types/files';
import { enqueueChange, removeChange } from './queue';

export async function enqueueUpload(
  transaction: Transaction,
  parentType: Attachment['parentType'],
  parent: ChangeTarget,
  file: StoredFile,
): Promise<Attachment> {
  const attachment = { ...file, parentType, parentId: parent.entityId };
  await saveLocalFile(transaction, { path: file.storagePath, attachment });
  await enqueueChange(transaction, {
    ...parent,
    kind: 'upload',
    id: file.id,
    createdId: file.id,
    payload: attachment,
  });
  return attachment;
}

async function getUploads(
  transaction: Transaction,
  recordId: string,
): Promise<PendingChange<'upload'>[]> {
  const changes = await getEntityChanges(transaction, [recordId]);
  return changes.filter(change => change.kind === 'upload');
}

/** Queues the unsent files of `recordId` for `newRecord` instead. */
export async function moveUploads(
  transaction: Transaction,
  recordId: string,
  newRecord: ChangeTarget,
): Promise<void> {
  for (const { id, payload } of await getUploads(transaction, recordId)) {
    await removeChange(transaction, id);
    await deleteLocalFileRows(transaction, [payload.storagePath]);
    // After a lost reply, the server knows the old id as an attachment of the old record.
    await enqueueUpload(transaction, 'record', newRecord, { ...payload, id: createUuid() });
  }
}

/** Removes the unsent files of `recordId` from the queue. */
export async function removeUploads(transaction: Transaction, recordId: string): Promise<void> {
  for (const { id } of await getUploads(transaction, recordId)) {
    await removeChange(transaction, id);
  }
}
