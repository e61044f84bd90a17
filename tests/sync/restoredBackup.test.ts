import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { runServerCommand } from '../../dev/stack/serverProcess';
import { getConflict } from '../../src/sync/conflicts';
import { resolveConflict, resolveDeletionConflict } from '../../src/usecases/resolveConflict';
import type { TestClient } from '../support/testClient';
import { setUpTestCompany } from '../support/testCompany';
import { setUpApprover, submitDecision } from '../workflow/approver';

const company = setUpTestCompany();
const runProgram = promisify(execFile);

/** Returns the function that restores the backup as the deployment guide describes. */
async function backUpServer() {
  const { databaseUrl, environment } = company.server;
  const backupPath = path.join(environment.TERENO_STORAGE_DIRECTORY!, '..', 'backup.dump');
  await runProgram('pg_dump', ['--format=custom', `--file=${backupPath}`, databaseUrl]);
  return async () => {
    await runProgram('pg_restore', [
      '--clean',
      '--single-transaction',
      `--dbname=${databaseUrl}`,
      backupPath,
    ]);
    await runServerCommand(['python', '-m', 'tereno', 'renew-epoch'], environment);
  };
}

async function keepMine({ account }: TestClient, recordId: string) {
  const conflict = (await getConflict(account.database, recordId))!;
  await (conflict.type === 'fields'
    ? resolveConflict(account, conflict, { title: 'mine' })
    : resolveDeletionConflict(account, conflict, 'mine'));
}

test('a running client converges on a restored backup and keeps its queued changes', async () => {
  const agendaId = await company.createAgenda();
  const [pumpId, boilerId, valveId, fanId] = await Promise.all(
    ['Pump', 'Boiler', 'Valve', 'Fan'].map(title => company.createRecord({ agendaId, title })),
  );
  const client = await company.signInNewUser({ agendaIds: [agendaId] });
  const { userId } = client.account;
  await client.sync();
  const restoreBackup = await backUpServer();

  await client.updateRecord(boilerId, { title: 'Boiler, after the backup' });
  await client.updateRecord(valveId, { title: 'Valve, after the backup' });
  await client.deleteRecord(fanId);
  await client.createRecord(agendaId, 'Filter, after the backup');
  const heaterId = await client.createRecord(agendaId, 'Heater, after the backup');
  await client.sync();

  await client.updateRecord(pumpId, { title: 'Pump, queued' });
  await client.updateRecord(boilerId, { title: 'Boiler, queued' });
  await client.updateRecord(heaterId, { title: 'Heater, queued' });
  await client.createRecord(agendaId, 'Meter, queued');
  await restoreBackup();

  await client.sync();
  expect(client.session).toMatchObject({ status: 'signedOut', isExpired: true });

  await client.signIn(company.server.url, userId);
  await client.sync();
  await keepMine(client, boilerId);
  await keepMine(client, heaterId);
  await client.sync();

  const newDevice = await company.signIn(userId);
  await newDevice.sync();
  const expectedTitles = [
    'Boiler, queued',
    'Fan',
    'Heater, queued',
    'Meter, queued',
    'Pump, queued',
    'Valve',
  ];
  expect(await client.listTitles()).toEqual(expectedTitles);
  expect(await newDevice.listTitles()).toEqual(expectedTitles);
});

test('a queued approval of a lost version does not approve the edit that follows the restore', async () => {
  const { client, recordId, taskId, userId } = await setUpApprover(company);
  const restoreBackup = await backUpServer();
  await company.updateRecord(recordId, { values: { supplier: 'Seen' } });
  await client.sync();
  await submitDecision(client, taskId);
  await restoreBackup();
  await company.updateRecord(recordId, { values: { supplier: 'Unseen' } });
  await client.sync();

  await client.signIn(company.server.url, userId);
  await client.sync();

  expect((await company.fetchRecord(recordId)).tasks).toMatchObject([{ state: 'open' }]);
  expect(await client.getChanges()).toMatchObject([{ state: 'undone' }]);
});
