import type { Document } from '../api/generated';
import type { SqlReader } from '../database/database';
import type { SqlFragment } from '../database/sql';
import type { SqlValue } from '../services/sqlite';
import type { DisplayedDocument } from '../types/files';
import type { Page } from '../types/pages';
import { applyDocumentChanges, buildQueuedDocument } from '../utils/documentChanges';
import { foldAccents } from '../utils/foldAccents';
import { filterLocalAttachmentIds } from './localFiles';
import { getChangesByIds, getEntityChanges } from './pendingChanges';

const PAGE_SIZE = 50;

export type DocumentFilter = { folderId: string } | { search: string } | { holderId: string };

export type DocumentCursor = [sortName: string, id: string];

function splitSearch(search: string): string[] {
  return foldAccents(search).trim().split(/\s+/);
}

function buildCondition(filter: DocumentFilter): SqlFragment {
  if ('search' in filter) {
    const words = splitSearch(filter.search);
    return { sql: words.map(() => 'instr(sort_name, ?)').join(' AND '), parameters: words };
  }
  return 'folderId' in filter
    ? { sql: 'folder_id = ?', parameters: [filter.folderId] }
    : { sql: 'checked_out_by = ?', parameters: [filter.holderId] };
}

function matchesFilter(document: Document, filter: DocumentFilter): boolean {
  if ('search' in filter) {
    return splitSearch(filter.search).every(word => foldAccents(document.name).includes(word));
  }
  return 'folderId' in filter && document.folderId === filter.folderId;
}

async function queryServerDocuments(
  reader: SqlReader,
  clauses: string,
  parameters: SqlValue[],
): Promise<Document[]> {
  const rows = await reader.query<{ document: string }>(
    `SELECT document FROM documents ${clauses}`,
    parameters,
  );
  return rows.map(row => JSON.parse(row.document) as Document);
}

/** Returns the documents that exist only in the queue, newest first. */
async function getQueuedDocuments(reader: SqlReader): Promise<Document[]> {
  const rows = await reader.query<{ id: string }>(
    `SELECT id FROM pending_changes
    WHERE kind = 'createDocument' AND state != 'undone'
      AND entity_id NOT IN (SELECT id FROM documents)`,
  );
  const changes = await getChangesByIds(
    reader,
    rows.map(row => row.id),
  );
  return changes
    .filter(change => change.kind === 'createDocument')
    .map(buildQueuedDocument)
    .reverse();
}

async function addLocalState(
  reader: SqlReader,
  serverDocuments: Document[],
): Promise<DisplayedDocument[]> {
  const changes = await getEntityChanges(
    reader,
    serverDocuments.map(document => document.id),
  );
  const documents = serverDocuments.map(document => applyDocumentChanges(document, changes));
  const localIds = await filterLocalAttachmentIds(
    reader,
    documents.map(document => document.attachmentId),
  );
  return documents.map(document => ({
    ...document,
    isDownloaded: localIds.includes(document.attachmentId),
  }));
}

export async function getDocument(
  reader: SqlReader,
  documentId: string,
): Promise<DisplayedDocument | null> {
  // The queue is read first: a sync in between moves the document from the queue to the table.
  const queuedDocuments = await getQueuedDocuments(reader);
  const serverDocuments = await queryServerDocuments(reader, 'WHERE id = ?', [documentId]);
  const matches = [...serverDocuments, ...queuedDocuments].filter(({ id }) => id === documentId);
  return (await addLocalState(reader, matches)).at(0) ?? null;
}

/** Pages by name. The first page starts with the documents that are not sent yet. */
export async function getDocumentPage(
  reader: SqlReader,
  filter: DocumentFilter,
  cursor: DocumentCursor | null,
): Promise<Page<DisplayedDocument, DocumentCursor>> {
  const condition = buildCondition(filter);
  const serverDocuments = await queryServerDocuments(
    reader,
    `WHERE ${condition.sql} AND (sort_name, id) > (?, ?) ORDER BY sort_name, id LIMIT ${PAGE_SIZE}`,
    [...condition.parameters, ...(cursor ?? ['', ''])],
  );
  const queuedDocuments = cursor ? [] : await getQueuedDocuments(reader);
  const documents = [
    ...queuedDocuments.filter(document => matchesFilter(document, filter)),
    ...serverDocuments,
  ];
  const lastDocument = serverDocuments.at(PAGE_SIZE - 1);
  return {
    items: await addLocalState(reader, documents),
    nextCursor: lastDocument ? [foldAccents(lastDocument.name), lastDocument.id] : null,
  };
}
