export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs exactly one statement and returns its rows, if it has any. */
  execute<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface SqliteService {
  /** Opens or creates a database. `name` is an ASCII identifier that is open at most once. */
  openDatabase(name: string): Promise<SqliteConnection>;
  /** Deletes a closed database with its journal files. A missing database is not an error. */
  deleteDatabase(name: string): Promise<void>;
}
