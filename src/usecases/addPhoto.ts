import { PHOTO_PRESETS } from '../config/files';
import type { Settings } from '../config/settings';
import type { Account } from '../sync/account';
import type { FileTarget, TemporaryFile } from '../types/files';
import { toJpegFileName } from '../utils/fileNames';
import { addFile, FileRefusedError } from './addFile';

interface PhotoInput extends Omit<TemporaryFile, 'mime'> {
  photoQuality: Settings['photoQuality'];
}

/** Queues a compressed copy. The caller keeps the file at `photo.uri`, so a failed save can be repeated. */
export async function addPhoto(
  account: Account,
  target: FileTarget,
  photo: PhotoInput,
): Promise<void> {
  const uri = await account.services.imageResizer
    .resizeImage(photo.uri, PHOTO_PRESETS[photo.photoQuality])
    .catch((error: unknown) => {
      throw new FileRefusedError('unreadable', photo.fileName, error);
    });
  await addFile(account, target, {
    uri,
    fileName: toJpegFileName(photo.fileName),
    mime: 'image/jpeg',
    caption: photo.caption,
  });
}
