import { v4 as createUuid } from 'uuid';
import type { Attachment } from '../api/generated';
import { MAX_FILE_BYTES } from '../config/files';
import type { Transaction } from '../database/database';
import { getDocument } from '../repositories/documents';
import { saveLocalFile } from '../repositories/localFiles';
import { getRecord } from '../repositories/records';
import type { Account } from '../sync/account';
import { createLocalPath } from '../sync/localFiles';
import { enqueueChange, getChangeTarget } from '../sync/queue';
import { enqueueUpload } from '../sync/uploadQueue';
import type { FileTarget, StoredFile, TemporaryFile } from '../types/files';
import { normalizeFileName } from '../utils/fileNames';

export class FileRefusedError extends Error {
  readonly reason: 'tooLarge' | 'empty' | 'unreadable' | 'parentUnavailable';
  readonly fileName: string;

  constructor(reason: FileRefusedError['reason'], fileName: string, cause?: unknown) {
    super(`File refused: ${reason}`, { cause });
    this.reason = reason;
    this.fileName = fileName;
  }
}

export function requireValidFileSize(sizeBytes: number, fileName: string): void {
  if (sizeBytes === 0 || sizeBytes > MAX_FILE_BYTES) {
    throw new FileRefusedError(sizeBytes === 0 ? 'empty' : 'tooLarge', fileName);
  }
}

/** Moves `file` to persistent storage, which the system never purges, and queues it for `target`. */
export async function addFile(
  account: Account,
  target: FileTarget,
  file: TemporaryFile,
): Promise<void> {
  const { fileStore } = account.services;
  const storagePath = createLocalPath(account, file.fileName);
  try {
    await fileStore.importFile(file.uri, storagePath);
    const digest = await fileStore.getDigest(storagePath);
    requireValidFileSize(digest.sizeBytes, file.fileName);
    const storedFile: StoredFile = {
      ...digest,
      id: createUuid(),
      fileName: normalizeFileName(file.fileName),
      caption: file.caption?.trim() || null,
      mime: file.mime,
      storagePath,
      uploadState: 'pending',
      createdBy: account.userId,
      createdAt: new Date().toISOString(),
    };
    await account.database.transaction(transaction => enqueueFile(transaction, target, storedFile));
  } catch (error) {
    await fileStore.deleteFile(storagePath);
    throw error;
  }
}

function enqueueFile(
  transaction: Transaction,
  target: FileTarget,
  file: StoredFile,
): Promise<void> {
  switch (target.type) {
    case 'record':
      return enqueueRecordFile(transaction, target.recordId, file);
    case 'draft':
      return saveDraftFile(transaction, target.draftId, file);
    case 'newDocument':
      return enqueueNewDocument(transaction, target.folderId, file);
    case 'checkIn':
      return enqueueCheckIn(transaction, target, file);
  }
}

async function enqueueRecordFile(
  transaction: Transaction,
  recordId: string,
  file: StoredFile,
): Promise<void> {
  const record = await getRecord(transaction, recordId);
  if (!record) {
    throw new FileRefusedError('parentUnavailable', file.fileName);
  }
  await enqueueUpload(transaction, 'record', getChangeTarget(record), file);
}

function saveDraftFile(transaction: Transaction, draftId: string, file: StoredFile): Promise<void> {
  const attachment: Attachment = { ...file, parentType: 'record', parentId: draftId };
  return saveLocalFile(transaction, { path: file.storagePath, attachment }, draftId);
}

async function enqueueNewDocument(
  transaction: Transaction,
  folderId: string,
  file: StoredFile,
): Promise<void> {
  const parent = { entityId: createUuid(), title: file.fileName };
  const attachment = await enqueueUpload(transaction, 'document', parent, file);
  await enqueueChange(transaction, {
    ...parent,
    kind: 'createDocument',
    createdId: parent.entityId,
    requiredIds: [attachment.id],
    payload: { folderId, attachment },
  });
}

async function enqueueCheckIn(
  transaction: Transaction,
  { documentId, baseVersion }: Extract<FileTarget, { type: 'checkIn' }>,
  file: StoredFile,
): Promise<void> {
  const document = await getDocument(transaction, documentId);
  if (!document) {
    throw new FileRefusedError('parentUnavailable', file.fileName);
  }
  const parent = { entityId: documentId, title: document.name };
  const attachment = await enqueueUpload(transaction, 'document', parent, file);
  await enqueueChange(transaction, {
    ...parent,
    kind: 'checkIn',
    requiredIds: [attachment.id],
    payload: { baseVersion, attachment },
  });
}
