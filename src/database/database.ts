import type { SqliteConnection, SqlValue } from '../services/sqlite';

export interface SqlReader {
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends SqlReader {
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
}

type CommitListener = (writtenTables: ReadonlySet<string>) => void;

const WRITTEN_TABLE_PATTERN = /\b(?:INTO|UPDATE|DELETE\s+FROM)\s+(\w+)/;

/** Serializes all work on one connection, so that no read sees a half-finished transaction. */
export class Database implements SqlReader {
  private readonly connection: SqliteConnection;
  private readonly commitListeners = new Set<CommitListener>();
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(connection: SqliteConnection) {
    this.connection = connection;
  }

  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]> {
    return this.runExclusively(() => this.connection.execute<Row>(sql, parameters));
  }

  /** Runs several reads with no write between them. `work` must use only its `reader`. */
  readSnapshot<Result>(work: (reader: SqlReader) => Promise<Result>): Promise<Result> {
    return this.runExclusively(() =>
      work({ query: (sql, parameters) => this.connection.execute(sql, parameters) }),
    );
  }

  /** `work` must use only its `transaction`: a call on the database itself would wait forever. */
  transaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.runExclusively(async () => {
      const writtenTables = new Set<string>();
      const result = await this.runAtomically(() => work(this.createTransaction(writtenTables)));
      this.commitListeners.forEach(listener => listener(writtenTables));
      return result;
    });
  }

  /** Returns the function that removes the listener. */
  addCommitListener(listener: CommitListener): () => void {
    this.commitListeners.add(listener);
    return () => this.commitListeners.delete(listener);
  }

  /** Waits for the queued operations. Later ones reject. */
  close(): Promise<void> {
    return this.runExclusively(() => {
      this.isClosed = true;
      return this.connection.close();
    });
  }

  private runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(() =>
      this.isClosed ? Promise.reject(new Error('The database is closed.')) : operation(),
    );
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  private async runAtomically<Result>(work: () => Promise<Result>): Promise<Result> {
    await this.connection.execute('BEGIN IMMEDIATE');
    try {
      const result = await work();
      await this.connection.execute('COMMIT');
      return result;
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
      await this.connection.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  private createTransaction(writtenTables: Set<string>): Transaction {
    return {
      query: (sql, parameters) => this.connection.execute(sql, parameters),
      execute: async (sql, parameters) => {
        await this.connection.execute(sql, parameters);
        const table = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
        if (table) {
          writtenTables.add(table);
        }
      },
    };
  }
}
