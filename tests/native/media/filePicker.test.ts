import { CACHE_DIRECTORY, pickerModule, writeFile } from './nativeModules';
import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { filePicker } from '../../../src/services/native/filePicker';

const COPY_DIRECTORY = `${CACHE_DIRECTORY}/picker-copy`;

async function pickOneFile(overrides = {}) {
  pickerModule.pick.mockResolvedValueOnce([
    {
      uri: 'content://downloads/7',
      name: 'Žádost č1.pdf',
      type: 'application/pdf',
      size: 3,
      ...overrides,
    },
  ]);
  const [file] = await filePicker.pickFiles({ allowMultiple: false });
  return file;
}

beforeEach(() => {
  pickerModule.keepLocalCopy.mockImplementation(({ files: [{ fileName }] }) => {
    const localUri = pathToFileURL(writeFile(`${COPY_DIRECTORY}/${fileName}`, 'abc')).href;
    return Promise.resolve([{ status: 'success', localUri }]);
  });
});

test('a picked file keeps its accented name', async () => {
  expect(await pickOneFile()).toMatchObject({
    fileName: 'Žádost č1.pdf',
    mime: 'application/pdf',
    sizeBytes: 3,
  });
});

test('missing metadata gets defaults', async () => {
  expect(await pickOneFile({ name: null, type: null, size: null })).toMatchObject({
    fileName: 'file',
    mime: 'application/octet-stream',
    sizeBytes: null,
  });
});

test('the copy has an ASCII name and the picked content', async () => {
  const uri = await (await pickOneFile()).createTemporaryCopy();

  expect(uri).toMatch(/\/[0-9a-f-]+\.pdf$/);
  expect(fs.readFileSync(fileURLToPath(uri), 'utf8')).toBe('abc');
});

test('the directory that the picker creates is deleted', async () => {
  await (await pickOneFile()).createTemporaryCopy();

  expect(fs.existsSync(COPY_DIRECTORY)).toBe(false);
});

test('a failed copy rejects, although the library resolves', async () => {
  pickerModule.keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'No space' }]);

  await expect((await pickOneFile()).createTemporaryCopy()).rejects.toThrow('No space');
});

test('cancelling picks nothing', async () => {
  pickerModule.pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickFiles({ allowMultiple: true })).toEqual([]);
});
