import { getStoppedTransfer } from '../../src/repositories/assets';
import { discardChange } from '../../src/usecases/discardChange';
import { confirmTransfer, transferAssets } from '../../src/usecases/transferAssets';
import type { TransferTarget } from '../../src/utils/transferRules';
import type { TestClient } from '../support/testClient';
import { setUpTestCompany } from '../support/testCompany';
import { createAssetAgenda } from './assetAgenda';

const DETAILS = { target: { location: 'Warehouse B' }, date: '2027-03-01', note: '' };

const company = setUpTestCompany();
let agendaId: string;
let assetId: string;
let client: TestClient;

beforeEach(async () => {
  const agenda = await createAssetAgenda(company);
  agendaId = agenda.agendaId;
  client = await company.signInNewUser(agenda.keeperOptions);
  assetId = await createSyncedAsset('Warehouse A');
});

async function createSyncedAsset(location: string) {
  const id = await company.createRecord({ agendaId, values: { location } });
  await client.sync();
  return id;
}

function transferTo(target: TransferTarget, recordIds = [assetId]) {
  return transferAssets(client.account, { ...DETAILS, target, recordIds });
}

test('an offline transfer updates the asset and its history at once', async () => {
  client.device.setConnection('offline');

  await transferTo({ location: 'Warehouse B' });

  expect(await client.getRecord(assetId)).toMatchObject({
    syncState: 'pending',
    values: { location: 'Warehouse B' },
    transfers: [{ fromLocation: 'Warehouse A', toLocation: 'Warehouse B', date: '2027-03-01' }],
  });
});

test('the server stores the transfer as the app displayed it', async () => {
  await transferTo({ location: 'Warehouse B', holderId: client.account.userId });
  const { transfers } = await client.requireRecord(assetId);

  await client.sync();

  expect((await company.fetchRecord(assetId)).transfers).toEqual(transfers);
});

test('a retry after a lost reply stores one transfer', async () => {
  await transferTo({ location: 'Warehouse B' });
  client.device.transport.failNext('POST /asset-transfers', 'dropResponse');

  await client.sync();
  await client.sync();

  expect((await company.fetchRecord(assetId)).transfers).toHaveLength(1);
  expect((await client.requireRecord(assetId)).transfers).toHaveLength(1);
  expect(await client.getChanges()).toEqual([]);
});

test("a user's own queued transfers and edits never conflict", async () => {
  await transferTo({ location: 'Warehouse B' });
  await client.updateRecord(assetId, { title: 'Pump 8' });
  await transferTo({ location: 'Van 3' });

  await client.sync();

  expect(await company.fetchRecord(assetId)).toMatchObject({
    title: 'Pump 8',
    values: { location: 'Van 3' },
  });
});

test('an asset created offline can be transferred before its first sync', async () => {
  const newId = await client.createRecord(agendaId, 'Ladder', { location: 'Van 3' });
  await transferTo({ location: 'Warehouse B' }, [newId]);

  await client.sync();

  expect((await company.fetchRecord(newId)).values.location).toBe('Warehouse B');
});

test('a batch skips an asset that is already at the target', async () => {
  const presentId = await createSyncedAsset('Warehouse B');

  expect(await transferTo({ location: 'Warehouse B' }, [presentId, assetId])).toBe(1);
  expect(await client.getChanges()).toMatchObject([{ entityId: assetId }]);
});

test('a transfer that the server refuses does not block the rest of its batch', async () => {
  const otherId = await createSyncedAsset('Warehouse A');
  await transferTo({ location: 'Warehouse B' }, [assetId, otherId]);
  await company.updateRecord(assetId, { values: { location: 'Van 3' } });

  await client.sync();

  expect((await company.fetchRecord(otherId)).values.location).toBe('Warehouse B');
});

test('a transfer is undone when the right was revoked', async () => {
  await transferTo({ location: 'Warehouse B' });
  await company.updateUser(client.account.userId, { rights: [] });

  await client.sync();

  expect(await client.getRecord(assetId)).toMatchObject({
    values: { location: 'Warehouse A' },
    transfers: [],
  });
});

describe('after a colleague moved the asset to Van 3 and took it', () => {
  let changeId: string;
  let colleagueId: string;

  beforeEach(async () => {
    colleagueId = await company.createUser();
    await transferTo(DETAILS.target);
    await company.updateRecord(assetId, { values: { location: 'Van 3', holderId: colleagueId } });
    await client.sync();
    changeId = (await client.getChanges())[0].id;
  });

  test('the transfer stops and tells where the asset is now', async () => {
    expect(await getStoppedTransfer(client.account.database, changeId)).toMatchObject({
      change: { error: { code: 'asset_moved' } },
      asset: { record: { values: { location: 'Van 3', holderId: colleagueId } } },
    });
  });

  test('confirming moves it from there and keeps the new holder', async () => {
    await confirmTransfer(client.account, changeId, DETAILS);
    await client.sync();

    expect((await company.fetchRecord(assetId)).transfers).toMatchObject([
      { fromLocation: 'Van 3', toLocation: 'Warehouse B', toHolderId: colleagueId },
    ]);
  });

  test('the transfer cannot be confirmed twice', async () => {
    await confirmTransfer(client.account, changeId, DETAILS);

    await expect(confirmTransfer(client.account, changeId, DETAILS)).rejects.toThrow(changeId);
  });

  test("discarding shows the colleague's location", async () => {
    await discardChange(client.account, changeId);

    expect(await client.getRecord(assetId)).toMatchObject({
      values: { location: 'Van 3' },
      transfers: [],
    });
  });
});
