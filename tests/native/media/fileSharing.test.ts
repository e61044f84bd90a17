import {
  blobUtilModule,
  CACHE_DIRECTORY,
  DOCUMENT_DIRECTORY,
  listFileNames,
  shareModule,
  writeFile,
} from './nativeModules';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { fileSharing } from '../../../src/services/native/fileSharing';
import { fileStore } from '../../../src/services/native/fileStore';

const FILE = { path: 'jana/1.pdf', fileName: 'Žádost č1 #2 100%.pdf', mime: 'application/pdf' };
const COPY_PATH = `${CACHE_DIRECTORY}/attachments/jana/1.pdf/${FILE.fileName}`;

beforeEach(() => {
  writeFile(`${DOCUMENT_DIRECTORY}/attachments/jana/1.pdf`, 'abc');
  shareModule.open.mockResolvedValue({ success: true });
});

test('the share sheet gets the encoded URL of a cache copy with the display name', async () => {
  await fileSharing.shareFile(FILE);

  expect(shareModule.open.mock.lastCall[0]).toMatchObject({
    urls: [pathToFileURL(COPY_PATH).href],
    type: 'application/pdf',
  });
  expect(listFileNames()).toContain(FILE.fileName);
});

test('a file can be shared twice', async () => {
  await fileSharing.shareFile(FILE);
  await fileSharing.shareFile(FILE);

  expect(shareModule.open).toHaveBeenCalledTimes(2);
});

test('dismissing the share sheet is not an error', async () => {
  shareModule.open.mockResolvedValueOnce({ success: false });

  await expect(fileSharing.shareFile(FILE)).resolves.toBeUndefined();
});

test('deleting the files of an account also deletes its shared copies', async () => {
  await fileSharing.shareFile(FILE);

  await fileStore.deleteAccountFiles('jana');

  expect(listFileNames()).toEqual([]);
});

test('iOS offers other apps through the share sheet', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await fileSharing.openInAnotherApp(FILE);

  expect(shareModule.open).toHaveBeenCalled();
});

test('Android opens another app with the plain path of the copy', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await fileSharing.openInAnotherApp(FILE);

  expect(blobUtilModule.actionViewIntent).toHaveBeenCalledWith(COPY_PATH, 'application/pdf', null);
});
