import { wrap } from 'comlink';
import type { SqliteService, SqlValue } from '../../src/services/sqlite';
import type { SqliteWorker } from './sqliteWorker';

/** Real SQLite, compiled to WebAssembly, on the browser's private file system. */
export function createFakeSqlite(): SqliteService {
  const worker = wrap<SqliteWorker>(
    new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' }),
  );
  return {
    async openDatabase(name) {
      await worker.openDatabase(name);
      return {
        execute: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
          worker.executeStatement(name, sql, parameters) as Promise<Row[]>,
        close: () => worker.closeDatabase(name),
      };
    },
    deleteDatabase: name => worker.deleteDatabase(name),
  };
}
