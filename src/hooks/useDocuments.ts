import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { Folder } from '../api/generated';
import {
  getDocument,
  getDocumentPage,
  type DocumentCursor,
  type DocumentFilter,
} from '../repositories/documents';
import { getFolderPath, getSubfolders } from '../repositories/folders';
import type { DisplayedDocument, FolderSummary } from '../types/files';
import { useDatabasePages, useDatabaseQuery } from './useDatabaseQuery';

const DOCUMENT_TABLES = ['documents', 'pending_changes', 'local_files'];

export function useDocument(documentId: string): UseQueryResult<DisplayedDocument | null> {
  return useDatabaseQuery({
    queryKey: ['document', documentId],
    tables: DOCUMENT_TABLES,
    read: database => getDocument(database, documentId),
  });
}

export function useDocumentList(
  filter: DocumentFilter,
): UseInfiniteQueryResult<DisplayedDocument[]> {
  return useDatabasePages({
    queryKey: ['documents', filter],
    tables: DOCUMENT_TABLES,
    keepsPreviousData: true,
    read: (database, cursor: DocumentCursor | null) => getDocumentPage(database, filter, cursor),
  });
}

export function useSubfolders(parentId: string | null): UseQueryResult<FolderSummary[]> {
  return useDatabaseQuery({
    queryKey: ['subfolders', parentId],
    tables: ['folders', 'documents'],
    keepsPreviousData: true,
    read: database => getSubfolders(database, parentId),
  });
}

export function useFolderPath(folderId: string | null): UseQueryResult<Folder[]> {
  return useDatabaseQuery({
    queryKey: ['folderPath', folderId],
    tables: ['folders'],
    keepsPreviousData: true,
    read: database => getFolderPath(database, folderId),
  });
}
