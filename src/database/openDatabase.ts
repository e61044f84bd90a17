import type { SqliteService } from '../services/sqlite';
import { Database } from './database';
import { type Migration, MIGRATIONS } from './migrations';

const PRAGMAS = [
  // Rows of about 1 kB waste less space than in the default 4 kB. It must precede the first write.
  'page_size = 8192',
  'journal_mode = WAL',
  // A saved form must survive a power loss.
  'synchronous = FULL',
  // Successive pages of a first sync rewrite the same index pages. Fewer checkpoints copy them less.
  'wal_autocheckpoint = 4000',
  // 16 MB, enough for the indexes that a list or a search reads.
  'cache_size = -16000',
  // Android gives SQLite no temporary directory.
  'temp_store = MEMORY',
];

async function applyMigrations(
  database: Database,
  migrations: readonly Migration[],
): Promise<void> {
  const [{ user_version: appliedCount }] = await database.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (appliedCount > migrations.length) {
    throw new Error(
      `Database version ${appliedCount} is newer than the app's ${migrations.length}.`,
    );
  }
  for (let index = appliedCount; index < migrations.length; index += 1) {
    await database.transaction(async transaction => {
      for (const statement of migrations[index]) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

/** Opens and migrates a database. A failure leaves the file intact, because it holds the queue. */
export async function openDatabase(
  sqlite: SqliteService,
  name: string,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<Database> {
  const database = new Database(await sqlite.openDatabase(name));
  try {
    for (const pragma of PRAGMAS) {
      await database.query(`PRAGMA ${pragma}`);
    }
    await applyMigrations(database, migrations);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
