import { formatYearlyKey } from '../../dev/demo/demoRecord';
import {
  chooseOption,
  openBatchTransfer,
  openMapOfSites,
  openNewServiceOrder,
  openTransferConflict,
  scanCode,
  setGpsSignal,
} from '../support/fieldWork';
import { expect, test } from '../support/fixtures';
import { openAgenda } from '../support/records';

test('Scan tab', async ({ phone, mainSystem, captureScene }) => {
  const asset = await mainSystem.createRecord('asset-1');
  await mainSystem.createRecord('order-1', { values: { serialNumber: asset.key } });
  await phone.signIn('jnovakova');
  await phone.openTab('Scan');
  await captureScene('scan');

  await scanCode(phone, '8590000004411');
  await expect(phone.getButton('Rescan')).toBeVisible();
  await captureScene('scan-unknown');

  await phone.getButton('Create record with this code').click();
  await captureScene('scan-choose-agenda');
  await phone.getSheetButton('Close').click();

  await phone.getButton('Rescan').click();
  await phone.getButton('Turn the torch on').click();
  await scanCode(phone, asset.key);
  await expect(phone.getText('2 records have this code')).toBeVisible();
  await captureScene('scan-matches');

  await phone.getButton('Rescan').click();
  await phone.setConnection('offline');
  await phone.getButton('Type a code').click();
  await phone.getButton('Find record').click();
  await captureScene('scan-entry');

  await phone.getField('Barcode or record number').fill('A-9999');
  await phone.getButton('Find record').click();
  await expect(phone.getText('No record on this phone')).toBeVisible();
  await captureScene('scan-unknown-offline');
});

test('Scan tab without a camera', async ({ phone, captureScene }) => {
  await phone.setPermission('Camera', 'ask');
  await phone.signIn('mhorak');
  await phone.openTab('Scan');
  await captureScene('scan-permission');

  await phone.panel.getByLabel('Scanner', { exact: true }).selectOption('broken');
  await phone.getButton('Enable camera').click();
  await expect(phone.getButton('Retry')).toBeVisible();
  await captureScene('scan-camera-failure');

  await phone.panel.getByLabel('Scanner', { exact: true }).selectOption('missing');
  await phone.getButton('Retry').click();
  await expect(phone.getText('This phone has no back camera')).toBeVisible();
  await captureScene('scan-no-camera');
});

test('batch transfer', async ({ phone, captureScene }) => {
  await phone.signIn('mhorak');
  await openBatchTransfer(phone);
  await phone.getButton('Transfer').click();
  await captureScene('transfer-empty');

  await chooseOption(phone, 'Location', 'Warehouse B');
  await phone.getButton('Scan').click();
  await captureScene('transfer-scanner');

  for (const code of ['A-0043', 'A-0046', 'A-0042']) {
    await scanCode(phone, code);
    await expect(phone.getSheet().getByRole('status')).toContainText(`· ${code}`);
  }
  await captureScene('transfer-scanner-added');

  await phone.getButton('Done · 3 assets').click();
  await captureScene('transfer-batch');
  await captureScene('transfer-discard', ({ transfers }) =>
    phone.getButton(transfers.discard.label).click(),
  );

  await phone.getButton('Close').click();
  await expect(phone.getButton('Continue transfer (3)')).toBeVisible();
  await captureScene('scan-unfinished-transfer');

  await phone.getButton('Continue transfer (3)').click();
  await expect(phone.getText('Restored the draft')).toBeVisible();
  await captureScene('transfer-restored');
});

test('single transfer', async ({ phone, captureScene }) => {
  await phone.signIn('mhorak');
  await phone.setConnection('offline');
  await phone.openRecord({ key: 'A-0042' });
  await phone.getButton('Transfer').click();
  await chooseOption(phone, 'Location', 'Office, 2nd floor');
  await chooseOption(phone, 'Holder', 'Eva Malá');
  await phone.getField('Note').fill('Lent for the inspection in Blansko');
  await captureScene('transfer-single');

  await phone.getButton('Transfer').click();
  await phone.getTab('History').click();
  await captureScene('transfer-history');
});

