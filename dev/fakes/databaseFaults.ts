import { createStore } from 'zustand/vanilla';
import type { SqliteService, SqlValue } from '../../src/services/sqlite';

/** `stalled`: statements wait until the state changes. `failing`: they reject. */
export type DatabaseState = 'working' | 'stalled' | 'failing';

export const databaseStore = createStore<{ databaseState: DatabaseState }>(() => ({
  databaseState: 'working',
}));

function waitForStateChange(): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = databaseStore.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

async function simulateFault(): Promise<void> {
  while (databaseStore.getState().databaseState === 'stalled') {
    await waitForStateChange();
  }
  if (databaseStore.getState().databaseState === 'failing') {
    throw new Error('SQLITE_IOERR: disk I/O error');
  }
}

/** Makes the statements of `sqlite` follow the panel's database state. */
export function addDatabaseFaults(sqlite: SqliteService): SqliteService {
  return {
    ...sqlite,
    async openDatabase(name) {
      const connection = await sqlite.openDatabase(name);
      return {
        ...connection,
        async execute<Row>(sql: string, parameters?: readonly SqlValue[]) {
          await simulateFault();
          return connection.execute<Row>(sql, parameters);
        },
      };
    },
  };
}
