import type { ComponentType, Ref } from 'react';

interface FileDigest {
  sizeBytes: number;
  sha256: string;
}

/**
 * Persistent files. A `path` is ASCII and relative to the store's root, because iOS moves the
 * app's container on an update. Its first segment is the account's directory.
 */
export interface FileStore {
  /** Moves the temporary file at `uri` to `path`. */
  importFile(uri: string, path: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Returns the paths of the files in `accountDirectory`, which may be absent. */
  listFiles(accountDirectory: string): Promise<string[]>;
  getDigest(path: string): Promise<FileDigest>;
  /** Returns a URI for `Image` or `PdfView`. It is valid only until the app restarts. */
  getUri(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
  /** Does nothing when the file is absent. */
  deleteFile(path: string): Promise<void>;
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Deletes `accountDirectory` and the temporary copies that were handed to other apps. */
  deleteAccountFiles(accountDirectory: string): Promise<void>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** The `FileStore` path to read or write. */
  path: string;
  signal?: AbortSignal;
  onProgress?: (transferredBytes: number) => void;
}

export interface UploadRequest extends TransferRequest {
  /** Text parts, sent before the part named `file`. */
  fields: Record<string, string>;
  mime: string;
}

export interface TransferResponse {
  status: number;
  /** Empty after a successful download. */
  body: string;
}

/** Both methods resolve for every HTTP status, and reject with `TransportError` without one. */
export interface FileTransfer {
  uploadFile(request: UploadRequest): Promise<TransferResponse>;
  /** Creates `path` only when the status is 200. */
  downloadFile(request: TransferRequest): Promise<TransferResponse>;
}

interface ResizeOptions {
  maxEdgePixels: number;
  /** JPEG quality from 0 to 100. */
  quality: number;
}

export interface ImageResizer {
  /** Writes an upright JPEG that is never larger than the source, and returns its temporary URI. */
  resizeImage(uri: string, options: ResizeOptions): Promise<string>;
}

export interface PickedFile {
  fileName: string;
  mime: string;
  /** Null when the file's provider does not report it. */
  sizeBytes: number | null;
  /** Copies the file from its provider, which may download it, and returns a temporary URI. */
  createTemporaryCopy(): Promise<string>;
}

export interface FilePicker {
  /** Resolves with an empty array when the user cancels. */
  pickFiles(options: { allowMultiple: boolean }): Promise<PickedFile[]>;
}

export interface ExportedFile {
  path: string;
  /** The name that the receiving app shows. */
  fileName: string;
  mime: string;
}

export interface FileSharing {
  shareFile(file: ExportedFile): Promise<void>;
  /** Rejects when no installed app opens the type. */
  openInAnotherApp(file: ExportedFile): Promise<void>;
}

export type FlashMode = 'auto' | 'on' | 'off';

export interface PhotoCameraHandle {
  /** Returns the temporary URI of a full-size JPEG. */
  takePhoto(flashMode: FlashMode): Promise<string>;
}

export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
  isActive: boolean;
  onReady: (capabilities: { hasFlash: boolean }) => void;
  onError: (error: Error) => void;
}

export interface PdfViewProps {
  uri: string;
  /** `pageNumber` starts at 1. Also called when the document has loaded. */
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onError: () => void;
}

export interface MediaServices {
  fileStore: FileStore;
  fileTransfer: FileTransfer;
  imageResizer: ImageResizer;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  /** Fills its parent. */
  PhotoCamera: ComponentType<PhotoCameraProps>;
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
}