test('transfer conflict', async ({ phone, mainSystem, captureScene }) => {
  await openTransferConflict(phone, mainSystem);
  await expect(phone.getText('Van 3 · Petr Dvořák')).toBeVisible();
  await captureScene('transfer-conflict');
  await captureScene('transfer-conflict-discard', ({ common }) =>
    phone.getButton(common.discard).first().click(),
  );
});

test('GPS and barcode inputs', async ({ phone, captureScene }) => {
  await phone.signIn('tkral');
  await openNewServiceOrder(phone);
  await phone.getButton('Scan into Serial number').click();
  await captureScene('scan-into-field');

  await scanCode(phone, '8590000000017');
  await phone.setPermission('Location', 'denied');
  await phone.getButton('Capture GPS').click();
  await captureScene('gps-permission');

  await phone.getSheetButton('Close').click();
  await phone.setPermission('Location', 'allowed');
  await setGpsSignal(phone, 'stale');
  await phone.getButton('Capture GPS').click();
  await captureScene('gps-capturing');

  await setGpsSignal(phone, 'inaccurate');
  await phone.getButton('Use this position').scrollIntoViewIfNeeded();
  await captureScene('gps-inaccurate');
  await captureScene('gps-save-unconfirmed', ({ common }) => phone.getButton(common.save).click());

  await phone.getButton('Use this position').click();
  await captureScene('gps-captured');

  await setGpsSignal(phone, 'disabled');
  await phone.getButton('Capture GPS').click();
  await phone.getButton('Try again').scrollIntoViewIfNeeded();
  await captureScene('gps-switched-off');
});

test('GPS without a signal', async ({ phone, captureScene }) => {
  await phone.signIn('tkral');
  await openNewServiceOrder(phone);
  await phone.page.clock.install();
  await setGpsSignal(phone, 'stale');
  await phone.getButton('Capture GPS').click();
  await expect(phone.getText('Locating…')).toBeVisible();
  await phone.page.clock.runFor(30_000);
  await phone.getButton('Try again').scrollIntoViewIfNeeded();
  await captureScene('gps-no-position');
});

test('map of a list', async ({ phone, captureScene }) => {
  await phone.signIn('tkral');
  await openAgenda(phone, 'Service orders');
  await phone.getButton('Show on map').click();
  await expect(phone.app.getByRole('img', { name: 'Your position' })).toBeAttached();
  await captureScene('map-list');

  await phone.getButton('Nearest').click();
  await phone.getButton('Zoom out').click();
  await captureScene('map-selected-pin');
});

test('map of a record', async ({ phone, captureScene }) => {
  await phone.signIn('tkral');
  await phone.setConnection('offline');
  await phone.openRecord({ key: formatYearlyKey('SO', 142) });
  await phone.getButton('Map').click();
  await expect(phone.getText(/ away$/)).toBeVisible();
  await phone.getButton('Show all pins').click();
  await captureScene('map-record-offline');
});

test('map of records at one position', async ({ phone, mainSystem, captureScene }) => {
  const site = { lat: 49.1868, lng: 16.5966 };
  await openMapOfSites(phone, mainSystem, [site, site, { lat: 49.1885, lng: 16.598 }]);
  await phone.getButton('2 records here').click();
  await expect(phone.getText(/ away$/)).toBeVisible();
  await captureScene('map-shared-position');
});

test('map without positions', async ({ phone, mainSystem, captureScene }) => {
  await openMapOfSites(phone, mainSystem, [null]);
  await expect(phone.getButton('Go back')).toBeVisible();
  await captureScene('map-empty');
});

test('holder picker with namesakes', async ({ phone, mainSystem, captureScene }) => {
  const displayName = 'Radek Svoboda';
  await mainSystem.createUser({ displayName, email: 'radek.svoboda@example.com' });
  await mainSystem.createUser({ displayName, email: 'radek.svoboda.sklad@example.com' });
  await phone.signIn('mhorak');
  await openBatchTransfer(phone);
  await phone.getButton('Holder').click();
  await phone.app.getByRole('searchbox').fill('svoboda');
  await captureScene('user-picker-namesakes');
});
