import { HttpError } from '../../src/api/errors';
import { fetchAgendas, fetchTasks } from '../../src/api/generated';
import { getAgendas } from '../../src/repositories/agendas';
import { restoreSession } from '../../src/session/restoreSession';
import { collectDiagnostics, formatDiagnostics } from '../../src/usecases/collectDiagnostics';
import { signOut } from '../../src/usecases/signOut';
import { setUpSyncedRecord } from '../support/syncedRecord';
import { TEST_PASSWORD } from '../support/testClient';
import { setUpTestCompany } from '../support/testCompany';
import type { Fault } from '../support/testTransport';

const company = setUpTestCompany();

async function setUpQueuedChanges() {
  const fixture = await setUpSyncedRecord(company);
  for (const title of ['Boiler', 'Heater', 'Valve']) {
    await fixture.client.createRecord(fixture.agendaId, title);
  }
  return fixture;
}

/** A new password ends the user's sessions on the server. */
async function setUpExpiredSession() {
  const fixture = await setUpQueuedChanges();
  await company.updateUser(fixture.userId, { password: 'new-password' });
  await fixture.client.sync();
  return fixture;
}

describe('sign-in', () => {
  test('stores the agendas before the first sync', async () => {
    const client = await company.signInNewUser({ agendaIds: [await company.createAgenda()] });

    expect(await getAgendas(client.account.database)).toMatchObject([{ name: 'Service orders' }]);
  });

  test('ignores letter case and outer spaces in the login', async () => {
    const userId = await company.createUser();

    const client = await company.signIn(` ${userId.toUpperCase()} `);

    expect(client.account.userId).toBe(userId);
  });

  test.each(['wrong', 'ř'.repeat(37), 'x'.repeat(2000)])(
    'refuses wrong password %#',
    async password => {
      const client = company.createClient();

      const attempt = client.signIn(company.server.url, await company.createUser(), password);

      await expect(attempt).rejects.toMatchObject({ reason: 'wrong_credentials' });
      expect(client.session.status).toBe('signedOut');
    },
  );

  test('reports throttling after repeated failures', async () => {
    const [client, userId] = [company.createClient(), await company.createUser()];
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await client.signIn(company.server.url, userId, 'wrong').catch(() => undefined);
    }

    await expect(client.signIn(company.server.url, userId)).rejects.toMatchObject({
      reason: 'too_many_attempts',
    });
  });

  test('reports an unreachable server', async () => {
    const client = company.createClient();
    client.device.setConnection('offline');

    await expect(client.signIn(company.server.url, 'jana')).rejects.toMatchObject({
      reason: 'unreachable',
    });
  });

  test('fails when the keychain does not store the tokens', async () => {
    const client = company.createClient();
    client.device.keychain.isLocked = true;

    await expect(
      client.signIn(company.server.url, await company.createUser()),
    ).rejects.toMatchObject({ reason: 'storage_failed' });
  });
});

describe('an expired access token', () => {
  test('is refreshed once for concurrent requests and a file transfer', async () => {
    const { client, transport } = await setUpQueuedChanges();
    await client.expireAccessToken();
    const { api } = client.account;

    await Promise.all([
      fetchAgendas({ client: api.client }),
      fetchTasks({ client: api.client }),
      client.sync(),
      api.sendAuthorized(async headers => {
        const response = await fetch(`${company.server.url}/me`, { headers });
        if (!response.ok) {
          throw new HttpError(response.status, await response.text());
        }
      }),
    ]);

    expect(transport.countRequests('POST /auth/refresh')).toBe(1);
    expect(await client.getChanges()).toEqual([]);
  });

  test.each<Fault>(['dropResponse', 'timeout', 429, 503])(
    'survives a refresh that fails with %s',
    async fault => {
      const { client, transport } = await setUpQueuedChanges();
      await client.expireAccessToken();
      transport.failNext('POST /auth/refresh', fault);

      await client.sync();
      expect((await client.getChanges()).map(change => change.attempts)).toEqual([0, 0, 0]);

      await client.sync();
      expect(await client.getChanges()).toEqual([]);
    },
  );

  test('does not sign the user out on a cold start offline', async () => {
    const { client } = await setUpQueuedChanges();
    client.device.setConnection('offline');

    await client.expireAccessToken();
    await client.sync();

    expect(await getAgendas(client.account.database)).toHaveLength(1);
    expect(await client.getChanges()).toHaveLength(3);
  });
});

