import { findRecordsByCode, getStoredCode } from '../../src/usecases/findRecordsByCode';
import type { TestClient } from '../support/testClient';
import { setUpTestCompany } from '../support/testCompany';
import { createAssetAgenda } from './assetAgenda';

const company = setUpTestCompany();
let agendaId: string;
let client: TestClient;

beforeEach(async () => {
  const agenda = await createAssetAgenda(company);
  agendaId = agenda.agendaId;
  client = await company.signInNewUser(agenda.keeperOptions);
  await client.sync();
});

function createAsset(barcode: string, fields = {}) {
  return company.createRecord({ agendaId, values: { barcode }, ...fields });
}

async function syncAndGoOffline() {
  await client.sync();
  client.device.setConnection('offline');
}

async function findIds(rawCode: string) {
  const { records } = await findRecordsByCode(client.account, rawCode);
  return records.map(record => record.id);
}

test.each([
  ['8590000000017', '8590000000017'],
  ['036000291452', '0036000291452'],
  ['0036000291452', '036000291452'],
  [']C1ABC12345', 'ABC12345'],
  [']C1010859000000001510LOT7\u001d21SN9', '8590000000015'],
])('scanning %j offline finds the barcode %s', async (rawCode, barcode) => {
  const assetId = await createAsset(barcode);
  await syncAndGoOffline();

  expect(await findIds(rawCode)).toEqual([assetId]);
});

test('codes that differ in leading zeros stay distinct', async () => {
  await createAsset('00123');
  const assetId = await createAsset('123');
  await syncAndGoOffline();

  expect(await findIds('123')).toEqual([assetId]);
});

test('a code of only scanner characters finds nothing', async () => {
  await syncAndGoOffline();

  expect(await findIds(']C1 ')).toEqual([]);
});

test('a record whose barcode equals its key is found once', async () => {
  const assetId = await createAsset('A-0042', { key: 'A-0042' });
  await syncAndGoOffline();

  expect(await findIds('A-0042')).toEqual([assetId]);
});

test('a record key matches in any letter case', async () => {
  const assetId = await createAsset('1', { key: 'A-0042' });
  await syncAndGoOffline();

  expect(await findIds('a-0042')).toEqual([assetId]);
});

test("a URL stands for a key only on the server's host", async () => {
  const assetId = await createAsset('1', { key: 'A-0042' });
  await client.sync();

  expect(await findIds(`${company.server.url}/ht/A-0042`)).toEqual([assetId]);
  expect(await findIds('https://other.example.test/A-0042')).toEqual([]);
});

test('a scanned URL is never requested', async () => {
  await findIds(`${company.server.url}/ht/A-0042`);

  expect(client.device.transport.countRequests('GET /ht/A-0042')).toBe(0);
});

test('every record with the code is returned once, by title', async () => {
  const pumpId = await createAsset('A-1', { title: 'Pump', key: 'A-1' });
  const drillId = await createAsset('A-1', { title: 'Drill' });
  await syncAndGoOffline();

  expect(await findIds('A-1')).toEqual([drillId, pumpId]);
});

test('a record created offline is found by its barcode', async () => {
  await syncAndGoOffline();
  const assetId = await client.createRecord(agendaId, 'Ladder', { barcode: 'NEW-1' });

  expect(await findIds('NEW-1')).toEqual([assetId]);
});

test('a record that only the server has is found and cached', async () => {
  const assetId = await createAsset('NEW-1');

  expect(await findIds('NEW-1')).toEqual([assetId]);
  expect(await client.getRecord(assetId)).not.toBeNull();
});

test('a record with a pending delete is not found through the server', async () => {
  const assetId = await createAsset('OLD-1');
  await client.sync();
  await client.deleteRecord(assetId);

  expect(await findIds('OLD-1')).toEqual([]);
});

test.each([
  ['wifi', false],
  ['offline', true],
] as const)(
  'a miss on connection %s has isServerUnchecked %s',
  async (connection, isServerUnchecked) => {
    client.device.setConnection(connection);

    expect(await findRecordsByCode(client.account, 'UNKNOWN')).toEqual({
      records: [],
      isServerUnchecked,
    });
  },
);

test('a QR code too long for the API is an ordinary miss', async () => {
  expect(await findRecordsByCode(client.account, 'x'.repeat(2000))).toEqual({
    records: [],
    isServerUnchecked: false,
  });
});

test('a UPC-A scanned into a search takes the form that the record stores', async () => {
  await createAsset('0036000291452');
  await client.sync();

  expect(await getStoredCode(client.account, '036000291452')).toBe('0036000291452');
});
