import { runBackgroundSync } from '../../src/session/runBackgroundSync';
import { saveSettings } from '../../src/session/storedSettings';
import { startScheduler } from '../../src/sync/scheduler';
import { offsetClock } from '../support/clock';
import { setUpSyncedRecord } from '../support/syncedRecord';
import type { TestClient } from '../support/testClient';
import { setUpTestCompany } from '../support/testCompany';
import { waitUntil } from '../support/waitUntil';

const company = setUpTestCompany();
let stopScheduler = () => {};

afterEach(() => {
  stopScheduler();
  jest.restoreAllMocks();
});

/** Without live updates, so that only the trigger under test can start a later cycle. */
async function startSchedulerWithoutSocket({ account, device }: TestClient) {
  jest.spyOn(device.transport, 'openWebSocket').mockReturnValue({ send() {}, close() {} });
  stopScheduler = startScheduler(account);
  await waitUntil(() => !account.sync.activity.getState().isSyncing);
}

function waitForEmptyQueue(client: TestClient) {
  return waitUntil(async () => (await client.getChanges()).length === 0);
}

/** Resolves when the next pull has started. That request never settles. */
function suspendNextPull({ device }: TestClient) {
  return new Promise<void>(onRequest =>
    device.transport.interceptNext('GET /changes', () => new Promise(() => onRequest())),
  );
}

describe('the scheduler', () => {
  test('syncs after a local write', async () => {
    const { client, recordId } = await setUpSyncedRecord(company);
    await startSchedulerWithoutSocket(client);

    await client.updateRecord(recordId, { title: 'Pump 8' });
    await waitForEmptyQueue(client);

    expect(await client.fetchRecord(recordId)).toMatchObject({ title: 'Pump 8' });
  });

  test('resends after a 503 when the backoff ends', async () => {
    const { client, recordId, transport } = await setUpSyncedRecord(company);
    await client.updateRecord(recordId, { title: 'Pump 8' });
    transport.failNext('POST /sync', 503);
    await client.sync();
    const [{ nextAttemptAt }] = await client.getChanges();
    offsetClock(nextAttemptAt! - Date.now() - 500);

    await startSchedulerWithoutSocket(client);
    await waitForEmptyQueue(client);

    expect(await client.fetchRecord(recordId)).toMatchObject({ title: 'Pump 8' });
  });

  test('tries again after the server was unreachable', async () => {
    const { client, recordId, transport } = await setUpSyncedRecord(company);
    await client.updateRecord(recordId, { title: 'Pump 8' });
    transport.failNext('POST /sync', 'dropRequest');

    await startSchedulerWithoutSocket(client);
    await waitForEmptyQueue(client);

    expect(transport.countRequests('POST /sync')).toBe(2);
  });

  test("delivers a colleague's edit live, also with an expired token", async () => {
    const { client, recordId, transport } = await setUpSyncedRecord(company);
    await client.expireAccessToken();
    stopScheduler = startScheduler(client.account);
    await waitUntil(() => !client.account.sync.activity.getState().isSyncing);

    await company.updateRecord(recordId, { title: 'Pump 8' });
    await waitUntil(async () => (await client.listTitles()).includes('Pump 8'));

    expect(transport.countRequests('POST /auth/refresh')).toBe(1);
  });
});

describe('cycles', () => {
  test('requested together share one follow-up cycle', async () => {
    const { client, transport } = await setUpSyncedRecord(company);
    transport.requests.length = 0;

    await Promise.all([1, 2, 3, 4].map(() => client.account.sync.requestCycle()));

    expect(transport.countRequests('GET /changes')).toBe(2);
  });

  test('release the lock at the deadline when a call never settles', async () => {
    const { client, recordId } = await setUpSyncedRecord(company);
    await Promise.race([suspendNextPull(client), client.sync()]);
    await client.updateRecord(recordId, { title: 'Pump 8' });
    offsetClock(3_600_000);

    await client.sync();

    expect(await client.getChanges()).toEqual([]);
  });

  test('do not start by themselves on mobile data with "Wi-Fi only"', async () => {
    const { client, recordId } = await setUpSyncedRecord(company);
    await saveSettings(client.runtime, { isWifiOnly: true });
    await client.updateRecord(recordId, { title: 'Pump 8' });
    await client.restart();
    client.device.setConnection('cellular');

    await client.account.sync.requestCycle();

    expect(await client.getChanges()).toHaveLength(1);
  });
});

describe('the background task', () => {
  test('syncs from a cold start', async () => {
    const { client, recordId } = await setUpSyncedRecord(company);
    await client.updateRecord(recordId, { title: 'Pump 8' });

    await runBackgroundSync(client.device.startProcess(), new AbortController().signal);

    expect(await company.fetchRecord(recordId)).toMatchObject({ title: 'Pump 8' });
  });

  test('shares the database that the screens have open', async () => {
    const { client, recordId } = await setUpSyncedRecord(company);
    await company.updateRecord(recordId, { title: 'Pump 8' });

    await runBackgroundSync(client.runtime.services, new AbortController().signal);

    expect(await client.listTitles()).toEqual(['Pump 8']);
  });

  test('ends when the operating system ends its time', async () => {
    const { client } = await setUpSyncedRecord(company);
    const controller = new AbortController();
    void suspendNextPull(client).then(() => controller.abort());

    await runBackgroundSync(client.runtime.services, controller.signal);

    expect(client.account.sync.activity.getState()).toMatchObject({
      isSyncing: false,
      lastResult: 'interrupted',
    });
  });

  test('changes nothing while the keychain is locked', async () => {
    const { client, recordId } = await setUpSyncedRecord(company);
    await client.updateRecord(recordId, { title: 'Pump 8' });
    client.device.keychain.isLocked = true;
    await client.restart();

    await runBackgroundSync(client.runtime.services, new AbortController().signal);

    expect(client.session.status).toBe('signedIn');
    expect(await client.getChanges()).toMatchObject([{ state: 'waiting', attempts: 0 }]);
  });
});
