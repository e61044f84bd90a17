import type { Attachment } from '../../api/generated';

export interface FilePayloads {
  /** Until the server has the file, `storagePath` is its path in the phone's file store. */
  upload: Attachment;
  createDocument: { folderId: string; attachment: Attachment };
  checkIn: { baseVersion: number; attachment: Attachment };
}
