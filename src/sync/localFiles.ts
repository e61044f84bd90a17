import { v4 as createUuid } from 'uuid';
import { sendAuthorizedTransfer } from '../api/fileTransfers';
import type { Attachment } from '../api/generated';
import {
  deleteLocalFileRows,
  filterUnregisteredPaths,
  getLocalFile,
  saveLocalFile,
  type LocalFile,
} from '../repositories/localFiles';
import type { TransferRequest } from '../services/mediaServices';
import { getExtension } from '../utils/fileNames';
import type { Account } from './account';

type DownloadOptions = Pick<TransferRequest, 'signal' | 'onProgress'>;

/** The path is ASCII whatever the name, because several native libraries mishandle other paths. */
export function createLocalPath(account: Account, fileName: string): string {
  return `${account.storageName}/${createUuid()}${getExtension(fileName)}`;
}

/** Returns the path of the attachment's file, or null when it is not on the phone. */
export async function findLocalPath(
  account: Account,
  attachmentId: string,
): Promise<string | null> {
  const file = await getLocalFile(account.database, attachmentId);
  return file && (await account.services.fileStore.hasFile(file.path)) ? file.path : null;
}

/** Returns the path of the attachment's file, which is downloaded unless it is on the phone. */
export async function ensureLocalFile(
  account: Account,
  attachment: Attachment,
  options: DownloadOptions = {},
): Promise<string> {
  const existingPath = await findLocalPath(account, attachment.id);
  if (existingPath) {
    return existingPath;
  }
  const path = createLocalPath(account, attachment.fileName);
  let registeredPath: string | undefined;
  try {
    await downloadVerifiedFile(account, { path, attachment }, options);
    registeredPath = await registerDownload(account, { path, attachment });
    return registeredPath;
  } finally {
    if (registeredPath !== path) {
      await account.services.fileStore.deleteFile(path);
    }
  }
}

async function downloadVerifiedFile(
  account: Account,
  { path, attachment }: LocalFile,
  options: DownloadOptions,
): Promise<void> {
  const { fileStore, fileTransfer } = account.services;
  const url = `${account.serverUrl}/attachments/${encodeURIComponent(attachment.id)}/file`;
  await sendAuthorizedTransfer(account.api, headers =>
    fileTransfer.downloadFile({ url, headers, path, ...options }),
  );
  const { sha256 } = await fileStore.getDigest(path);
  if (sha256 !== attachment.sha256) {
    throw new Error(`The download of attachment ${attachment.id} does not match its sha256`);
  }
}

/** Of two simultaneous downloads the first one is kept, since a screen may already display it. */
function registerDownload(account: Account, file: LocalFile): Promise<string> {
  return account.database.transaction(async transaction => {
    const earlierFile = await getLocalFile(transaction, file.attachment.id);
    if (earlierFile && (await account.services.fileStore.hasFile(earlierFile.path))) {
      return earlierFile.path;
    }
    await saveLocalFile(transaction, file);
    return file.path;
  });
}

export async function deleteLocalFiles(
  account: Account,
  files: readonly LocalFile[],
): Promise<void> {
  if (files.length === 0) {
    return;
  }
  const paths = files.map(file => file.path);
  await account.database.transaction(transaction => deleteLocalFileRows(transaction, paths));
  for (const path of paths) {
    await account.services.fileStore.deleteFile(path);
  }
}

/**
 * Deletes the files that a killed process stored without a row. It must finish before an import or
 * a download starts, because their files have no row yet either. Never rejects.
 */
export async function deleteUnregisteredFiles(account: Account): Promise<void> {
  const { fileStore } = account.services;
  try {
    const paths = await fileStore.listFiles(account.storageName);
    for (const path of await filterUnregisteredPaths(account.database, paths)) {
      await fileStore.deleteFile(path);
    }
  } catch (error) {
    account.logger.warn('files', 'Deleting unregistered files failed', error);
  }
}
