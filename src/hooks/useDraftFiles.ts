import type { UseQueryResult } from '@tanstack/react-query';
import { getDraftFiles, type LocalFile } from '../repositories/localFiles';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useDraftFiles(draftId: string): UseQueryResult<LocalFile[]> {
  return useDatabaseQuery({
    queryKey: ['draftFiles', draftId],
    tables: ['local_files'],
    read: database => getDraftFiles(database, draftId),
  });
}
