import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { FileStore } from '../../../src/services/mediaServices';

const blobStore = createStore('tereno-files', 'blobs');
const objectUrls = new Map<string, string>();

export async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, blobStore);
  if (!blob) {
    throw new Error(`No file at path ${path}`);
  }
  return blob;
}

export function writeBlob(path: string, blob: Blob): Promise<void> {
  return set(path, blob, blobStore);
}

/** Temporary files are object URLs, so a reload purges them as a phone purges its cache. */
export async function readTemporaryBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

async function listFiles(accountDirectory: string): Promise<string[]> {
  const paths = await keys<string>(blobStore);
  return paths.filter(path => path.startsWith(`${accountDirectory}/`));
}

export const fakeFileStore: FileStore = {
  listFiles,

  async importFile(uri, path) {
    await writeBlob(path, await readTemporaryBlob(uri));
    URL.revokeObjectURL(uri);
  },

  hasFile: async path => (await get(path, blobStore)) !== undefined,

  async getDigest(path) {
    const blob = await readBlob(path);
    const hash = new Uint8Array(await crypto.subtle.digest('SHA-256', await blob.arrayBuffer()));
    const sha256 = Array.from(hash, byte => byte.toString(16).padStart(2, '0')).join('');
    return { sizeBytes: blob.size, sha256 };
  },

  async getUri(path) {
    const uri = objectUrls.get(path) ?? URL.createObjectURL(await readBlob(path));
    objectUrls.set(path, uri);
    return uri;
  },

  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  deleteFile: path => del(path, blobStore),

  deleteTemporaryFile: uri => Promise.resolve(URL.revokeObjectURL(uri)),

  async deleteAccountFiles(accountDirectory) {
    await delMany(await listFiles(accountDirectory), blobStore);
  },
};
