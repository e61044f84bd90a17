import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs } = ReactNativeBlobUtil;

export function getTemporaryRoot(): string {
  return `${fs.dirs.CacheDir}/attachments`;
}

export function resolveStorePath(path: string): string {
  return `${fs.dirs.DocumentDir}/attachments/${path}`;
}

export function toFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

/** blob-util does not decode URIs, so it treats a percent-encoded one as a missing file. */
export function toAbsolutePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export function getParentDirectory(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'));
}

export async function createParentDirectory(absolutePath: string): Promise<void> {
  const directory = getParentDirectory(absolutePath);
  try {
    await fs.mkdir(directory);
  } catch (error) {
    // mkdir rejects an existing directory, and checking first would race with other callers.
    if (!(await fs.isDir(directory))) {
      throw error;
    }
  }
}

export async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}
