import type { Attachment, Document } from '../api/generated';
import type { PendingChange } from '../types/changes';
import type { DisplayedDocument } from '../types/files';
import { getSyncState } from './syncState';

function appendVersion(document: Document, attachment: Attachment): Document {
  const version = document.currentVersion + 1;
  const { caption: comment, createdBy, createdAt } = attachment;
  return {
    ...document,
    currentVersion: version,
    attachmentId: attachment.id,
    versions: [...document.versions, { version, attachment, comment, createdBy, createdAt }],
  };
}

/** Returns the document as the server will create it. */
export function buildQueuedDocument({
  entityId,
  payload,
}: PendingChange<'createDocument'>): Document {
  const emptyDocument: Document = {
    id: entityId,
    folderId: payload.folderId,
    name: payload.attachment.fileName,
    currentVersion: 0,
    attachmentId: '',
    checkedOutBy: null,
    checkedOutAt: null,
    changeSequence: 0,
    versions: [],
  };
  return appendVersion(emptyDocument, payload.attachment);
}

function applyCheckIn(document: Document, change: PendingChange): Document {
  if (change.kind !== 'checkIn') {
    return document;
  }
  const { attachment } = change.payload;
  // After a lost reply, a pull can deliver the version while its change is still queued.
  const isOnServer = document.versions.some(version => version.attachment.id === attachment.id);
  return isOnServer ? document : appendVersion(document, attachment);
}

/** `changes` may include those of other documents. */
export function applyDocumentChanges(
  serverDocument: Document,
  changes: readonly PendingChange[],
): Omit<DisplayedDocument, 'isDownloaded'> {
  const ownChanges = changes.filter(
    change => change.entityId === serverDocument.id && change.state !== 'undone',
  );
  const document = ownChanges.reduce(applyCheckIn, serverDocument);
  return {
    ...document,
    attachment: document.versions[document.versions.length - 1].attachment,
    syncState: getSyncState(ownChanges),
  };
}
