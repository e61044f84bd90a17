import type { Settings } from '../config/settings';
import type { PickedFile } from '../services/mediaServices';
import type { Account } from '../sync/account';
import type { FileTarget } from '../types/files';
import { addFile, FileRefusedError, requireValidFileSize } from './addFile';
import { addPhoto } from './addPhoto';

const PHOTO_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

interface PickedFileInput {
  file: PickedFile;
  photoQuality: Settings['photoQuality'];
  caption?: string;
}

/** A photo for a record is compressed like one from the camera. A document keeps its bytes. */
export async function addPickedFile(
  account: Account,
  target: FileTarget,
  { file, photoQuality, caption }: PickedFileInput,
): Promise<void> {
  const { fileName, mime, sizeBytes } = file;
  const isForRecord = target.type === 'record' || target.type === 'draft';
  const isCompressed = isForRecord && PHOTO_MIME_TYPES.includes(mime);
  if (!isCompressed && sizeBytes !== null) {
    requireValidFileSize(sizeBytes, fileName);
  }
  const uri = await file.createTemporaryCopy().catch((error: unknown) => {
    throw new FileRefusedError('unreadable', fileName, error);
  });
  try {
    if (isCompressed) {
      await addPhoto(account, target, { uri, fileName, caption, photoQuality });
    } else {
      await addFile(account, target, { uri, fileName, caption, mime });
    }
  } finally {
    await account.services.fileStore.deleteTemporaryFile(uri);
  }
}
