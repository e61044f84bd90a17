import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import type { SqliteService, SqlValue } from '../sqlite';

/** Each database has its own directory, so that deleting it removes the journal files too. */
function getLocation(name: string): string {
  return `databases/${name}`;
}

/** The iOS directory follows `RNNitroSQLite_DatabaseLocation` in Info.plist. */
function getBaseDirectory(): string {
  const { DocumentDir, LibraryDir } = BlobUtil.fs.dirs;
  return Platform.OS === 'ios' ? `${LibraryDir}/Application Support` : DocumentDir;
}

/** A native connection outlives a JavaScript reload, and would make the next `open` throw. */
function closeOrphanedConnection(name: string): void {
  try {
    NitroSQLite.native.close(name);
  } catch {
    // `close` throws when no such connection exists, which is the usual case.
  }
}

export const nativeSqlite: SqliteService = {
  async openDatabase(name) {
    closeOrphanedConnection(name);
    const connection = open({ name, location: getLocation(name) });
    return {
      async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
        const { results } = await connection.executeAsync(sql, [...parameters]);
        return results as Row[];
      },
      async close() {
        // `close` throws while statements are pending. They run in order, so this one runs last.
        await connection.executeAsync('SELECT 1');
        connection.close();
      },
    };
  },
  async deleteDatabase(name) {
    const directory = `${getBaseDirectory()}/${getLocation(name)}`;
    if (await BlobUtil.fs.exists(directory)) {
      await BlobUtil.fs.unlink(directory);
    }
  },
};
