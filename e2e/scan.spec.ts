import { getCamera, openNewServiceOrder, scanCode } from './support/fieldWork';
import { expect, test } from './support/fixtures';

const UNKNOWN_CODE = '8590000004411';

test.describe('on the Scan tab', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.signIn('jnovakova');
    await phone.openTab('Scan');
  });

  test('acceptance check 9: Unknown barcode', async ({ phone }) => {
    await scanCode(phone, UNKNOWN_CODE);

    await expect(phone.getText('No record has this code')).toBeVisible();
    await expect(phone.getButton('Create record with this code')).toBeVisible();
    await expect(phone.getButton('Rescan')).toBeVisible();
  });

  test('creating a record from an unknown code fills the code in', async ({ phone }) => {
    await scanCode(phone, UNKNOWN_CODE);
    await phone.getButton('Create record with this code').click();
    await phone.app.getByRole('radio', { name: 'Assets' }).click();

    await expect(phone.getField('Barcode')).toHaveValue(UNKNOWN_CODE);
  });

  test('Rescan reads the next label', async ({ phone }) => {
    await scanCode(phone, UNKNOWN_CODE);
    await phone.getButton('Rescan').click();
    await scanCode(phone, 'A-0043');

    await expect(phone.getHeading('Leak detector LD-4')).toBeVisible();
  });

  test('a barcode opens its record offline, with a vibration', async ({ phone }) => {
    await phone.setConnection('offline');
    await scanCode(phone, '8590000000017');

    await expect(phone.getHeading('Vacuum pump VP-120')).toBeVisible();
    await expect(phone.deviceLog.getByText('Vibration: success')).toHaveCount(1);
  });

  test('the camera stops when another tab is opened', async ({ phone }) => {
    await expect(getCamera(phone)).toHaveCount(1);

    await phone.openTab('More');

    await expect(getCamera(phone)).toHaveCount(0);
  });

  test('a camera that failed starts again on Retry', async ({ phone }) => {
    await phone.panel.getByLabel('Scanner', { exact: true }).selectOption('broken');
    await expect(phone.getText('The camera did not start')).toBeVisible();

    await phone.panel.getByLabel('Scanner', { exact: true }).selectOption('working');
    await phone.getButton('Retry').click();

    await expect(getCamera(phone)).toBeVisible();
  });
});

test('the camera starts once the user allows it', async ({ phone }) => {
  await phone.setPermission('Camera', 'ask');
  await phone.signIn('mhorak');
  await phone.openTab('Scan');

  await phone.getButton('Enable camera').click();

  await expect(getCamera(phone)).toBeVisible();
});

test('a code can be typed as printed, even without the camera', async ({ phone }) => {
  await phone.setPermission('Camera', 'denied');
  await phone.signIn('mhorak');
  await phone.openTab('Scan');

  await phone.getButton('Type a code').click();
  await phone.getField('Barcode or record number').fill('8 590000 000017');
  await phone.getButton('Find record').click();

  await expect(phone.getHeading('Vacuum pump VP-120')).toBeVisible();
});

test('scanning into a field drops the prefix and control characters', async ({ phone }) => {
  await phone.signIn('jnovakova');
  await openNewServiceOrder(phone);

  await phone.getButton('Scan into Serial number').click();
  await scanCode(phone, ']C1010859000000001510LOT7\u001d21SN9');

  await expect(phone.getField('Serial number')).toHaveValue('8590000000015');
});

test('scanning from a search field searches for the code', async ({ phone }) => {
  await phone.signIn('mhorak');

  await phone.getButton('Scan a code').click();
  await scanCode(phone, '8590000000027');

  await expect(phone.getText('Leak detector LD-4')).toBeVisible();
});

test('a code of several records gives a choice', async ({ phone, mainSystem }) => {
  const asset = await mainSystem.createRecord('asset-1');
  await mainSystem.createRecord('asset-2', { values: { barcode: asset.key } });
  await phone.signIn('mhorak');
  await phone.openTab('Scan');

  await scanCode(phone, asset.key);
  await expect(phone.getText('2 records have this code')).toBeVisible();
  await phone.getText('Leak detector LD-4').click();

  await expect(phone.getHeading('Leak detector LD-4')).toBeVisible();
});
