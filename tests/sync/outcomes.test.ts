import { getAgenda } from '../../src/repositories/agendas';
import { saveDraft } from '../../src/repositories/drafts';
import { discardChange } from '../../src/usecases/discardChange';
import { retryChanges } from '../../src/usecases/retryChanges';
import { updateRecord } from '../../src/usecases/updateRecord';
import { offsetClock } from '../support/clock';
import { setUpSyncedRecord } from '../support/syncedRecord';
import type { TestClient } from '../support/testClient';
import { setUpTestCompany } from '../support/testCompany';
import { createFaultInterceptor, type Fault } from '../support/testTransport';
import { waitUntil } from '../support/waitUntil';

const company = setUpTestCompany();

afterEach(() => jest.restoreAllMocks());

async function setUpQueuedEdit() {
  const fixture = await setUpSyncedRecord(company);
  await fixture.client.updateRecord(fixture.recordId, {
    title: 'Pump 8',
    values: { note: 'Leaks badly' },
  });
  return fixture;
}

async function syncRepeatedly(client: TestClient, count: number) {
  for (let index = 0; index < count; index += 1) {
    await client.sync();
  }
}

function limitNoteLength(agendaId: string) {
  return company.upsert('agendas', [
    { id: agendaId, fieldDefs: [{ key: 'note', label: 'Note', type: 'text', maxLength: 5 }] },
  ]);
}

describe('a 403', () => {
  test('undoes the change and keeps what the user typed', async () => {
    const { client, recordId, userId } = await setUpQueuedEdit();
    await company.updateUser(userId, { rights: [] });

    await client.sync();

    expect(await client.getRecord(recordId)).toMatchObject({
      title: 'Pump 7',
      syncState: 'synced',
    });
    expect(await client.getChanges()).toMatchObject([
      { state: 'undone', payload: { title: 'Pump 8' } },
    ]);
  });

  test('is announced to the screens', async () => {
    const { client, userId } = await setUpQueuedEdit();
    await company.updateUser(userId, { rights: [] });

    await client.sync();

    expect(client.account.sync.activity.getState().lastStoppedChange?.error?.status).toBe(403);
  });

  test('for a revoked agenda removes the record but keeps the field labels', async () => {
    const { client, agendaId, userId } = await setUpQueuedEdit();
    await company.updateUser(userId, { agendaIds: [] });

    await client.sync();

    expect(await client.account.database.query('SELECT id FROM records')).toHaveLength(0);
    expect(await getAgenda(client.account.database, agendaId)).toMatchObject({
      name: 'Service orders',
      canUpdate: false,
    });
  });

  test('keeps the input of a form that was open when its agenda was revoked', async () => {
    const { client, recordId, userId } = await setUpSyncedRecord(company);
    const baseRecord = await client.requireRecord(recordId);
    await client.account.database.transaction(transaction =>
      saveDraft(transaction, 'form', { baseRecord }),
    );
    await company.updateUser(userId, { agendaIds: [] });
    await client.sync();

    await updateRecord(client.account, {
      baseRecord,
      changes: { title: 'Pump 8' },
      draftId: 'form',
    });
    await client.sync();

    expect(await client.getChanges()).toMatchObject([
      { state: 'undone', payload: { title: 'Pump 8' } },
    ]);
  });

  test('from a proxy undoes nothing', async () => {
    const { client, transport } = await setUpQueuedEdit();
    transport.interceptNext('POST /sync', (send, request) =>
      createFaultInterceptor(403)(send, request).catch(error => {
        error.response.data = '<h1>Blocked</h1>';
        throw error;
      }),
    );

    await client.sync();

    expect(await client.getChanges()).toMatchObject([{ state: 'waiting' }]);
  });
});

