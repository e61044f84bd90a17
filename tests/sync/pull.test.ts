import { getAgendas } from '../../src/repositories/agendas';
import { getFeedState } from '../../src/repositories/feedState';
import { countRecords } from '../../src/repositories/recordList';
import { getRejections } from '../../src/repositories/rejections';
import { getUserDirectory } from '../../src/repositories/users';
import { lookUpRecords } from '../../src/sync/lookup';
import { dismissRejection } from '../../src/usecases/dismissRejection';
import { setUpSyncedRecord } from '../support/syncedRecord';
import { setUpTestCompany } from '../support/testCompany';
import { createFaultInterceptor } from '../support/testTransport';
import { waitUntil } from '../support/waitUntil';

const company = setUpTestCompany();

/** Leaves the client with the first page of 250 records. */
async function setUpInterruptedFirstSync() {
  const agendaId = await company.createAgenda();
  await company.upsert(
    'records',
    Array.from({ length: 250 }, (_, index) => ({
      id: `${agendaId}-${index}`,
      agendaId,
      title: 'Pump',
    })),
  );
  const client = await company.signInNewUser({ agendaIds: [agendaId] });
  const { transport } = client.device;
  transport.runBeforeNextResponse('GET /changes', () =>
    transport.failNext('GET /changes', 'dropRequest'),
  );
  await client.sync();
  return { agendaId, client, transport };
}

describe('the feed', () => {
  test.each([
    ['an edit', { title: 'Pump 8' }, ['Pump 8']],
    ['a deletion', { deleted: true }, []],
  ])('delivers %s', async (_name, fields, expectedTitles) => {
    const { client, recordId } = await setUpSyncedRecord(company);
    await company.updateRecord(recordId, fields);

    await client.sync();

    expect(await client.listTitles()).toEqual(expectedTitles);
  });

  test('arrives in small pages when a full page times out', async () => {
    const { client, recordId, transport } = await setUpSyncedRecord(company);
    await company.updateRecord(recordId, { title: 'Pump 8' });
    transport.interceptRequests('GET /changes', (send, request) =>
      request.url!.includes('limit=200')
        ? send()
        : createFaultInterceptor('timeout')(send, request),
    );

    await client.sync();

    expect(await client.listTitles()).toEqual(['Pump 8']);
  });

  test('never replaces a value with a pending change', async () => {
    const { client, recordId, transport } = await setUpSyncedRecord(company);
    await client.updateRecord(recordId, { title: 'My title' });
    await company.updateRecord(recordId, { title: 'Their title', values: { hours: 2 } });
    transport.failNext('POST /sync', 503);

    await client.sync();

    expect(await client.getRecord(recordId)).toMatchObject({
      title: 'My title',
      values: { hours: 2 },
    });
  });

  test('does not bring back a record with a pending delete', async () => {
    const { client, agendaId, transport } = await setUpSyncedRecord(company);
    const recordId = await client.createRecord(agendaId, 'Boiler');
    transport.runBeforeNextResponse('GET /changes', () => client.deleteRecord(recordId));

    await client.sync();
    expect(await client.getRecord(recordId)).toBeNull();

    await client.sync();
    expect(await company.fetchRecord(recordId)).toMatchObject({ deleted: true });
  });

  test('repeats a page that could not be stored', async () => {
    const { client, recordId } = await setUpSyncedRecord(company);
    await company.updateRecord(recordId, { title: 'Pump 8' });
    client.device.sqlite.failNextStatement(/INTO records/);
    await client.sync();
    expect(await client.listTitles()).toEqual(['Pump 7']);

    await client.sync();

    expect(await client.listTitles()).toEqual(['Pump 8']);
  });

  test('stores nothing of a page that violates the schema', async () => {
    const { client, recordId, transport } = await setUpSyncedRecord(company);
    await company.updateRecord(recordId, { title: 'Pump 8' });
    transport.interceptNext('GET /changes', async send => {
      const response = await send();
      return { ...response, data: response.data.replace('"transfers":[]', '"transfers":"none"') };
    });

    await client.sync();

    expect(await client.listTitles()).toEqual(['Pump 7']);
  });

  test('starts from the beginning when the server cannot read the cursor', async () => {
    const { client, recordId } = await setUpSyncedRecord(company);
    await client.account.database.query("UPDATE feed_state SET cursor = 'old-format'");
    await company.updateRecord(recordId, { title: 'Pump 8' });

    await client.sync();

    expect(await client.listTitles()).toEqual(['Pump 8']);
  });

  test('does not refetch unchanged metadata', async () => {
    const { client, transport } = await setUpSyncedRecord(company);
    const requestCount = transport.countRequests('GET /users');

    await client.sync();

    expect(transport.countRequests('GET /users')).toBe(requestCount);
  });

  test('refetches changed metadata', async () => {
    const { client, userId } = await setUpSyncedRecord(company);
    await company.updateUser(userId, { displayName: 'Jana Malá' });

    await client.sync();

    expect(await getUserDirectory(client.account.database)).toContainEqual(
      expect.objectContaining({ displayName: 'Jana Malá' }),
    );
  });
});

