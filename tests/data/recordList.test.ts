import type { BusinessRecord } from '../../src/api/generated';
import type { Database } from '../../src/database/database';
import { openDatabase } from '../../src/database/openDatabase';
import { getAgendaCounts } from '../../src/repositories/agendas';
import { addRecentRecord, getRecentRecords } from '../../src/repositories/recentRecords';
import {
  countRecords,
  getRecordPage,
  getReferringRecordPage,
} from '../../src/repositories/recordList';
import { addReferenceTitles } from '../../src/repositories/recordReferences';
import { getRecords } from '../../src/repositories/records';
import { enqueueChange } from '../../src/sync/queue';
import type { RecordFilter, RecordSort } from '../../src/types/records';
import { buildDeleteChange } from '../../src/usecases/recordWrites';
import { TestSqlite } from '../support/testSqlite';
import { AGENDA_ID, cacheRecords } from './cachedRecords';

async function createDatabase(records: Partial<BusinessRecord>[]) {
  const database = await openDatabase(new TestSqlite(), 'test');
  await cacheRecords(database, records);
  return database;
}

/** Reads all pages. */
async function listIds(database: Database, filter: RecordFilter, sort: RecordSort = 'oldest') {
  const agendaFilter = { agendaId: AGENDA_ID, ...filter };
  let page = await getRecordPage(database, agendaFilter, sort);
  const records = [...page.items];
  while (page.nextCursor) {
    page = await getRecordPage(database, agendaFilter, sort, page.nextCursor);
    records.push(...page.items);
  }
  return records.map(record => record.id);
}

// A short agenda is scanned, and a search of all agendas uses the index.
describe.each([AGENDA_ID, undefined])('a search with agendaId %s', agendaId => {
  const records = [
    {
      title: 'Žádost o převod',
      key: 'SO-2027-0142',
      barcode: '8590000000017',
      values: { note: 'Sklad „Łódź“', customer: 'acme' },
    },
    { title: 'Pump', key: 'SO-2026-0007' },
  ];

  test.each([
    'zadost',
    'žádost',
    'PŘEVOD',
    'Z\u030cádost',
    'z',
    'pr',
    ' prevod  zad ',
    'lodz',
    'so-2027-0142',
    '0142',
    '142',
    '27-01',
    '859000',
    '"zadost',
    'zadost*',
  ])('"%s" finds the record', async search => {
    expect(await listIds(await createDatabase(records), { search, agendaId })).toEqual(['0']);
  });

  test.each([
    'zadost pump',
    'zadost OR pump',
    '%',
    "'; --",
    'acme',
    'orders',
    '#aorders',
    'jana',
    'dost',
  ])('"%s" finds nothing', async search => {
    expect(await listIds(await createDatabase(records), { search, agendaId })).toEqual([]);
  });

  test('forgets a replaced title', async () => {
    const database = await createDatabase(records);

    await cacheRecords(database, [{ id: '1', title: 'Boiler' }]);

    expect(await listIds(database, { search: 'pump', agendaId })).toEqual([]);
    expect(await listIds(database, { search: 'boiler', agendaId })).toEqual(['1']);
  });
});

test('a search without an agenda covers all of them', async () => {
  const database = await createDatabase([{ title: 'Pump' }, { title: 'Pump', agendaId: 'assets' }]);

  expect(await listIds(database, { search: 'pump', agendaId: undefined })).toEqual(['1', '0']);
});

describe.each(['', 'pump'])('with the search text "%s"', search => {
  const records = [
    { status: 'new' },
    { status: 'In progress' },
    { status: 'done', ownerId: 'res.user,7' },
    { agendaId: 'assets' },
  ].map(fields => ({ title: 'Pump', ...fields }));

  test.each<[RecordFilter, string[]]>([
    [{ statuses: ['new', 'In progress'] }, ['0', '1']],
    [{ ownerId: 'res.user,7' }, ['2']],
    [{ updatedFrom: 1000, updatedTo: 2000 }, ['1']],
  ])('the filter %j selects and counts %j', async (filter, expectedIds) => {
    const database = await createDatabase(records);

    expect(await listIds(database, { ...filter, search })).toEqual(expectedIds);
    expect(await countRecords(database, { ...filter, search, agendaId: AGENDA_ID })).toEqual({
      count: expectedIds.length,
      isCapped: false,
    });
  });
});

