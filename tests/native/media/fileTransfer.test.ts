import { blobUtilModule, DOCUMENT_DIRECTORY, listFileNames, writeFile } from './nativeModules';
import { DeviceEventEmitter } from 'react-native';
import type { UploadRequest } from '../../../src/services/mediaServices';
import { fileTransfer } from '../../../src/services/native/fileTransfer';

const REQUEST = {
  url: 'https://erp.example.test/attachments',
  headers: { Authorization: 'Bearer token' },
  path: 'jana/1.jpg',
};

function startUpload(overrides: Partial<UploadRequest> = {}) {
  const result = fileTransfer.uploadFile({
    ...REQUEST,
    fields: { fileName: 'Žádost "č1".jpg' },
    mime: 'image/jpeg',
    ...overrides,
  });
  const [options, taskId, , , headers, parts, callback] =
    blobUtilModule.fetchBlobForm.mock.lastCall!;
  const emitProgress = (written: number) =>
    DeviceEventEmitter.emit('ReactNativeBlobUtilProgress-upload', {
      taskId,
      written: `${written}`,
      total: '9000',
    });
  return { result, options, headers, parts, callback, emitProgress };
}

function answerDownload(status: number, content: string, error: string | null = null) {
  blobUtilModule.fetchBlob.mockImplementationOnce(
    ({ path }, _taskId, _method, _url, _headers, _body, callback) =>
      setImmediate(callback, error, 'path', writeFile(path!, content), { status }),
  );
}

describe('an upload', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('sends the name as text, then the file by its plain path under an ASCII name', () => {
    expect(startUpload().parts).toEqual([
      { name: 'fileName', data: 'Žádost "č1".jpg' },
      {
        name: 'file',
        filename: 'file',
        type: 'image/jpeg',
        data: `ReactNativeBlobUtil-file://${DOCUMENT_DIRECTORY}/attachments/jana/1.jpg`,
      },
    ]);
  });

  test('is an authorized multipart request', () => {
    expect(startUpload().headers).toEqual({
      Authorization: 'Bearer token',
      'Content-Type': 'multipart/form-data',
    });
  });

  test('neither follows redirects nor relaxes the certificate check', () => {
    expect(startUpload().options).toEqual({ followRedirect: false, timeout: 60_000 });
  });

  test('resolves with the status and body of a refusal', async () => {
    const { result, callback } = startUpload();

    callback(null, 'utf8', '{"code":"forbidden"}', { status: 403 });

    expect(await result).toEqual({ status: 403, body: '{"code":"forbidden"}' });
  });

  test('reports its progress as a number', () => {
    const onProgress = jest.fn();

    startUpload({ onProgress }).emitProgress(4096);

    expect(onProgress).toHaveBeenCalledWith(4096);
  });

  test('rejects as unreachable on a network error', async () => {
    const { result, callback } = startUpload();

    callback('Unable to resolve host');

    await expect(result).rejects.toMatchObject({ reason: 'unreachable' });
  });

  test('times out after 45 seconds without progress', async () => {
    const { result } = startUpload();

    jest.advanceTimersByTime(45_000);

    await expect(result).rejects.toMatchObject({ reason: 'timeout' });
    expect(blobUtilModule.cancelRequest).toHaveBeenCalled();
  });

  test('continues for as long as it makes progress', () => {
    const { emitProgress } = startUpload();

    jest.advanceTimersByTime(40_000);
    emitProgress(1);
    jest.advanceTimersByTime(40_000);

    expect(blobUtilModule.cancelRequest).not.toHaveBeenCalled();
  });

  test('is cancelled by its signal', async () => {
    const controller = new AbortController();
    const { result } = startUpload({ signal: controller.signal });

    controller.abort();

    await expect(result).rejects.toMatchObject({ reason: 'aborted' });
    expect(blobUtilModule.cancelRequest).toHaveBeenCalled();
  });
});

describe('a download', () => {
  test('stores the file at its path', async () => {
    answerDownload(200, 'abc');

    await fileTransfer.downloadFile(REQUEST);

    expect(listFileNames()).toEqual(['1.jpg']);
  });

  test('returns an error body instead of storing it', async () => {
    answerDownload(401, '{"code":"invalid_token"}');

    const response = await fileTransfer.downloadFile(REQUEST);

    expect(response).toEqual({ status: 401, body: '{"code":"invalid_token"}' });
    expect(listFileNames()).toEqual([]);
  });

  test('leaves no partial file when it is interrupted', async () => {
    answerDownload(200, 'a', 'Download interrupted.');

    await expect(fileTransfer.downloadFile(REQUEST)).rejects.toMatchObject({
      reason: 'unreachable',
    });

    expect(listFileNames()).toEqual([]);
  });
});
