import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { FileStore } from '../mediaServices';
import {
  createParentDirectory,
  deleteIfPresent,
  getTemporaryRoot,
  resolveStorePath,
  toAbsolutePath,
  toFileUri,
} from './filePaths';

const { fs } = ReactNativeBlobUtil;

export const fileStore: FileStore = {
  async importFile(uri, path) {
    const destination = resolveStorePath(path);
    await createParentDirectory(destination);
    await fs.mv(toAbsolutePath(uri), destination);
  },

  hasFile: path => fs.exists(resolveStorePath(path)),

  async listFiles(accountDirectory) {
    const absolutePath = resolveStorePath(accountDirectory);
    const fileNames = (await fs.exists(absolutePath)) ? await fs.ls(absolutePath) : [];
    return fileNames.map(fileName => `${accountDirectory}/${fileName}`);
  },

  async getDigest(path) {
    const absolutePath = resolveStorePath(path);
    const { size } = await fs.stat(absolutePath);
    return { sizeBytes: size, sha256: await fs.hash(absolutePath, 'sha256') };
  },

  getUri: path => Promise.resolve(toFileUri(resolveStorePath(path))),

  async getFreeBytes() {
    const usage = await fs.df();
    return Number(Platform.OS === 'ios' ? usage.free : usage.internal_free);
  },

  deleteFile: path => deleteIfPresent(resolveStorePath(path)),

  deleteTemporaryFile: uri => deleteIfPresent(toAbsolutePath(uri)),

  async deleteAccountFiles(accountDirectory) {
    await deleteIfPresent(resolveStorePath(accountDirectory));
    await deleteIfPresent(getTemporaryRoot());
  },
};
