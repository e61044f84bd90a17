import {
  chooseOption,
  openBatchTransfer,
  openTransferConflict,
  scanCode,
  transferOpenAsset,
} from './support/fieldWork';
import { expect, test } from './support/fixtures';

test('acceptance check 8: Asset transfer by scan', async ({ phone, mainSystem }) => {
  const agenda = await mainSystem.createAgenda('assets');
  const keeper = await mainSystem.createUser({ agendaIds: [agenda.id], rights: agenda.rights });
  const asset = await mainSystem.createRecord('asset-1', {
    agendaId: agenda.id,
    values: { barcode: '8590000000017' },
  });
  await phone.signIn(keeper.systemLogin);

  await phone.openTab('Scan');
  await scanCode(phone, '8590000000017');
  await transferOpenAsset(phone, 'Warehouse B');

  await expect(phone.getText(/^Warehouse B$/)).toBeVisible();
  await mainSystem.expectRecord(asset.id, {
    values: { location: 'Warehouse B' },
    transfers: [{ fromLocation: 'Warehouse A', toLocation: 'Warehouse B', createdBy: keeper.id }],
  });
});

test("an offline transfer appears in the asset's history", async ({ phone, mainSystem }) => {
  const asset = await mainSystem.createRecord('asset-1');
  await phone.signIn('mhorak');
  await phone.setConnection('offline');
  await phone.openRecord(asset);

  await transferOpenAsset(phone, 'Van 3');
  await phone.getTab('History').click();

  await expect(phone.getText('Warehouse A → Van 3')).toBeVisible();
});

test('closing the form during a slow save stays on the asset', async ({ phone, mainSystem }) => {
  const asset = await mainSystem.createRecord('asset-1');
  await phone.signIn('mhorak');
  await phone.setConnection('offline');
  await phone.openRecord(asset);
  await phone.getButton('Transfer').click();
  await chooseOption(phone, 'Location', 'Van 3');

  await phone.setDatabaseState('stalled');
  await phone.getButton('Transfer').click();
  await phone.getButton('Close').click();
  await phone.setDatabaseState('working');

  await expect(phone.getText(/^Van 3$/)).toBeVisible();
  await expect(phone.getHeading(asset.key)).toBeVisible();
});

test('the target must differ from the current location', async ({ phone }) => {
  await phone.signIn('mhorak');
  await phone.openRecord({ key: 'A-0042' });
  await phone.getButton('Transfer').click();

  await chooseOption(phone, 'Location', 'Warehouse A');
  await phone.getButton('Transfer').click();

  await expect(phone.getText('The target must differ')).toBeVisible();
});

test('an asset found by search shows its current location and holder', async ({ phone }) => {
  await phone.signIn('mhorak');
  await openBatchTransfer(phone);

  await phone.getButton('Search').click();
  await phone.app.getByRole('searchbox').fill('8590000000027');
  await phone.app.getByRole('radio', { name: 'A-0043' }).click();

  await expect(phone.getText('Now: Van 3 · Eva Malá')).toBeVisible();
});

test.describe('at 00:30 in Prague', () => {
  test.use({ timezoneId: 'Europe/Prague' });

  test('a transfer defaults to the local day', async ({ phone }) => {
    await phone.signIn('mhorak');
    await phone.page.clock.setSystemTime('2027-03-01T00:30:00+01:00');

    await openBatchTransfer(phone);

    await expect(phone.getButton('Date')).toContainText('1 March 2027');
  });
});

test('a batch of 30 assets is scanned without touching the screen', async ({
  phone,
  mainSystem,
}) => {
  const assets = await Promise.all(
    Array.from({ length: 30 }, () => mainSystem.createRecord('asset-1')),
  );
  await phone.signIn('mhorak');
  await openBatchTransfer(phone);
  await chooseOption(phone, 'Location', 'Warehouse B');

  await phone.getButton('Scan').click();
  for (const { key } of assets) {
    await scanCode(phone, key);
    await expect(phone.getText(`Added · ${key}`)).toBeVisible();
  }
  await phone.getButton('Done · 30 assets').click();
  await phone.getButton('Transfer 30 assets').click();

  await expect
    .poll(() => Promise.all(assets.map(({ id }) => mainSystem.fetchRecord(id))))
    .toMatchObject(assets.map(() => ({ values: { location: 'Warehouse B' } })));
});