describe('the first sync', () => {
  test('reports its progress', async () => {
    const { client } = await setUpInterruptedFirstSync();

    expect(await getFeedState(client.account.database)).toMatchObject({
      receivedCount: 200,
      totalCount: 250,
      lastSyncAt: null,
    });
  });

  test('resumes after a restart', async () => {
    const { client } = await setUpInterruptedFirstSync();

    await client.restart();
    await client.sync();

    expect(await countRecords(client.account.database, {})).toMatchObject({ count: 250 });
    expect(client.device.transport.countRequests('GET /changes')).toBe(3);
  });

  test('sends an edit between two pages', async () => {
    const { client, agendaId, transport } = await setUpInterruptedFirstSync();
    await client.account.database.query('UPDATE feed_state SET cursor = NULL');
    transport.runBeforeNextResponse('GET /changes', () => client.createRecord(agendaId, 'Boiler'));

    await client.sync();

    expect(transport.requests.slice(-3).map(request => request.route)).toEqual([
      'GET /changes',
      'POST /sync',
      'GET /changes',
    ]);
  });

  test('requests the next page before it has stored the current one', async () => {
    const { client, transport } = await setUpInterruptedFirstSync();
    await client.account.database.query('UPDATE feed_state SET cursor = NULL');
    const requestCount = transport.countRequests('GET /changes');
    client.device.sqlite.failNextStatement(/INTO records/);

    await client.sync();

    await waitUntil(() => transport.countRequests('GET /changes') === requestCount + 2);
    expect(await getFeedState(client.account.database)).toMatchObject({ cursor: null });
  });

  test('drops a prefetched page that predates the push of a delete', async () => {
    const { client, agendaId, transport } = await setUpInterruptedFirstSync();
    const lastRecordId = `${agendaId}-99`;
    await client.sync();
    await client.account.database.query('UPDATE feed_state SET cursor = NULL');
    const prefetch = new Promise(resolve => {
      transport.runBeforeNextResponse('GET /changes', async () => {
        await client.deleteRecord(lastRecordId);
        transport.runBeforeNextResponse('GET /changes', () => resolve(undefined));
      });
    });
    transport.interceptNext('POST /sync', send => prefetch.then(send));

    await client.sync();

    expect(await client.getRecord(lastRecordId)).toBeNull();
  });
});

describe('a change of rights', () => {
  test('removes a revoked agenda with its records', async () => {
    const { client, userId } = await setUpSyncedRecord(company);
    await company.updateUser(userId, { agendaIds: [] });

    await client.sync();

    expect(await getAgendas(client.account.database)).toEqual([]);
    expect(await client.listTitles({ search: 'pump' })).toEqual([]);
    expect(await client.account.database.query('SELECT id FROM records')).toHaveLength(0);
  });

  test('removes a record that is restricted to other readers', async () => {
    const { client, recordId } = await setUpSyncedRecord(company);
    await company.updateRecord(recordId, { readerIds: [await company.createUser()] });

    await client.sync();

    expect(await client.getRecord(recordId)).toBeNull();
  });

  test('keeps a record that the server does not have yet', async () => {
    const { client, agendaId, userId, transport } = await setUpSyncedRecord(company);
    await client.createRecord(agendaId, 'Boiler');
    await company.updateUser(userId, { agendaIds: [agendaId, await company.createAgenda()] });
    transport.failNext('POST /sync', 503);

    await client.sync();

    expect(await client.listTitles()).toEqual(['Boiler', 'Pump 7']);
  });

  test('delivers the old records of a granted agenda', async () => {
    const grantedAgendaId = await company.createAgenda();
    await company.createRecord({ agendaId: grantedAgendaId, title: 'Old invoice' });
    const { client, agendaId, userId } = await setUpSyncedRecord(company);
    await company.updateUser(userId, { agendaIds: [agendaId, grantedAgendaId] });

    await client.sync();

    expect(await client.listTitles()).toEqual(['Old invoice', 'Pump 7']);
  });
});

describe('a lookup', () => {
  test.each(['zadost', 'žádost', 'PŘEVOD'])(
    'for "%s" stores an accented title that the cache lacks',
    async q => {
      const { client, agendaId } = await setUpSyncedRecord(company);
      await company.createRecord({ agendaId, title: 'Žádost o převod' });

      await lookUpRecords(client.account, { q, agendaId });

      expect(await client.listTitles({ agendaId, search: q })).toEqual(['Žádost o převod']);
    },
  );

  test('does not lower a version that a pull stored meanwhile', async () => {
    const { client, recordId, transport } = await setUpSyncedRecord(company);
    transport.runBeforeNextResponse('GET /records', async () => {
      await company.updateRecord(recordId, { title: 'Pump 8' });
      await client.sync();
    });

    await lookUpRecords(client.account, { q: 'pump' });

    expect(await client.listTitles()).toEqual(['Pump 8']);
  });

  test('does not bring back a record that a pull removed meanwhile', async () => {
    const { client, recordId, transport } = await setUpSyncedRecord(company);
    transport.runBeforeNextResponse('GET /records', async () => {
      await company.updateRecord(recordId, { deleted: true });
      await client.sync();
    });

    await lookUpRecords(client.account, { q: 'pump' });

    expect(await client.listTitles()).toEqual([]);
  });
});

describe('a rejection by the main system', () => {
  async function setUpRejection() {
    const { client, recordId, userId } = await setUpSyncedRecord(company);
    await client.updateRecord(recordId, { title: 'Pump 8' });
    await client.sync();
    const { data } = await company.server.integration.get('/events');
    await company.server.integration.post('/rejections', {
      eventId: data.events.at(-1).id,
      message: 'The order is closed.',
    });
    await client.sync();
    return { client, userId };
  }

  test('reaches its author', async () => {
    const { client } = await setUpRejection();

    expect(await getRejections(client.account.database)).toMatchObject([
      { message: 'The order is closed.' },
    ]);
  });

  test('stays dismissed after a full resync', async () => {
    const { client, userId } = await setUpRejection();
    const [rejection] = await getRejections(client.account.database);
    await dismissRejection(client.account, rejection.id);
    await company.updateUser(userId, { rights: [] });

    await client.sync();

    expect(await getRejections(client.account.database)).toEqual([]);
  });
});
