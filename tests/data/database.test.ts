import { MIGRATIONS } from '../../src/database/migrations';
import { openDatabase } from '../../src/database/openDatabase';
import { insertRows } from '../../src/database/sql';
import { getDraft, saveDraft } from '../../src/repositories/drafts';
import { TestSqlite } from '../support/testSqlite';

const NEXT_MIGRATIONS = [...MIGRATIONS, ['CREATE TABLE notes (text TEXT)']];

async function createClosedDatabase() {
  const sqlite = new TestSqlite();
  const database = await openDatabase(sqlite, 'test');
  await database.transaction(transaction => saveDraft(transaction, 'form', 'Pump'));
  await database.close();
  return sqlite;
}

describe('migrations', () => {
  test('do not run again when a database is reopened', async () => {
    const database = await openDatabase(await createClosedDatabase(), 'test');

    expect(await getDraft(database, 'form')).toMatchObject({ content: 'Pump' });
  });

  test('give an upgraded database the schema of a new one', async () => {
    const upgradedDatabase = await openDatabase(
      await createClosedDatabase(),
      'test',
      NEXT_MIGRATIONS,
    );
    const newDatabase = await openDatabase(new TestSqlite(), 'test', NEXT_MIGRATIONS);

    const schemaSql = 'SELECT sql FROM sqlite_schema ORDER BY name';
    expect(await upgradedDatabase.query(schemaSql)).toEqual(await newDatabase.query(schemaSql));
  });

  test('leave the data and the version intact when one fails', async () => {
    const sqlite = await createClosedDatabase();
    const brokenMigrations = [...MIGRATIONS, ['DELETE FROM drafts', 'NOT SQL']];
    await expect(openDatabase(sqlite, 'test', brokenMigrations)).rejects.toMatchObject({
      code: 'SQLITE_ERROR',
    });

    const database = await openDatabase(sqlite, 'test');

    expect(await getDraft(database, 'form')).toMatchObject({ content: 'Pump' });
  });

  test('refuse a database from a newer app', async () => {
    await expect(openDatabase(await createClosedDatabase(), 'test', [])).rejects.toThrow('newer');
  });
});

describe('a transaction', () => {
  test('hides its writes from a concurrent read when it fails', async () => {
    const database = await openDatabase(new TestSqlite(), 'test');

    const [, read] = await Promise.allSettled([
      database.transaction(async transaction => {
        await saveDraft(transaction, 'form', 'Pump');
        throw new Error('Interrupted');
      }),
      getDraft(database, 'form'),
    ]);

    expect(read).toEqual({ status: 'fulfilled', value: null });
  });

  test('reports the tables that it wrote', async () => {
    const database = await openDatabase(new TestSqlite(), 'test');
    const listener = jest.fn();
    database.addCommitListener(listener);

    await database.transaction(async transaction => {
      await saveDraft(transaction, 'form', 'Pump');
      await transaction.execute('UPDATE feed_state SET cursor = NULL');
      await transaction.execute('DELETE FROM agendas WHERE id IN (SELECT agenda_id FROM records)');
    });

    expect(listener.mock.calls).toEqual([[new Set(['drafts', 'feed_state', 'agendas'])]]);
  });

  test('can follow a failed commit', async () => {
    const sqlite = new TestSqlite();
    const database = await openDatabase(sqlite, 'test');
    sqlite.failNextStatement(/COMMIT/);
    await expect(
      database.transaction(transaction => saveDraft(transaction, 'form', 'Lost')),
    ).rejects.toThrow('disk is full');

    await database.transaction(transaction => saveDraft(transaction, 'form', 'Pump'));

    expect(await getDraft(database, 'form')).toMatchObject({ content: 'Pump' });
  });
});

test("insertRows stays within SQLite's parameter limit", async () => {
  const database = await openDatabase(new TestSqlite(), 'test', NEXT_MIGRATIONS);
  const rows = Array.from({ length: 40_000 }, () => ['text']);

  await database.transaction(transaction =>
    insertRows(transaction, 'INSERT INTO notes (text)', rows),
  );

  expect(await database.query('SELECT count(*) AS count FROM notes')).toEqual([{ count: 40_000 }]);
});
