import { saveSettings } from '../../src/session/storedSettings';
import { createRecord } from '../../src/usecases/createRecord';
import { discardChange } from '../../src/usecases/discardChange';
import { RecordValidationError } from '../../src/usecases/recordWrites';
import { sendRecordChanges } from '../../src/usecases/sendRecordChanges';
import { updateRecord } from '../../src/usecases/updateRecord';
import { offsetClock } from '../support/clock';
import { setUpSyncedRecord } from '../support/syncedRecord';
import { setUpTestCompany } from '../support/testCompany';

const company = setUpTestCompany();

afterEach(() => jest.restoreAllMocks());

describe('a local write', () => {
  test('is displayed at once as pending', async () => {
    const { client, recordId } = await setUpSyncedRecord(company);

    await client.updateRecord(recordId, { title: 'Pump 8' });

    expect(await client.getRecord(recordId)).toMatchObject({
      title: 'Pump 8',
      syncState: 'pending',
    });
  });

  test('survives a restart and then syncs', async () => {
    const { client, agendaId } = await setUpSyncedRecord(company);
    const recordId = await client.createRecord(agendaId, 'Boiler', { hours: 1.5 });

    await client.restart();
    await client.sync();

    const serverRecord = await client.fetchRecord(recordId);
    expect(serverRecord).toMatchObject({ title: 'Boiler', values: { hours: 1.5 } });
    expect(await client.getRecord(recordId)).toEqual({ ...serverRecord, syncState: 'synced' });
    expect(await client.getChanges()).toEqual([]);
  });

  test('queues nothing when the input is invalid', async () => {
    const { client, agendaId } = await setUpSyncedRecord(company);

    await expect(client.createRecord(agendaId, ' ')).rejects.toThrow(RecordValidationError);

    expect(await client.getChanges()).toEqual([]);
  });

  test('leaves neither a row nor a change when it fails halfway', async () => {
    const { client, recordId } = await setUpSyncedRecord(company);
    client.device.sqlite.failNextStatement(/INTO record_search/);

    await expect(client.updateRecord(recordId, { title: 'Pump 8' })).rejects.toThrow(
      'disk is full',
    );

    expect(await client.listTitles()).toEqual(['Pump 7']);
    expect(await client.getChanges()).toEqual([]);
  });

  test('creates its record once under a double tap', async () => {
    const { client, agendaId } = await setUpSyncedRecord(company);
    const input = { id: `${agendaId}-new`, agendaId, title: 'Boiler', values: {} };

    await Promise.all([1, 2].map(() => createRecord(client.account, input)));

    expect(await client.getChanges()).toHaveLength(1);
  });

  test('clears a value with null', async () => {
    const { client, recordId } = await setUpSyncedRecord(company, {
      values: { note: 'Leaks', hours: 2 },
    });

    await client.updateRecord(recordId, { values: { note: null } });
    await client.sync();

    expect((await client.fetchRecord(recordId)).values).toEqual({ hours: 2 });
  });

  test.each([
    ['an hour behind', -3_600_000],
    ['a year ahead', 365 * 86_400_000],
  ])('is accepted, and later changes arrive, with the clock %s', async (_name, offsetMs) => {
    const { client, recordId } = await setUpSyncedRecord(company);
    offsetClock(offsetMs);

    await client.updateRecord(recordId, { title: 'Pump 8' });
    await client.sync();
    await company.updateRecord(recordId, { values: { note: 'Later' } });
    await client.sync();

    expect(await client.getRecord(recordId)).toMatchObject({
      title: 'Pump 8',
      values: { note: 'Later' },
      syncState: 'synced',
    });
  });
});

