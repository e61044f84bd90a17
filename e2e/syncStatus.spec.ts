import { expect, test } from './support/fixtures';
import {
  createFailedEdit,
  createInvalidEdit,
  findAndEditRecord,
  getSummaryTile,
  openSyncStatus,
  rejectRecordEvent,
  signInWithOrder,
} from './support/syncStatus';

test('a change without the right is undone, and its input stays listed', async ({
  phone,
  mainSystem,
}) => {
  const { user, order } = await signInWithOrder(phone, mainSystem);
  await phone.setConnection('offline');
  await findAndEditRecord(phone, order, { Title: 'Typed without the right' });
  await mainSystem.upsert('users', { id: user.id, rights: [] });

  await phone.setConnection('wifi');

  await expect(phone.app.getByRole('alert')).toContainText(
    'You no longer have rights for this action',
  );
  await expect(phone.getText(order.title)).toBeVisible();
  await openSyncStatus(phone);
  await expect(phone.getText(/^Typed without the right$/)).toBeVisible();
});

test('Retry sends a change that failed five times', async ({ phone, mainSystem }) => {
  const { order } = await signInWithOrder(phone, mainSystem);
  await createFailedEdit(phone, order, 'Sent on retry');

  await phone.getButton('Retry').click();

  await expect(phone.getText('Everything is sent')).toBeVisible();
  expect(await mainSystem.fetchRecord(order.id)).toMatchObject({ title: 'Sent on retry' });
});

test('a confirmed Discard restores the record', async ({ phone, mainSystem }) => {
  const { order } = await signInWithOrder(phone, mainSystem);
  await createFailedEdit(phone, order, 'To be discarded');

  await phone.getButton('Discard').click();
  await phone.getSheetButton('Discard').click();

  await expect(getSummaryTile(phone, 'Failed: 0')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.app.getByRole('button', { name: order.key })).toContainText(order.title);
});

test('Fix replaces a refused change with the corrected one', async ({ phone, mainSystem }) => {
  const order = await createInvalidEdit(phone, mainSystem);
  await expect(phone.getText('Use at most 45 characters.')).toBeVisible();

  await phone.getButton('Fix').click();
  await phone.getField('Request').fill('Replace the vessel.');
  await phone.getButton('Save').click();

  await expect(phone.getText('Everything is sent')).toBeVisible();
  expect(await mainSystem.fetchRecord(order.id)).toMatchObject({
    values: { request: 'Replace the vessel.' },
  });
});

test('a rejection by the main system is listed until it is dismissed', async ({
  phone,
  mainSystem,
}) => {
  const { order } = await signInWithOrder(phone, mainSystem);
  await findAndEditRecord(phone, order, { 'Work done': 'Vessel replaced.' });
  await openSyncStatus(phone);

  await rejectRecordEvent(mainSystem, order.id, 'The period is closed.');
  await expect(phone.getText('The period is closed.')).toBeVisible();
  await expect(phone.getText('Vessel replaced.')).toBeVisible();

  await phone.getButton('Dismiss').click();
  await phone.getSheetButton('Dismiss').click();
  await expect(phone.getText('Everything is sent')).toBeVisible();
});

test('Wi-Fi only holds a change on mobile data until Sync now', async ({ phone, mainSystem }) => {
  const { order } = await signInWithOrder(phone, mainSystem);
  await phone.openTab('More');
  await phone.app.getByRole('switch', { name: 'Sync over Wi-Fi only' }).click();
  await phone.setConnection('cellular');
  await phone.openTab('Agendas');
  await findAndEditRecord(phone, order, { Title: 'Edited on mobile data' });
  await openSyncStatus(phone);
  await expect(phone.getText('Paused until you are on Wi-Fi')).toBeVisible();
  expect(await mainSystem.fetchRecord(order.id)).toMatchObject({ title: order.title });

  await phone.getButton('Sync now').click();

  await expect(getSummaryTile(phone, 'Waiting: 0')).toBeVisible();
  expect(await mainSystem.fetchRecord(order.id)).toMatchObject({ title: 'Edited on mobile data' });
});
