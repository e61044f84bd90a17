import type { Attachment } from '../../api/generated';
import type { FileTarget } from '../files';

export type FileRoutes = {
  Camera: { target: FileTarget };
  DocumentDetail: { documentId: string };
  /** `attachments` are the files to page through. Without them, the file must be on the phone. */
  FileViewer: { attachmentId: string; attachments?: Attachment[] };
  Storage: undefined;
};
