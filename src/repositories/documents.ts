import type { Document } from '../api/generated';
import type { SqlReader } from '../database/database';
import type { SqlFragment } from '../database/sql';
import type { DisplayedDocument } from '../types/files';
import type { Page } from '../types/pages';
import { applyDocumentChanges, buildQueuedDocument } from '../utils/documentChanges';
import { containsSearchWords } from '../utils/searchWords';
import { filterLocalAttachmentIds } from './localFiles';
import { getChangesByIds, getEntityChanges } from './pendingChanges';
import { buildSearchQuery } from './recordSearch';

const PAGE_SIZE = 50;

export type DocumentFilter = { folderId: string } | { search: string } | { holderId: string };

export interface DocumentCursor {
  rowId: number;
  sortName: string;
}

/** A search lists the latest received first, which the index gives without sorting all matches. */
function buildSelection(filter: DocumentFilter, cursor: DocumentCursor | null): SqlFragment {
  if ('search' in filter) {
    return {
      sql: `document_search CROSS JOIN documents ON row_id = document_search.rowid
        WHERE document_search MATCH ? AND document_search.rowid < CAST(? AS INTEGER)
        ORDER BY document_search.rowid DESC`,
      parameters: [buildSearchQuery(filter), cursor?.rowId ?? Number.MAX_SAFE_INTEGER],
    };
  }
  const [column, value] =
    'folderId' in filter ? ['folder_id', filter.folderId] : ['checked_out_by', filter.holderId];
  return {
    sql: `documents WHERE ${column} = ? AND (sort_name, row_id) > (?, ?) ORDER BY sort_name, row_id`,
    parameters: [value, cursor?.sortName ?? '', cursor?.rowId ?? 0],
  };
}

function matchesFilter(document: Document, filter: DocumentFilter): boolean {
  if ('search' in filter) {
    return containsSearchWords(document.name, filter.search);
  }
  return 'folderId' in filter && document.folderId === filter.folderId;
}

function parseDocument(row: { document: string }): Document {
  return JSON.parse(row.document) as Document;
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
  const rows = await reader.query<{ document: string }>(
    'SELECT document FROM documents WHERE id = ?',
    [documentId],
  );
  const matches = [...rows.map(parseDocument), ...queuedDocuments].filter(
    ({ id }) => id === documentId,
  );
  return (await addLocalState(reader, matches)).at(0) ?? null;
}

/** The first page starts with the documents that are not sent yet. */
export async function getDocumentPage(
  reader: SqlReader,
  filter: DocumentFilter,
  cursor: DocumentCursor | null,
): Promise<Page<DisplayedDocument, DocumentCursor>> {
  const { sql, parameters } = buildSelection(filter, cursor);
  const rows = await reader.query<DocumentCursor & { document: string }>(
    `SELECT row_id AS rowId, sort_name AS sortName, document FROM ${sql} LIMIT ${PAGE_SIZE}`,
    parameters,
  );
  const queuedDocuments = cursor ? [] : await getQueuedDocuments(reader);
  const documents = [
    ...queuedDocuments.filter(document => matchesFilter(document, filter)),
    ...rows.map(parseDocument),
  ];
  return {
    items: await addLocalState(reader, documents),
    nextCursor: rows.at(PAGE_SIZE - 1) ?? null,
  };
}