describe('another 4xx', () => {
  test('stops the change at once with its reason', async () => {
    const { client, agendaId, transport } = await setUpQueuedEdit();
    await limitNoteLength(agendaId);

    await syncRepeatedly(client, 2);

    expect(transport.countRequests('POST /sync')).toBe(1);
    expect(await client.getChanges()).toMatchObject([
      { state: 'invalid', error: { fieldErrors: { note: 'too_long' } } },
    ]);
  });

  test('is replaced by a corrected edit that keeps its other values', async () => {
    const { client, agendaId, recordId } = await setUpQueuedEdit();
    await limitNoteLength(agendaId);
    await client.sync();

    await client.updateRecord(recordId, { values: { note: 'Leaks' } });
    await client.sync();

    expect(await client.getRecord(recordId)).toMatchObject({
      title: 'Pump 8',
      values: { note: 'Leaks' },
      syncState: 'synced',
    });
  });

  test('on a create is fixed without losing the changes that refer to it', async () => {
    const { client, agendaId } = await setUpSyncedRecord(company);
    const parent = await client.createRecord(agendaId, 'Boiler room', { parent: 'unknown' });
    const child = await client.createRecord(agendaId, 'Boiler', { parent });
    await client.sync();

    await client.updateRecord(parent, { values: { parent: null } });
    await client.sync();

    expect((await client.fetchRecord(child)).values).toEqual({ parent });
  });

  test('is fixed with a reference to a record that was created after it', async () => {
    const { client, agendaId } = await setUpSyncedRecord(company);
    const child = await client.createRecord(agendaId, 'Boiler', { parent: 'unknown' });
    await client.sync();
    const parent = await client.createRecord(agendaId, 'Boiler room');

    await client.updateRecord(child, { values: { parent } });
    await client.sync();

    expect(await client.getChanges()).toEqual([]);
  });

  test('for a whole request stops only the change that caused it', async () => {
    const { client, agendaId, recordId, transport } = await setUpQueuedEdit();
    await client.createRecord(agendaId, 'Boiler');
    transport.interceptRequests('POST /sync', (send, request) =>
      request.data.includes(recordId) ? createFaultInterceptor(413)(send, request) : send(),
    );

    await syncRepeatedly(client, 2);

    expect(await client.getChanges()).toMatchObject([{ entityId: recordId, state: 'invalid' }]);
  });

  test.each(['Cut emoji \ud83d', 'NUL \u0000'])(
    'for the title %j stops no other change',
    async title => {
      const { client, agendaId, recordId } = await setUpQueuedEdit();
      await client.createRecord(agendaId, title);

      await client.sync();

      expect(await client.getRecord(recordId)).toMatchObject({ syncState: 'synced' });
    },
  );

  test('does not block deleting the record', async () => {
    const { client, agendaId, recordId } = await setUpQueuedEdit();
    await limitNoteLength(agendaId);
    await client.sync();

    await client.deleteRecord(recordId);
    await client.sync();

    expect(await company.fetchRecord(recordId)).toMatchObject({ deleted: true });
  });
});

describe('a timeout or a 5xx', () => {
  test.each<Fault>(['timeout', 500, 503])(
    '%s costs an attempt and delays the next',
    async fault => {
      const { client, transport } = await setUpQueuedEdit();
      transport.failNext('POST /sync', fault);

      await client.sync();
      await client.account.sync.requestCycle();

      expect(await client.getChanges()).toMatchObject([{ state: 'waiting', attempts: 1 }]);
    },
  );

  test('stops only the failing change, after five attempts', async () => {
    const { client, agendaId, recordId, transport } = await setUpQueuedEdit();
    const otherRecordId = await client.createRecord(agendaId, 'Boiler');
    transport.interceptRequests('POST /sync', (send, request) =>
      request.data.includes(recordId) ? createFaultInterceptor(500)(send, request) : send(),
    );

    await syncRepeatedly(client, 6);

    expect(await client.getRecord(otherRecordId)).toMatchObject({ syncState: 'synced' });
    expect(await client.getChanges()).toMatchObject([
      { entityId: recordId, state: 'failed', attempts: 5 },
    ]);
  });

  test('Retry sends a stopped change again', async () => {
    const { client, recordId, transport } = await setUpQueuedEdit();
    const removeFault = transport.interceptRequests('POST /sync', createFaultInterceptor(500));
    await syncRepeatedly(client, 5);
    removeFault();

    await retryChanges(client.account, [(await client.getChanges())[0].id]);
    await waitUntil(() => !client.account.sync.activity.getState().isSyncing);

    expect(await client.fetchRecord(recordId)).toMatchObject({ title: 'Pump 8' });
  });

  test("Discard restores the server's values", async () => {
    const { client, recordId, transport } = await setUpQueuedEdit();
    transport.interceptRequests('POST /sync', createFaultInterceptor(500));
    await syncRepeatedly(client, 5);

    await discardChange(client.account, (await client.getChanges())[0].id);

    expect(await client.getRecord(recordId)).toMatchObject({
      title: 'Pump 7',
      syncState: 'synced',
    });
  });

  test('a backoff set under a wrong clock ends when the clock is corrected', async () => {
    const { client, transport } = await setUpQueuedEdit();
    transport.failNext('POST /sync', 500);
    offsetClock(365 * 86_400_000);
    await client.sync();

    offsetClock(0);
    await client.account.sync.requestCycle();

    expect(await client.getChanges()).toEqual([]);
  });
});

describe('no attempt is spent', () => {
  test.each<Fault>(['dropRequest', 'dropResponse', 401, 429])('on %s', async fault => {
    const { client, transport } = await setUpQueuedEdit();
    transport.interceptRequests('POST /sync', createFaultInterceptor(fault));

    await syncRepeatedly(client, 6);

    expect(await client.getChanges()).toMatchObject([{ state: 'waiting', attempts: 0 }]);
  });

  test('when the app is killed during the request', async () => {
    const { client, transport } = await setUpQueuedEdit();
    transport.runBeforeNextResponse('POST /sync', () => client.restart());

    await client.sync();

    expect(await client.getChanges()).toMatchObject([{ state: 'waiting', attempts: 0 }]);
  });
});
