import type { UseQueryResult } from '@tanstack/react-query';
import { getStorageUsage } from '../repositories/localFiles';
import type { StorageUsage } from '../types/files';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useStorageUsage(): UseQueryResult<StorageUsage> {
  return useDatabaseQuery({
    queryKey: ['storageUsage'],
    tables: ['local_files', 'kept_parents', 'pending_changes'],
    read: getStorageUsage,
  });
}