describe('a refused refresh', () => {
  test('returns to sign-in with the login filled in, also after a restart', async () => {
    const { client, userId } = await setUpExpiredSession();

    await client.restart();

    expect(client.session).toEqual({
      status: 'signedOut',
      isExpired: true,
      serverUrl: company.server.url,
      systemLogin: userId,
    });
  });

  test('follows a deactivation at once', async () => {
    const { client, userId } = await setUpSyncedRecord(company);
    await company.updateUser(userId, { active: false });

    await client.sync();

    expect(client.session.status).toBe('signedOut');
  });

  test('returns to sign-in even when the keychain cannot delete the tokens', async () => {
    const { client, userId } = await setUpSyncedRecord(company);
    await company.updateUser(userId, { active: false });
    client.device.keychain.isLocked = true;

    await client.sync();

    expect(client.session.status).toBe('signedOut');
  });

  test('keeps the queue for the same user', async () => {
    const { client, userId } = await setUpExpiredSession();

    await client.signIn(company.server.url, userId, 'new-password');

    expect(await client.getChanges()).toHaveLength(3);
  });

  test('shows another user nothing of the first', async () => {
    const { client } = await setUpExpiredSession();

    await client.signIn(company.server.url, await company.createUser());

    expect(await client.getChanges()).toEqual([]);
    expect(await client.listTitles()).toEqual([]);
  });

  test('leaves no log line for another user', async () => {
    const { client } = await setUpExpiredSession();

    await client.signIn(company.server.url, await company.createUser());

    expect(client.runtime.logger.getLines()).toEqual([expect.stringContaining('Signed in')]);
  });

  test('leaves no cache without unsent work once another user signs in', async () => {
    const { client, userId } = await setUpSyncedRecord(company);
    await company.updateUser(userId, { active: false });
    await client.sync();

    await client.signIn(company.server.url, await company.createUser());

    expect([...client.device.sqlite.databases.keys()]).toEqual([client.account.storageName]);
  });

  test('keeps the queue while another user signs in and out', async () => {
    const { client, userId } = await setUpExpiredSession();
    await client.signIn(company.server.url, await company.createUser());
    await signOut(client.runtime);

    await client.signIn(company.server.url, userId, 'new-password');

    expect(await client.getChanges()).toHaveLength(3);
  });
});

describe('sign-out', () => {
  test.each(['wifi', 'offline'] as const)(
    'leaves no row, file, token or log line (%s)',
    async connection => {
      const { client, userId } = await setUpQueuedChanges();
      const { device, account } = client;
      device.setConnection(connection);

      await signOut(client.runtime);

      expect(device.sqlite.databases.size).toBe(0);
      expect(device.deletedFileDirectories).toEqual([account.storageName]);
      expect(device.keychain.secret).toBeNull();
      expect([...device.storage.values()].join()).not.toContain(userId);
      expect(client.runtime.logger.getLines()).toEqual([]);
    },
  );

  test('ends the session on the server', async () => {
    const { client } = await setUpSyncedRecord(company);
    const accessToken = await client.account.api.getAccessToken();

    await signOut(client.runtime);

    const response = await fetch(`${company.server.url}/me`, {
      headers: { Authorization: `Bearer ${accessToken}` },
    });
    expect(response.status).toBe(401);
  });

  test('is not mistaken for an expiry by a request that it overtakes', async () => {
    const { client, transport } = await setUpSyncedRecord(company);
    const { api } = client.account;
    transport.runBeforeNextResponse('POST /auth/logout', () =>
      fetchAgendas({ client: api.client }).catch(() => undefined),
    );

    await signOut(client.runtime);

    expect(client.device.sqlite.databases.size).toBe(0);
  });

  test('is completed by the next launch when it fails halfway', async () => {
    const { client } = await setUpSyncedRecord(company);
    client.device.keychain.isLocked = true;
    await signOut(client.runtime);
    client.device.keychain.isLocked = false;

    await client.restart();

    expect(client.session.status).toBe('signedOut');
    expect(client.device.sqlite.databases.size).toBe(0);
  });
});

test('a database that fails to open is kept, and opens on retry', async () => {
  const { client } = await setUpQueuedChanges();
  jest
    .spyOn(client.device.sqlite, 'openDatabase')
    .mockRejectedValueOnce(new Error('disk I/O error'));

  await client.restart();
  expect(client.session.status).toBe('failed');

  await restoreSession(client.runtime);
  expect(await client.getChanges()).toHaveLength(3);
});

test('diagnostics describe a failure without secrets or record content', async () => {
  const { client, transport } = await setUpQueuedChanges();
  transport.failNext('POST /sync', 'dropRequest');
  await client.sync();

  const text = formatDiagnostics(await collectDiagnostics(client.account));

  expect(text).toMatch(/"waiting": 3[^]*Cycle failed.*unreachable/);
  expect(text).not.toMatch(
    new RegExp(`Boiler|${TEST_PASSWORD}|${await client.account.api.getAccessToken()}`),
  );
});
