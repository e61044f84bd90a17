import { getFeedState } from '../repositories/feedState';
import { type ChangeCounts, countChanges } from '../repositories/pendingChanges';
import { countRecords } from '../repositories/recordList';
import { getCurrentUser } from '../repositories/users';
import type { NetworkState } from '../services/network';
import type { PermissionName, PermissionStatus } from '../services/permissions';
import type { Account } from '../sync/account';

export interface Diagnostics {
  appVersion: string;
  serverUrl: string;
  systemLogin: string;
  network: NetworkState;
  lastSyncAt: number | null;
  recordCount: number;
  changeCounts: ChangeCounts;
  permissions: Record<PermissionName, PermissionStatus>;
  isBackgroundFetchAvailable: boolean;
  freeBytes: number;
  logLines: string[];
}

/** Collects what support needs to know. It includes no record content and no token. */
export async function collectDiagnostics({
  database,
  logger,
  serverUrl,
  services,
}: Account): Promise<Diagnostics> {
  return {
    appVersion: services.buildConfig.appVersion,
    serverUrl,
    systemLogin: (await getCurrentUser(database)).systemLogin,
    network: await services.network.getState(),
    lastSyncAt: (await getFeedState(database)).lastSyncAt,
    recordCount: (await countRecords(database, {})).count,
    changeCounts: await countChanges(database),
    permissions: {
      camera: await services.permissions.getPermissionStatus('camera'),
      location: await services.permissions.getPermissionStatus('location'),
    },
    isBackgroundFetchAvailable: await services.backgroundFetch.isAvailable(),
    freeBytes: await services.fileStore.getFreeBytes(),
    logLines: logger.getLines(),
  };
}

export function formatDiagnostics({ logLines, ...summary }: Diagnostics): string {
  const lastSyncAt =
    summary.lastSyncAt === null ? null : new Date(summary.lastSyncAt).toISOString();
  return [JSON.stringify({ ...summary, lastSyncAt }, null, 2), ...logLines].join('\n');
}
