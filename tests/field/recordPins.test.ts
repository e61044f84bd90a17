import { getAgendaPins, getFieldPin, MAX_PIN_COUNT } from '../../src/repositories/recordPins';
import { storeServerRecords } from '../../src/sync/recordCache';
import type { TestClient } from '../support/testClient';
import { setUpTestCompany } from '../support/testCompany';
import { createAssetAgenda } from './assetAgenda';

const BRNO = { lat: 49.2, lng: 16.6 };
const PRAGUE = { lat: 50.1, lng: 14.4 };

const company = setUpTestCompany();
let agendaId: string;
let pumpId: string;
let client: TestClient;

beforeEach(async () => {
  const agenda = await createAssetAgenda(company);
  agendaId = agenda.agendaId;
  client = await company.signInNewUser(agenda.keeperOptions);
  pumpId = await client.createRecord(agendaId, 'Pump', { site: BRNO });
});

test('only records with a position have a pin', async () => {
  await client.createRecord(agendaId, 'Ladder');

  const { pins } = await getAgendaPins(client.account.database, agendaId);

  expect(pins).toEqual([{ recordId: pumpId, ...BRNO }]);
});

test("pins follow the list's filter", async () => {
  const boilerId = await client.createRecord(agendaId, 'Boiler', { site: PRAGUE });

  const { pins } = await getAgendaPins(client.account.database, agendaId, { search: 'boil' });

  expect(pins).toEqual([{ recordId: boilerId, ...PRAGUE }]);
});

test('past the limit, the most recently changed record keeps its pin', async () => {
  const { database } = client.account;
  const pump = await client.requireRecord(pumpId);
  const olderRecords = Array.from({ length: MAX_PIN_COUNT }, (_, index) => ({
    ...pump,
    id: `older-${index}`,
    updatedAt: new Date(index).toISOString(),
  }));
  await database.transaction(transaction => storeServerRecords(transaction, olderRecords));

  const { pins, isCapped } = await getAgendaPins(database, agendaId);

  expect(isCapped).toBe(true);
  expect(pins.map(pin => pin.recordId)).toContain(pumpId);
});

test("a record's pin is at the value of the requested field", async () => {
  const { pins } = await getFieldPin(client.account.database, pumpId, 'site');

  expect(pins).toEqual([{ recordId: pumpId, ...BRNO }]);
});
