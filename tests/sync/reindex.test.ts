import { getRecordPage, getReferringRecordPage } from '../../src/repositories/recordList';
import { setUpSyncedRecord } from '../support/syncedRecord';
import { setUpTestCompany } from '../support/testCompany';

const company = setUpTestCompany();

/** Syncs a record whose note is "boiler", then redefines that field on the server. */
async function setUpRedefinedField(fieldDef: object) {
  const { client, agendaId } = await setUpSyncedRecord(company, { values: { note: 'boiler' } });
  await company.upsert('agendas', [
    { id: agendaId, fieldDefs: [{ key: 'note', label: 'Note', type: 'text', ...fieldDef }] },
  ]);
  return { client, agendaId };
}

test('a field that joins the summary appears in the rows of unchanged records', async () => {
  const { client, agendaId } = await setUpRedefinedField({ showInSummary: true });

  await client.sync();

  const { items } = await getRecordPage(client.account.database, { agendaId });
  expect(items).toMatchObject([{ values: { note: 'boiler' } }]);
});

test('a field that becomes a reference makes its record a referring one', async () => {
  const { client } = await setUpRedefinedField({ type: 'reference', referenceAgendaId: 'assets' });

  await client.sync();

  const { items } = await getReferringRecordPage(client.account.database, 'boiler');
  expect(items).toMatchObject([{ title: 'Pump 7' }]);
});

test('a removed field is no longer searched', async () => {
  const { client } = await setUpRedefinedField({ key: 'remark' });

  await client.sync();

  expect(await client.listTitles({ search: 'boiler' })).toEqual([]);
});

test('an interrupted reindex resumes after a restart', async () => {
  const { client } = await setUpRedefinedField({ key: 'remark' });
  client.device.sqlite.failNextStatement(/DELETE FROM reindex_queue/);
  await client.sync();
  expect(await client.listTitles({ search: 'boiler' })).toEqual(['Pump 7']);

  await client.restart();
  await client.sync();

  expect(await client.listTitles({ search: 'boiler' })).toEqual([]);
});

test('a reindex keeps the order of a search of all agendas', async () => {
  const { client, agendaId } = await setUpSyncedRecord(company);
  for (const name of ['b', 'c', 'a']) {
    await company.upsert('records', [
      { id: `${agendaId}-${name}`, agendaId, title: `Fan ${name}` },
    ]);
  }
  await client.sync();
  await company.upsert('agendas', [{ id: agendaId, fieldDefs: [] }]);

  await client.sync();

  expect(await client.listTitles({ search: 'fan' })).toEqual(['Fan a', 'Fan c', 'Fan b']);
});

test('a renamed agenda rewrites no record', async () => {
  const { client, agendaId } = await setUpSyncedRecord(company);
  await company.upsert('agendas', [{ id: agendaId, name: 'Repairs' }]);
  const writtenTables: string[] = [];
  client.account.database.addCommitListener(tables => writtenTables.push(...tables));

  await client.sync();

  expect(writtenTables).toContain('agendas');
  expect(writtenTables).not.toContain('records');
});
