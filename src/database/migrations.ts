import { DOCUMENTS_SCHEMA } from './schema/documents';
import { FILES_SCHEMA } from './schema/files';
import { PAYMENTS_SCHEMA } from './schema/payments';
import { RECORDS_SCHEMA } from './schema/records';
import { SYNC_SCHEMA } from './schema/sync';
import { TASKS_SCHEMA } from './schema/tasks';

export type Migration = readonly string[];

/** Builds new and upgraded databases alike. Append only: `user_version` counts the applied entries. */
export const MIGRATIONS: readonly Migration[] = [
  [
    ...RECORDS_SCHEMA,
    ...SYNC_SCHEMA,
    ...TASKS_SCHEMA,
    ...DOCUMENTS_SCHEMA,
    ...FILES_SCHEMA,
    ...PAYMENTS_SCHEMA,
  ],
];
