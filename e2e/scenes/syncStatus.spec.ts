import { buildTextFile, chooseFiles, openNewRecordAttachments, UPLOAD_URL } from '../support/files';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import {
  createFailedEdit,
  createInvalidEdit,
  findAndEditRecord,
  openSyncStatus,
  rejectRecordEvent,
  signInWithOrder,
} from '../support/syncStatus';

test('connection scenes', async ({ phone, captureScene }) => {
  await phone.signIn('jnovakova');
  await phone.openTab('More');
  await phone.app.getByRole('switch').click();
  await openSyncStatus(phone);
  await expect(phone.getText('Everything is sent')).toBeVisible();
  await captureScene('sync-status-empty');

  await phone.setConnection('cellular');
  await expect(phone.getText('Paused until you are on Wi-Fi')).toBeVisible();
  await captureScene('sync-status-paused');

  await phone.page.route('**/api/**', route => route.abort());
  await phone.setConnection('wifi');
  await expect(phone.getText(/^Cannot reach the server$/)).toBeVisible();
  await captureScene('sync-status-unreachable');
});

test('failed change scenes', async ({ phone, mainSystem, captureScene }) => {
  const secondOrder = await mainSystem.createRecord('order-1');
  const { order } = await signInWithOrder(phone, mainSystem);
  await createFailedEdit(phone, order, 'Boiler pressure drop, hall B');
  await phone.getButton('Back').click();
  await phone.setConnection('offline');
  await findAndEditRecord(phone, secondOrder, { Hours: '2.5', 'Work done': 'Filters cleaned.' });
  await openSyncStatus(phone);
  await captureScene('sync-status-failed');

  await captureScene('sync-status-discard', ({ sync }) =>
    phone.getButton(sync.discard.label).click(),
  );

  await phone.getButton('Back').click();
  await phone.openTab('More');
  await captureScene('more-failed');
  await captureScene('more-sign-out-warning', ({ more }) =>
    phone.getButton(more.signOut.label).click(),
  );
});

test('invalid change scene', async ({ phone, mainSystem, captureScene }) => {
  await createInvalidEdit(phone, mainSystem);
  await expect(phone.getText('Use at most 45 characters.')).toBeVisible();
  await captureScene('sync-status-invalid');
});

test('undone change scene', async ({ phone, mainSystem, captureScene }) => {
  const { user, order } = await signInWithOrder(phone, mainSystem);
  await phone.setConnection('offline');
  await findAndEditRecord(phone, order, { Hours: '3', 'Work done': 'Expansion vessel replaced.' });
  await mainSystem.upsert('users', { id: user.id, rights: [] });
  await openSyncStatus(phone);
  await phone.setConnection('wifi');
  await expect(phone.getText('What you entered')).toBeVisible();
  await captureScene('sync-status-undone');
  await captureScene('sync-status-dismiss', ({ sync }) =>
    phone.getButton(sync.dismiss.label).click(),
  );
});

test('conflict and rejection scene', async ({ phone, mainSystem, captureScene }) => {
  const secondOrder = await mainSystem.createRecord('order-2');
  const { order } = await signInWithOrder(phone, mainSystem);
  await findAndEditRecord(phone, order, { Hours: '14' });
  await rejectRecordEvent(mainSystem, order.id, 'More than 12 hours need a manager’s approval.');
  await phone.setConnection('offline');
  await findAndEditRecord(phone, secondOrder, { Hours: '2' });
  await mainSystem.updateRecord(secondOrder.id, { values: { hours: 4 } });
  await openSyncStatus(phone);
  await phone.setConnection('wifi');
  await expect(phone.getButton('Resolve conflict')).toBeVisible();
  await expect(phone.getButton('Dismiss')).toBeVisible();
  await captureScene('sync-status-conflict-and-rejection');
});

test.describe('upload', () => {
  async function queueUpload(phone: Phone) {
    await chooseFiles(phone, 'Add file', buildTextFile('Žádost č1.txt', 'x'.repeat(412_000)));
    await expect(phone.getText('Žádost č1.txt').first()).toBeVisible();
    await phone.getButton('Back').click();
    await openSyncStatus(phone);
  }

  test.beforeEach(({ phone, mainSystem }) => openNewRecordAttachments(phone, mainSystem));

  test('progress scene', async ({ phone, context, captureScene }) => {
    const devTools = await context.newCDPSession(phone.page);
    await devTools.send('Network.enable');
    await devTools.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: 12_000,
    });
    await queueUpload(phone);
    await expect(
      phone.app.getByRole('progressbar', { name: 'Upload of Žádost č1.txt' }),
    ).toBeVisible();
    await captureScene('sync-status-uploading');
  });

  test('refusal scene', async ({ phone, captureScene }) => {
    await phone.page.route(UPLOAD_URL, route =>
      route.fulfill({ status: 422, json: { code: 'hash_mismatch', message: 'sha256 differs.' } }),
    );
    await queueUpload(phone);
    await expect(phone.getButton('View file')).toBeVisible();
    await captureScene('sync-status-upload-refused');
  });
});
