import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { toPathSegment } from '../../utils/fileNames';
import type { ExportedFile, FileSharing } from '../mediaServices';
import {
  createParentDirectory,
  deleteIfPresent,
  getTemporaryRoot,
  resolveStorePath,
  toFileUri,
} from './filePaths';

/**
 * The receiving app shows the name on disk, and the share library's Android FileProvider covers
 * only the cache directory. Returns the absolute path of a copy that satisfies both.
 */
async function createNamedCopy(file: ExportedFile): Promise<string> {
  const copyPath = `${getTemporaryRoot()}/${file.path}/${toPathSegment(file.fileName)}`;
  await createParentDirectory(copyPath);
  await deleteIfPresent(copyPath);
  await ReactNativeBlobUtil.fs.cp(resolveStorePath(file.path), copyPath);
  return copyPath;
}

async function shareFile(file: ExportedFile): Promise<void> {
  const url = toFileUri(await createNamedCopy(file));
  await Share.open({ url, type: file.mime, failOnCancel: false });
}

async function openInAnotherApp(file: ExportedFile): Promise<void> {
  if (Platform.OS === 'ios') {
    // The iOS share sheet is also the list of apps that open the file.
    await shareFile(file);
  } else {
    await ReactNativeBlobUtil.android.actionViewIntent(await createNamedCopy(file), file.mime);
  }
}

export const fileSharing: FileSharing = { shareFile, openInAnotherApp };
