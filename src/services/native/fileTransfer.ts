import ReactNativeBlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import { TransportError } from '../../api/errors';
import type { FileTransfer, TransferRequest } from '../mediaServices';
import {
  createParentDirectory,
  deleteIfPresent,
  getTemporaryRoot,
  resolveStorePath,
  toFileUri,
} from './filePaths';
import { fileStore } from './fileStore';

/** Measured from the last progress event, so that a large file on a slow link can finish. */
const STALL_TIMEOUT_MS = 45_000;

const REQUEST_CONFIG = {
  timeout: 60_000,
  // A redirect could send the Authorization header to another host.
  followRedirect: false,
};

/**
 * Android applies no native timeout to writes or to downloads, so a timer cancels a stalled task.
 * In the background, where timers stop, `request.signal` does.
 */
async function superviseTask(
  task: StatefulPromise<FetchBlobResponse>,
  progressMethod: 'progress' | 'uploadProgress',
  request: TransferRequest,
): Promise<FetchBlobResponse> {
  let failureReason: TransportError['reason'] = 'unreachable';
  const cancelTask = (reason: TransportError['reason']): void => {
    failureReason = reason;
    void task.cancel();
  };
  const handleStall = (): void => cancelTask('timeout');
  const handleAbort = (): void => cancelTask('aborted');

  let stallTimer = setTimeout(handleStall, STALL_TIMEOUT_MS);
  void task[progressMethod](transferredBytes => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(handleStall, STALL_TIMEOUT_MS);
    request.onProgress?.(transferredBytes);
  });
  request.signal?.addEventListener('abort', handleAbort);
  if (request.signal?.aborted) {
    handleAbort();
  }

  try {
    return await task;
  } catch (error) {
    throw new TransportError(failureReason, error);
  } finally {
    clearTimeout(stallTimer);
    request.signal?.removeEventListener('abort', handleAbort);
  }
}

export const fileTransfer: FileTransfer = {
  async uploadFile(request) {
    const parts = [
      ...Object.entries(request.fields).map(([name, data]) => ({ name, data })),
      {
        name: 'file',
        // blob-util does not escape this header value. The real name travels in `fields`.
        filename: 'file',
        type: request.mime,
        data: ReactNativeBlobUtil.wrap(resolveStorePath(request.path)),
      },
    ];
    const headers = { ...request.headers, 'Content-Type': 'multipart/form-data' };
    const task = ReactNativeBlobUtil.config(REQUEST_CONFIG).fetch(
      'POST',
      request.url,
      headers,
      parts,
    );
    const response = await superviseTask(task, 'uploadProgress', request);
    return { status: response.info().status, body: String(await response.text()) };
  },

  async downloadFile(request) {
    // blob-util also writes error bodies and partial downloads to the target file.
    const temporaryPath = `${getTemporaryRoot()}/${createUuid()}`;
    await createParentDirectory(temporaryPath);
    try {
      const task = ReactNativeBlobUtil.config({ ...REQUEST_CONFIG, path: temporaryPath }).fetch(
        'GET',
        request.url,
        request.headers,
      );
      const response = await superviseTask(task, 'progress', request);
      const { status } = response.info();
      if (status !== 200) {
        return { status, body: String(await response.text()) };
      }
      await fileStore.importFile(toFileUri(temporaryPath), request.path);
      return { status, body: '' };
    } finally {
      await deleteIfPresent(temporaryPath);
    }
  },
};
