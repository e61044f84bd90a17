import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../context/AccountContext';
import type { Database } from '../database/database';
import { getFeedState } from '../repositories/feedState';
import { countChanges } from '../repositories/pendingChanges';
import { getRejections } from '../repositories/rejections';
import { isPausedOnCellular } from '../sync/syncEngine';
import type { PendingChange } from '../types/changes';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useNetworkState } from './useNetwork';
import { useSettings } from './useSettings';

interface StoredSyncStatus {
  lastSyncAt: number | null;
  /** Null once the first sync is complete. */
  firstSync: { receivedCount: number; totalCount: number | null } | null;
  waitingCount: number;
  conflictCount: number;
  /** Stopped changes other than conflicts, and the main system's rejections. */
  failedCount: number;
  /** The length of the whole queue. */
  unsyncedCount: number;
}

export interface SyncStatus extends StoredSyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  isPausedOnCellular: boolean;
  isServerUnreachable: boolean;
}

const LOADING_STATUS: StoredSyncStatus = {
  lastSyncAt: null,
  firstSync: null,
  waitingCount: 0,
  conflictCount: 0,
  failedCount: 0,
  unsyncedCount: 0,
};

async function getStoredSyncStatus(database: Database): Promise<StoredSyncStatus> {
  const { lastSyncAt, receivedCount, totalCount } = await getFeedState(database);
  const { waiting, conflict, failed, invalid, undone } = await countChanges(database);
  const rejections = await getRejections(database);
  return {
    lastSyncAt,
    firstSync: lastSyncAt === null ? { receivedCount, totalCount } : null,
    waitingCount: waiting,
    conflictCount: conflict,
    failedCount: failed + invalid + undone + rejections.length,
    unsyncedCount: waiting + conflict + failed + invalid + undone,
  };
}

export function useSyncStatus(): SyncStatus {
  const { activity } = useAccount().sync;
  const network = useNetworkState();
  const { settings } = useSettings();
  const isSyncing = useStore(activity, state => state.isSyncing);
  const hasFailed = useStore(activity, state => state.lastResult === 'failed');
  const { data: storedStatus = LOADING_STATUS } = useDatabaseQuery({
    queryKey: ['syncStatus'],
    tables: ['feed_state', 'pending_changes', 'rejections'],
    read: getStoredSyncStatus,
  });
  return {
    ...storedStatus,
    isOnline: network.isConnected,
    isSyncing,
    isPausedOnCellular: isPausedOnCellular(network, settings),
    isServerUnreachable: network.isConnected && hasFailed,
  };
}

export function useIsFirstSyncIncomplete(): boolean {
  const { data = false } = useDatabaseQuery({
    queryKey: ['isFirstSyncIncomplete'],
    tables: ['feed_state'],
    read: async database => (await getFeedState(database)).lastSyncAt === null,
  });
  return data;
}

/** Returns the number of bytes sent, or null while the change is not being uploaded. */
export function useUploadProgress(changeId: string | null | undefined): number | null {
  return useStore(useAccount().sync.activity, ({ upload }) =>
    upload && upload.changeId === changeId ? upload.sentBytes : null,
  );
}

/** Calls `listener` for each change that a sync stops while the component is mounted. */
export function useStoppedChangeListener(listener: (change: PendingChange) => void): void {
  const { activity } = useAccount().sync;
  const onChangeStopped = useEffectEvent(listener);
  useEffect(
    () =>
      activity.subscribe(({ lastStoppedChange }, previous) => {
        if (lastStoppedChange && lastStoppedChange !== previous.lastStoppedChange) {
          onChangeStopped(lastStoppedChange);
        }
      }),
    [activity],
  );
}