describe('a search whose matches lie beyond the scanned rows', () => {
  let database: Database;

  beforeAll(async () => {
    const matches = [
      { status: 'new' },
      { status: 'In progress' },
      { status: 'done', ownerId: 'res.user,7' },
      { agendaId: 'assets' },
    ].map(fields => ({ title: 'Pump', ...fields }));
    database = await createDatabase([...matches, ...Array(3000).fill({ title: 'Boiler' })]);
  });

  describe.each<[RecordFilter, string[]]>([
    [{}, ['2', '1', '0']],
    [{ statuses: ['new', 'In progress'] }, ['1', '0']],
    [{ ownerId: 'jana' }, ['1', '0']],
    [{ updatedFrom: 1000 }, ['2', '1']],
  ])('with the filter %j', (fields, expectedIds) => {
    const filter = { ...fields, agendaId: AGENDA_ID, search: 'pump' };

    test('lists them', async () => {
      expect(await listIds(database, filter, 'newest')).toEqual(expectedIds);
    });

    test('counts them', async () => {
      expect(await countRecords(database, filter)).toMatchObject({ count: expectedIds.length });
    });
  });
});

test('a search keeps a match that is stored again while it runs', async () => {
  const database = await createDatabase([{ title: 'Pump' }, { title: 'Pump' }]);

  const [ids] = await Promise.all([
    listIds(database, { search: 'pump' }),
    cacheRecords(database, [{ title: 'Pump' }]),
  ]);

  expect(ids).toEqual(['0', '1']);
});

describe('paging', () => {
  // Titles repeat and run against the time order. A scan finds "common", and the index "rare".
  const records = Array.from({ length: 1100 }, (_, index) => ({
    id: String(index),
    title: index < 550 ? 'Dveře' : 'čerpadlo',
    key: `SO-${9999 - index}`,
    values: { note: index % 10 === 0 ? 'common rare' : 'common' },
  }));
  const ids = records.map(record => record.id);
  const expectedOrders = {
    oldest: ids,
    newest: ids.toReversed(),
    key: ids.toReversed(),
    title: [...ids.slice(550), ...ids.slice(0, 550)],
  };

  describe.each(['oldest', 'newest', 'key', 'title'] as const)('sorted by %s', sort => {
    test.each(['', 'common', 'rare'])('lists each match of "%s" once, in order', async search => {
      const expectedIds = expectedOrders[sort].filter(id =>
        records[Number(id)].values.note.includes(search),
      );

      expect(await listIds(await createDatabase(records), { search }, sort)).toEqual(expectedIds);
    });
  });

  test('counts at most 1,000 matches of a search', async () => {
    expect(
      await countRecords(await createDatabase(records), { agendaId: AGENDA_ID, search: 'common' }),
    ).toEqual({ count: 1000, isCapped: true });
  });
});

test('a listed record holds only the summary values and their currency', async () => {
  const database = await createDatabase([{ values: { note: 'Long', amount: 5, currency: 'CZK' } }]);

  const { items } = await getRecordPage(database, { agendaId: AGENDA_ID });

  expect(items[0].values).toEqual({ amount: 5, currency: 'CZK' });
});

test('a whole record holds all values', async () => {
  const values = { note: 'Long', amount: 5, currency: 'CZK' };

  expect(await getRecords(await createDatabase([{ values }]), ['0'])).toMatchObject([{ values }]);
});

test('the search index agrees with the table after records are replaced and removed', async () => {
  const database = await createDatabase([{ title: 'Pump' }, { title: 'Žádost' }]);

  await cacheRecords(database, [{ deleted: true }, { title: 'Boiler' }]);

  await expect(
    database.query("INSERT INTO record_search (record_search, rank) VALUES ('integrity-check', 1)"),
  ).resolves.toEqual([]);
});

test('a pending delete leaves the list and the count together', async () => {
  const database = await createDatabase([{}, {}]);
  const [record] = await getRecords(database, ['0']);

  await database.transaction(transaction => enqueueChange(transaction, buildDeleteChange(record)));

  expect(await listIds(database, {})).toEqual(['1']);
  expect(await getAgendaCounts(database)).toEqual({
    [AGENDA_ID]: { recordCount: 1, unsyncedCount: 1 },
  });
});

test('referring records match the exact id', async () => {
  const database = await createDatabase(
    ['c-1', 'c-10', 'C-1', 'c.1'].map(customer => ({ values: { customer } })),
  );

  expect((await getReferringRecordPage(database, 'c-1')).items).toMatchObject([{ id: '0' }]);
});

test('a record carries the titles of the cached records that it refers to', async () => {
  const database = await createDatabase([
    { title: 'Acme' },
    { values: { customer: '0' } },
    { values: { customer: 'hidden' } },
  ]);

  const records = await addReferenceTitles(database, await getRecords(database, ['1', '2']));

  expect(records.map(record => record.referenceTitles)).toEqual([{ 0: 'Acme' }, {}]);
});

test('recent records are the last five opened, each once', async () => {
  const database = await createDatabase([{}, {}, {}, {}, {}, {}]);

  for (const id of ['0', '1', '2', '3', '4', '5', '2']) {
    await database.transaction(transaction => addRecentRecord(transaction, id));
  }

  expect((await getRecentRecords(database)).map(record => record.id)).toEqual([
    '2',
    '5',
    '4',
    '3',
    '1',
  ]);
});
