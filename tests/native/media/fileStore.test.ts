import {
  blobUtilModule,
  CACHE_DIRECTORY,
  DOCUMENT_DIRECTORY,
  listFileNames,
  writeFile,
} from './nativeModules';
import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { fileStore } from '../../../src/services/native/fileStore';

function importFile(path: string) {
  const source = writeFile(`${CACHE_DIRECTORY}/Žádost č1.jpg`, 'abc');
  return fileStore.importFile(pathToFileURL(source).href, path);
}

test('a percent-encoded URI is moved to the documents directory', async () => {
  await importFile('jana/1.jpg');

  expect(listFileNames()).toEqual(['1.jpg']);
  expect(fs.existsSync(`${DOCUMENT_DIRECTORY}/attachments/jana/1.jpg`)).toBe(true);
});

test('a file is imported into an existing directory', async () => {
  await importFile('jana/1.jpg');

  await importFile('jana/2.jpg');

  expect(await fileStore.hasFile('jana/2.jpg')).toBe(true);
});

test('the URI of a file resolves to its content', async () => {
  await importFile('jana/1.jpg');

  const uri = await fileStore.getUri('jana/1.jpg');

  expect(fs.readFileSync(fileURLToPath(uri), 'utf8')).toBe('abc');
});

test('the digest has a numeric size and the SHA-256', async () => {
  await importFile('jana/1.jpg');

  expect(await fileStore.getDigest('jana/1.jpg')).toEqual({
    sizeBytes: 3,
    sha256: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  });
});

test('the files of one account are listed by their store paths', async () => {
  await importFile('jana/1.jpg');
  await importFile('petr/2.jpg');

  expect(await fileStore.listFiles('jana')).toEqual(['jana/1.jpg']);
});

test('an absent directory lists no files', async () => {
  expect(await fileStore.listFiles('jana')).toEqual([]);
});

test('deleting an absent file succeeds', async () => {
  await expect(fileStore.deleteFile('jana/1.jpg')).resolves.toBeUndefined();
});

test('deleting the files of an account keeps those of another', async () => {
  await importFile('jana/1.jpg');
  await importFile('petr/2.jpg');

  await fileStore.deleteAccountFiles('jana');

  expect(listFileNames()).toEqual(['2.jpg']);
});

test.each([
  ['ios', { free: 5000 }],
  ['android', { internal_free: '5000', external_free: '-1' }],
] as const)('the free space on %s is a number', async (platform, usage) => {
  jest.replaceProperty(Platform, 'OS', platform);
  blobUtilModule.df.mockImplementationOnce(callback => callback(null, usage));

  expect(await fileStore.getFreeBytes()).toBe(5000);
});
