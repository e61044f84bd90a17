import type { UseQueryResult } from '@tanstack/react-query';
import type { Rejection } from '../api/generated';
import { getChanges, getEntityChanges } from '../repositories/pendingChanges';
import { getRejections } from '../repositories/rejections';
import { getConflict } from '../sync/conflicts';
import type { PendingChange } from '../types/changes';
import type { Conflict } from '../types/conflicts';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useChanges(): UseQueryResult<PendingChange[]> {
  return useDatabaseQuery({ queryKey: ['changes'], tables: ['pending_changes'], read: getChanges });
}

export function useEntityChanges(entityId: string): UseQueryResult<PendingChange[]> {
  return useDatabaseQuery({
    queryKey: ['entityChanges', entityId],
    tables: ['pending_changes'],
    read: database => getEntityChanges(database, [entityId]),
  });
}

export function useRejections(): UseQueryResult<Rejection[]> {
  return useDatabaseQuery({
    queryKey: ['rejections'],
    tables: ['rejections'],
    read: getRejections,
  });
}

export function useConflict(recordId: string): UseQueryResult<Conflict | null> {
  return useDatabaseQuery({
    queryKey: ['conflict', recordId],
    tables: ['pending_changes', 'records', 'agendas'],
    read: database => getConflict(database, recordId),
  });
}
