import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlValue } from '../../src/services/sqlite';

const poolPromise = initializeSqlite().then(sqlite =>
  sqlite.installOpfsSAHPoolVfs({ initialCapacity: 24 }),
);
const databasesByName: Record<string, Database> = {};

const sqliteWorker = {
  async openDatabase(name: string): Promise<void> {
    const { OpfsSAHPoolDb } = await poolPromise;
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
    (await poolPromise).unlink(`/${name}`);
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