test.describe('in a batch to Warehouse B that lists one asset', () => {
  // The phone stays offline, so the demo assets never change on the shared server.
  test.beforeEach(async ({ phone }) => {
    await phone.signIn('mhorak');
    await phone.setConnection('offline');
    await openBatchTransfer(phone);
    await chooseOption(phone, 'Location', 'Warehouse B');
    await phone.getButton('Scan').click();
    await scanCode(phone, '8590000000017');
    await expect(phone.getText('Added · A-0042')).toBeVisible();
  });

  test('a repeated asset is ignored', async ({ phone }) => {
    await scanCode(phone, 'A-0042');

    await expect(phone.getText('Already on the list')).toBeVisible();
    await expect(phone.getButton('Done · 1 asset')).toBeVisible();
  });

  test('an unknown code does not interrupt the scanning', async ({ phone }) => {
    await scanCode(phone, 'UNKNOWN');
    await expect(phone.getText('Unknown code')).toBeVisible();
    await scanCode(phone, 'A-0043');

    await expect(phone.getButton('Done · 2 assets')).toBeVisible();
  });

  test('an asset that is already there is skipped', async ({ phone }) => {
    await scanCode(phone, 'A-0046');
    await phone.getButton('Done · 2 assets').click();
    await phone.getButton('Transfer 1 asset').click();

    await expect(phone.getText('1 asset transferred, 1 skipped')).toBeVisible();
  });

  test('the list and its target survive a restart', async ({ phone }) => {
    await phone.getButton('Done · 1 asset').click();
    // The Scan tab behind the form offers the draft once it is stored.
    await expect(phone.app.getByText('Continue transfer (1)')).toBeAttached();

    await phone.restart();
    await phone.openTab('Scan');
    await phone.getButton('Continue transfer (1)').click();

    await expect(phone.getButton('Location')).toContainText('Warehouse B');
    await expect(phone.getText('Vacuum pump VP-120')).toBeVisible();
  });

  test('discarding leaves nothing to continue', async ({ phone }) => {
    await phone.getButton('Done · 1 asset').click();
    await phone.getButton('Discard transfer').click();
    await phone.getButton('Discard').click();

    await expect(phone.getButton('Batch transfer')).toBeVisible();
  });
});

test.describe('with a draft in which another asset replaced the first one', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.signIn('mhorak');
    await phone.openRecord({ key: 'A-0042' });
    await phone.getButton('Transfer').click();
    await phone.getButton('Remove Vacuum pump VP-120').click();
    await phone.getButton('Scan').click();
    await scanCode(phone, 'A-0043');
    await phone.getButton('Done · 1 asset').click();
    await expect(phone.getSheet()).toBeHidden();
    await phone.getButton('Close').click();
    await expect(phone.getHeading('Vacuum pump VP-120')).toBeVisible();
  });

  test("the first asset's Transfer button lists both assets", async ({ phone }) => {
    await phone.getButton('Transfer').click();

    await expect(phone.getButton('Remove Leak detector LD-4')).toBeVisible();
    await expect(phone.getButton('Remove Vacuum pump VP-120')).toBeVisible();
  });

  test('the form announces the draft', async ({ phone }) => {
    await phone.getButton('Transfer').click();

    await expect(phone.getText('Restored the draft that you left')).toBeVisible();
  });

  test('Continue transfer leaves the first asset out', async ({ phone }) => {
    await phone.getButton('Back').click();
    await phone.openTab('Scan');
    await phone.getButton('Continue transfer (1)').click();

    await expect(phone.getButton(/^Remove /)).toHaveAccessibleName('Remove Leak detector LD-4');
  });
});

test('the transfer of a moved asset is confirmed from its new location', async ({
  phone,
  mainSystem,
}) => {
  const asset = await openTransferConflict(phone, mainSystem);
  await expect(phone.getText('Van 3 · Petr Dvořák')).toBeVisible();

  await phone.getButton('Confirm transfer').click();

  await mainSystem.expectRecord(asset.id, {
    transfers: [{ fromLocation: 'Van 3', toLocation: 'Warehouse B' }],
  });
});

test('discarding the transfer of a moved asset shows its new location', async ({
  phone,
  mainSystem,
}) => {
  await openTransferConflict(phone, mainSystem);

  await phone.getButton('Discard').click();
  await phone.getSheet('Discard this transfer?').getByRole('button', { name: 'Discard' }).click();

  await expect(phone.getText(/^Van 3$/)).toBeVisible();
});
