import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { TransportError } from '../../../src/api/errors';
import type { FileTransfer, TransferRequest } from '../../../src/services/mediaServices';
import { isOffline } from '../deviceStore';
import { readBlob, writeBlob } from './fileStore';

async function sendRequest(
  { url, headers, signal }: TransferRequest,
  config: AxiosRequestConfig,
): Promise<AxiosResponse<Blob>> {
  if (isOffline()) {
    throw new TransportError('unreachable');
  }
  try {
    return await axios<Blob>({
      ...config,
      url,
      headers,
      signal,
      responseType: 'blob',
      validateStatus: null,
    });
  } catch (error) {
    throw new TransportError(axios.isCancel(error) ? 'aborted' : 'unreachable', error);
  }
}

export const fakeFileTransfer: FileTransfer = {
  async uploadFile(request) {
    const form = new FormData();
    Object.entries(request.fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', new File([await readBlob(request.path)], 'file', { type: request.mime }));
    const { status, data } = await sendRequest(request, {
      method: 'POST',
      data: form,
      onUploadProgress: event => request.onProgress?.(event.loaded),
    });
    return { status, body: await data.text() };
  },

  async downloadFile(request) {
    const { status, data } = await sendRequest(request, {
      onDownloadProgress: event => request.onProgress?.(event.loaded),
    });
    if (status !== 200) {
      return { status, body: await data.text() };
    }
    await writeBlob(request.path, data);
    return { status, body: '' };
  },
};
