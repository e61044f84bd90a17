import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import axios, { AxiosError, type AxiosRequestConfig } from 'axios';
import { TransportError } from '../../src/api/errors';
import type {
  FileStore,
  FileTransfer,
  ImageResizer,
  PickedFile,
  TransferRequest,
} from '../../src/services/mediaServices';
import type { TestTransport } from './testTransport';

async function writeFile(path: string, content: Uint8Array | string) {
  await fs.mkdir(dirname(path), { recursive: true });
  await fs.writeFile(path, content);
}

/** Media services on real files. A temporary URI is an absolute path in `cacheDirectory`. */
export class TestMedia {
  readonly rootDirectory = mkdtempSync(join(tmpdir(), 'tereno-media-'));
  readonly cacheDirectory = join(this.rootDirectory, 'cache');
  documentsDirectory = join(this.rootDirectory, 'documents');
  private readonly getTransport: () => TestTransport;

  constructor(getTransport: () => TestTransport) {
    this.getTransport = getTransport;
  }

  readonly fileStore: FileStore = {
    importFile: async (uri, path) => {
      await writeFile(this.resolvePath(path), await fs.readFile(uri));
      await fs.rm(uri);
    },
    hasFile: path => Promise.resolve(existsSync(this.resolvePath(path))),
    listFiles: async directory => {
      const absolutePath = this.resolvePath(directory);
      const fileNames = existsSync(absolutePath) ? await fs.readdir(absolutePath) : [];
      return fileNames.map(fileName => `${directory}/${fileName}`);
    },
    getDigest: async path => {
      const content = await fs.readFile(this.resolvePath(path));
      return {
        sizeBytes: content.length,
        sha256: createHash('sha256').update(content).digest('hex'),
      };
    },
    getUri: path => Promise.resolve(this.resolvePath(path)),
    getFreeBytes: async () => {
      const { bavail, bsize } = await fs.statfs(this.rootDirectory);
      return bavail * bsize;
    },
    deleteFile: path => fs.rm(this.resolvePath(path), { force: true }),
    deleteTemporaryFile: uri => fs.rm(uri, { force: true }),
    deleteAccountFiles: directory =>
      fs.rm(this.resolvePath(directory), { force: true, recursive: true }),
  };

  readonly fileTransfer: FileTransfer = {
    uploadFile: async request => {
      const form = new FormData();
      Object.entries(request.fields).forEach(([name, value]) => form.append(name, value));
      const content = new Uint8Array(await fs.readFile(this.resolvePath(request.path)));
      form.append('file', new Blob([content], { type: request.mime }), 'file');
      const { status, content: body } = await this.sendRequest(request, {
        method: 'POST',
        data: form,
        onUploadProgress: event => request.onProgress?.(event.loaded),
      });
      return { status, body: body.toString() };
    },
    downloadFile: async request => {
      const { status, content } = await this.sendRequest(request, { method: 'GET' });
      if (status !== 200) {
        return { status, body: content.toString() };
      }
      await writeFile(this.resolvePath(request.path), content);
      return { status, body: '' };
    },
  };

  readonly imageResizer: ImageResizer = {
    resizeImage: async (uri, { maxEdgePixels, quality }) => {
      const image = await loadImage(await fs.readFile(uri));
      const scale = Math.min(1, maxEdgePixels / Math.max(image.width, image.height));
      const canvas = createCanvas(
        Math.round(image.width * scale),
        Math.round(image.height * scale),
      );
      canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
      return this.createTemporaryFile(await canvas.encode('jpeg', quality));
    },
  };

  resolvePath(path: string) {
    return join(this.documentsDirectory, path);
  }

  async createTemporaryFile(content: Uint8Array | string) {
    const path = join(this.cacheDirectory, randomUUID());
    await writeFile(path, content);
    return path;
  }

  buildPickedFile(fileName: string, mime: string, content: Uint8Array | string): PickedFile {
    return {
      fileName,
      mime,
      sizeBytes: content.length,
      createTemporaryCopy: () => this.createTemporaryFile(content),
    };
  }

  /** Counts persistent and temporary files. */
  async countFiles() {
    const entries = await fs.readdir(this.rootDirectory, { recursive: true, withFileTypes: true });
    return entries.filter(entry => entry.isFile()).length;
  }

  /** Uses the device's transport, so that its injected faults apply to files too. */
  private async sendRequest({ url, headers, signal }: TransferRequest, config: AxiosRequestConfig) {
    try {
      const { status, data } = await axios<Buffer>({
        ...config,
        url,
        headers,
        signal,
        adapter: this.getTransport().httpAdapter,
        responseType: 'arraybuffer',
        validateStatus: null,
      });
      return { status, content: data };
    } catch (error) {
      const { code, response } = error as AxiosError;
      if (response) {
        return { status: response.status, content: JSON.stringify(response.data) };
      }
      throw new TransportError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable', error);
    }
  }
}