describe("the user's own changes", () => {
  test('create one record when the reply is lost', async () => {
    const { client, agendaId, transport } = await setUpSyncedRecord(company);
    const recordId = await client.createRecord(agendaId, 'Boiler');
    transport.failNext('POST /sync', 'dropResponse');

    await client.sync();
    await client.sync();

    expect(await client.listTitles()).toEqual(['Boiler', 'Pump 7']);
    expect(await client.getRecord(recordId)).toMatchObject({ version: 1, syncState: 'synced' });
  });

  test('do not conflict after a lost reply', async () => {
    const { client, agendaId, transport } = await setUpSyncedRecord(company);
    const recordId = await client.createRecord(agendaId, 'A');
    transport.failNext('POST /sync', 'dropResponse');
    await client.sync();

    await client.updateRecord(recordId, { title: 'B' });
    await client.sync();

    expect(await client.getRecord(recordId)).toMatchObject({
      title: 'B',
      version: 2,
      syncState: 'synced',
    });
  });

  test('do not conflict when an edit is made during the request', async () => {
    const { client, agendaId, transport } = await setUpSyncedRecord(company);
    const recordId = await client.createRecord(agendaId, 'A');
    transport.runBeforeNextResponse('POST /sync', () =>
      client.updateRecord(recordId, { title: 'B' }),
    );

    await client.sync();

    expect(await client.getRecord(recordId)).toMatchObject({
      title: 'B',
      version: 2,
      syncState: 'synced',
    });
  });

  test('do not conflict with a form that was open while they synced', async () => {
    const { client, recordId } = await setUpSyncedRecord(company);
    await client.updateRecord(recordId, { title: 'Pump 8' });
    await client.updateRecord(recordId, { title: 'Pump 9' });
    const baseRecord = await client.requireRecord(recordId);
    await client.sync();
    await client.restart();

    await updateRecord(client.account, { baseRecord, changes: { title: 'Pump 10' } });
    await client.sync();

    expect(await client.getRecord(recordId)).toMatchObject({
      title: 'Pump 10',
      syncState: 'synced',
    });
  });
});

describe('the order of changes', () => {
  test('changes of different records share one request', async () => {
    const { client, agendaId, recordId, transport } = await setUpSyncedRecord(company);
    await client.createRecord(agendaId, 'Boiler');
    await client.updateRecord(recordId, { title: 'Pump 8' });

    await client.sync();

    expect(transport.countRequests('POST /sync')).toBe(1);
  });

  test('a request holds at most 500 changes', async () => {
    const { client, agendaId, transport } = await setUpSyncedRecord(company);
    for (let index = 0; index < 501; index += 1) {
      await client.createRecord(agendaId, `Order ${index}`);
    }

    await client.sync();

    expect(transport.countRequests('POST /sync')).toBe(2);
    expect(await client.getChanges()).toEqual([]);
  });

  test('a reference waits for the create of its target', async () => {
    const { client, agendaId, recordId, transport } = await setUpSyncedRecord(company);
    const parent = await client.createRecord(agendaId, 'Boiler room');
    await client.updateRecord(recordId, { values: { parent } });
    transport.failNext('POST /sync', 500);

    await client.sync();
    expect(transport.countRequests('POST /sync')).toBe(1);

    await client.sync();
    expect((await client.fetchRecord(recordId)).values).toEqual({ parent });
  });

  test('the dependents of a discarded create are stopped and listed', async () => {
    const { client, agendaId, recordId } = await setUpSyncedRecord(company);
    const parent = await client.createRecord(agendaId, 'Boiler room');
    await client.updateRecord(parent, { title: 'Basement' });
    await client.updateRecord(recordId, { values: { parent } });

    await discardChange(client.account, (await client.getChanges())[0].id);

    expect(await client.getRecord(parent)).toBeNull();
    expect(await client.getChanges()).toMatchObject([
      { entityId: parent, state: 'undone', error: { code: 'dependency_removed' } },
      { entityId: recordId, state: 'invalid', error: { code: 'dependency_removed' } },
    ]);
  });
});

describe('sendRecordChanges', () => {
  test('sends on mobile data despite "Wi-Fi only"', async () => {
    const { client, recordId } = await setUpSyncedRecord(company);
    await saveSettings(client.runtime, { isWifiOnly: true });
    client.device.setConnection('cellular');
    await client.updateRecord(recordId, { title: 'Pump 8' });

    expect(await sendRecordChanges(client.account, recordId)).toBe(true);

    expect(await client.fetchRecord(recordId)).toMatchObject({ title: 'Pump 8' });
  });

  test('starts no sync on mobile data when the record has no change', async () => {
    const { client, agendaId, recordId, transport } = await setUpSyncedRecord(company);
    await saveSettings(client.runtime, { isWifiOnly: true });
    client.device.setConnection('cellular');
    await client.createRecord(agendaId, 'Boiler');

    await sendRecordChanges(client.account, recordId);
    await client.account.sync.requestCycle();

    expect(transport.countRequests('POST /sync')).toBe(0);
  });

  test('does not wait for the pull', async () => {
    const { client, recordId, transport } = await setUpSyncedRecord(company);
    await client.updateRecord(recordId, { title: 'Pump 8' });
    transport.interceptNext('GET /changes', () => new Promise(() => undefined));

    expect(await sendRecordChanges(client.account, recordId)).toBe(true);
  });

  test('resolves to false when a change remains', async () => {
    const { client, recordId, transport } = await setUpSyncedRecord(company);
    await client.updateRecord(recordId, { title: 'Pump 8' });
    transport.failNext('POST /sync', 503);

    expect(await sendRecordChanges(client.account, recordId)).toBe(false);
  });
});
