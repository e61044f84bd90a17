/**
 * Replaces the native halves of the media libraries, so that their JavaScript runs in the tests.
 * Import it before an adapter: some libraries look their module up when they load.
 */
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { NativeModules } from 'react-native';

type Callback = (...results: unknown[]) => void;
type FetchArguments = [
  options: { path?: string },
  taskId: string,
  method: string,
  url: string,
  headers: object,
  body: unknown,
  callback: Callback,
];

// The space and the accent expose a path that is encoded or decoded once too often.
const container = join(fs.mkdtempSync(join(tmpdir(), 'tereno-')), 'App Čontainer');
export const DOCUMENT_DIRECTORY = join(container, 'Documents');
export const CACHE_DIRECTORY = join(container, 'Caches');

/** Like the Android module, it takes plain paths, and `mkdir` rejects an existing directory. */
export const blobUtilModule = {
  getConstants: () => ({ DocumentDir: DOCUMENT_DIRECTORY, CacheDir: CACHE_DIRECTORY }),
  exists: (path: string, callback: Callback) => {
    const stats = fs.statSync(path, { throwIfNoEntry: false });
    callback(stats !== undefined, stats?.isDirectory());
  },
  mkdir: (path: string) =>
    fs.existsSync(path)
      ? Promise.reject(new Error('EEXIST'))
      : fs.promises.mkdir(path, { recursive: true }),
  ls: (path: string) => fs.promises.readdir(path),
  mv: fs.rename,
  cp: (source: string, target: string, callback: Callback) =>
    fs.copyFile(source, target, fs.constants.COPYFILE_EXCL, callback),
  unlink: (path: string, callback: Callback) => fs.rm(path, { recursive: true }, callback),
  stat: (path: string, callback: Callback) => callback(null, { size: `${fs.statSync(path).size}` }),
  readFile: (path: string, encoding: BufferEncoding) => fs.promises.readFile(path, encoding),
  hash: async (path: string, algorithm: string) =>
    createHash(algorithm)
      .update(await fs.promises.readFile(path))
      .digest('hex'),
  df: jest.fn<void, [Callback]>(),
  fetchBlob: jest.fn<void, FetchArguments>(),
  fetchBlobForm: jest.fn<void, FetchArguments>(),
  cancelRequest: jest.fn(),
  actionViewIntent: jest.fn(),
  enableProgressReport: jest.fn(),
  enableUploadProgressReport: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
export const resizerModule = { createResizedImage: jest.fn() };
export const pickerModule = { pick: jest.fn(), keepLocalCopy: jest.fn() };
export const shareModule = { getConstants: () => ({}), open: jest.fn(), isBase64File: jest.fn() };

Object.assign(NativeModules, {
  ReactNativeBlobUtil: blobUtilModule,
  ImageResizer: resizerModule,
  RNDocumentPicker: pickerModule,
  RNShare: shareModule,
});

export function writeFile(path: string, content: string) {
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, content);
  return path;
}

export function listFileNames() {
  const entries = fs.readdirSync(dirname(container), { recursive: true, withFileTypes: true });
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}

afterEach(() => {
  jest.clearAllMocks();
  fs.rmSync(container, { recursive: true, force: true });
});
afterAll(() => fs.rmSync(dirname(container), { recursive: true }));
