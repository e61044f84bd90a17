import type { Attachment, Document, Folder } from '../api/generated';
import type { SyncState } from './records';

export type FileParent = Pick<Attachment, 'parentType' | 'parentId'>;

/** A file in the phone's file store, at `storagePath`. */
export type StoredFile = Omit<Attachment, keyof FileParent>;

/** What a photo or a picked file becomes. */
export type FileTarget =
  | { type: 'record'; recordId: string }
  | { type: 'draft'; draftId: string }
  | { type: 'newDocument'; folderId: string }
  | { type: 'checkIn'; documentId: string; baseVersion: number };

export interface TemporaryFile {
  uri: string;
  fileName: string;
  mime: string;
  /** For a document, also the comment of the version. */
  caption?: string;
}

/** The server's document with its queued changes applied. */
export interface DisplayedDocument extends Document {
  /** The file of the current version. */
  attachment: Attachment;
  syncState: SyncState;
  isDownloaded: boolean;
}

export interface FolderSummary extends Folder {
  folderCount: number;
  documentCount: number;
}

export interface StorageUsage {
  totalBytes: number;
  databaseBytes: number;
  /** Files that the server does not have yet. */
  unsentBytes: number;
  keptBytes: number;
  /** Files that were opened or sent, and can be downloaded again. */
  cachedBytes: number;
}

export interface KeptItem extends FileParent {
  title: string;
  sizeBytes: number;
}
