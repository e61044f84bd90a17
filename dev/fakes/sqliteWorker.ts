import initializeSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlValue } from '../../src/services/sqlite';

const sqlitePromise = initializeSqlite();
const databasesByName: Record<string, Database> = {};

/** After a reload, the previous worker can outlive its page with the pool's files still open. */
const lockPromise = new Promise<void>(resolve => {
  void navigator.locks.request('sqlite', () => {
    resolve();
    return new Promise(() => {});
  });
});

/** Opens the pool's files on the first call. */
async function getPool(): Promise<SAHPoolUtil> {
  await lockPromise;
  return (await sqlitePromise).installOpfsSAHPoolVfs({ initialCapacity: 24 });
}

const sqliteWorker = {
  async openDatabase(name: string): Promise<void> {
    const { OpfsSAHPoolDb } = await getPool();
    databasesByName[name] = new OpfsSAHPoolDb(`/${name}`);
  },
  executeStatement(name: string, sql: string, parameters: readonly SqlValue[]): unknown[] {
    // Binding an empty list to a statement without parameters throws.
    const bind = parameters.length > 0 ? parameters : undefined;
    return databasesByName[name].selectObjects(sql, bind);
  },
  closeDatabase(name: string): void {
    databasesByName[name].close();
  },
  async deleteDatabase(name: string): Promise<void> {
    (await getPool()).unlink(`/${name}`);
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
