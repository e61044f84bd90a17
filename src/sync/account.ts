import type { ApiClient } from '../api/apiClient';
import type { Database } from '../database/database';
import type { Services } from '../services';
import type { Logger } from '../utils/logger';
import type { SyncEngine } from './syncEngine';

/** One user on one server. The cache, the queue and the files belong to exactly one account. */
export interface Account {
  serverUrl: string;
  userId: string;
  /** The name of the database and of the file directory. */
  storageName: string;
  services: Services;
  logger: Logger;
  database: Database;
  api: ApiClient;
  sync: SyncEngine;
}

export interface CycleContext {
  account: Account;
  signal: AbortSignal;
}
