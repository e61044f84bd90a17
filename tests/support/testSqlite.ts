import BetterSqlite from 'better-sqlite3';
import type { SqliteConnection, SqliteService, SqlValue } from '../../src/services/sqlite';

/** Binds whole numbers as INTEGER, as the phone's driver does. */
function bindValue(value: SqlValue) {
  return typeof value === 'number' && Number.isSafeInteger(value) ? BigInt(value) : value;
}

export function runStatement(statement: BetterSqlite.Statement, parameters: readonly SqlValue[]) {
  const values = parameters.map(bindValue);
  if (statement.reader) {
    return statement.all(values);
  }
  statement.run(values);
  return [];
}

/** Real SQLite in memory. A database outlives its connections, as a file would. */
export class TestSqlite implements SqliteService {
  readonly databases = new Map<string, BetterSqlite.Database>();
  private failingSql: RegExp | null = null;
  private readonly connections = new Map<string, SqliteConnection>();

  async openDatabase(name: string) {
    if (this.connections.has(name)) {
      throw new Error(`Database ${name} is already open.`);
    }
    const database = this.databases.get(name) ?? new BetterSqlite(':memory:');
    const statements = new Map<string, BetterSqlite.Statement>();
    const connection: SqliteConnection = {
      execute: async <Row>(sql: string, parameters: readonly SqlValue[] = []) => {
        if (this.connections.get(name) !== connection) {
          throw new Error(`The connection to ${name} is closed.`);
        }
        this.throwInjectedFailure(sql);
        const statement = statements.get(sql) ?? database.prepare(sql);
        statements.set(sql, statement);
        return runStatement(statement, parameters) as Row[];
      },
      close: async () => void this.connections.delete(name),
    };
    this.databases.set(name, database);
    this.connections.set(name, connection);
    return connection;
  }

  async deleteDatabase(name: string) {
    this.databases.get(name)?.close();
    this.databases.delete(name);
  }

  /** Makes the next statement that matches `pattern` fail. */
  failNextStatement(pattern: RegExp) {
    this.failingSql = pattern;
  }

  /** Drops all connections with their uncommitted writes, as the end of the process does. */
  dropConnections() {
    this.connections.clear();
    this.failingSql = null;
    for (const database of this.databases.values()) {
      if (database.inTransaction) {
        database.exec('ROLLBACK');
      }
    }
  }

  private throwInjectedFailure(sql: string) {
    if (this.failingSql?.test(sql)) {
      this.failingSql = null;
      throw new Error('database or disk is full');
    }
  }
}
