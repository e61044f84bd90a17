import { openNewServiceOrder, setGpsSignal } from './support/fieldWork';
import { expect, test } from './support/fixtures';

const CAPTURED_COORDINATES = '49.18561, 16.59548';

test.describe('in a new record', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.signIn('tkral');
    await openNewServiceOrder(phone);
  });

  test('acceptance check 7: GPS permission denied', async ({ phone }) => {
    await phone.setPermission('Location', 'denied');

    await phone.getButton('Capture GPS').click();

    await expect(phone.getText('to stamp records with where the work was done')).toBeVisible();
    await phone.getButton('Open settings').click();
    await expect(phone.deviceLog).toContainText(/settings/i);
    await phone.getSheetButton('Close').click();
    await expect(phone.getText('Not captured')).toBeVisible();
  });

  test('a fix worse than 100 m is used only after confirmation', async ({ phone }) => {
    await setGpsSignal(phone, 'inaccurate');
    await phone.getButton('Capture GPS').click();
    await expect(phone.getText('accurate only to 240 m')).toBeVisible();
    await expect(phone.getText('Not captured')).toBeVisible();

    await phone.getButton('Use this position').click();

    await expect(phone.getText(CAPTURED_COORDINATES)).toBeVisible();
  });

  test('an old fix gives "No position" after 30 seconds', async ({ phone }) => {
    await phone.page.clock.install();
    await setGpsSignal(phone, 'stale');
    await phone.getButton('Capture GPS').click();
    await expect(phone.getText('Locating…')).toBeVisible();

    await phone.page.clock.runFor(30_000);

    await expect(phone.getText('No position')).toBeVisible();
    await expect(phone.getText('Not captured')).toBeVisible();
  });

  test('the form stays editable during a capture', async ({ phone }) => {
    await setGpsSignal(phone, 'stale');
    await phone.getButton('Capture GPS').click();

    await phone.getField('Title').fill('Boiler check');
    await setGpsSignal(phone, 'accurate');

    await expect(phone.getText(CAPTURED_COORDINATES)).toBeVisible();
    await expect(phone.getField('Title')).toHaveValue('Boiler check');
  });

  test('a capture can be cancelled', async ({ phone }) => {
    await setGpsSignal(phone, 'stale');
    await phone.getButton('Capture GPS').click();

    await phone.getButton('Cancel GPS capture').click();

    await expect(phone.getText('Not captured')).toBeVisible();
  });

  test('switched-off location is named as the cause', async ({ phone }) => {
    await setGpsSignal(phone, 'disabled');

    await phone.getButton('Capture GPS').click();

    await expect(phone.getText('Location is switched off')).toBeVisible();
  });
});

test('a captured stamp reaches the server', async ({ phone, mainSystem }) => {
  const order = await mainSystem.createRecord('order-1', { values: { site: null } });
  await phone.signIn('jnovakova');
  await phone.openRecord(order);
  await phone.getButton('Edit').click();

  await phone.getButton('Capture GPS').click();
  await expect(phone.getText(CAPTURED_COORDINATES)).toBeVisible();
  await phone.getButton('Save').click();

  await mainSystem.expectRecord(order.id, {
    values: { site: { lat: 49.18561, lng: 16.59548, accuracyM: 8, takenAt: expect.any(String) } },
  });
});

test.describe('during a capture', () => {
  let orderId: string;

  test.beforeEach(async ({ phone, mainSystem }) => {
    const order = await mainSystem.createRecord('order-1', { values: { site: null } });
    orderId = order.id;
    await phone.signIn('jnovakova');
    await phone.openRecord(order);
    await phone.getButton('Edit').click();
    await setGpsSignal(phone, 'stale');
    await phone.getButton('Capture GPS').click();
    await expect(phone.getText('Locating…')).toBeVisible();
  });

  test('Save waits for the position', async ({ phone, mainSystem }) => {
    await expect(phone.getButton('Waiting for GPS…')).toBeDisabled();

    await setGpsSignal(phone, 'accurate');
    await phone.getButton('Save').click();

    await mainSystem.expectRecord(orderId, { values: { site: { lat: 49.18561 } } });
  });

  test('Save asks before it leaves out an inaccurate position', async ({ phone, mainSystem }) => {
    await phone.getField('Title').fill('Boiler check');
    await setGpsSignal(phone, 'inaccurate');

    await phone.getButton('Save').click();
    await phone.getSheetButton('Save without it').click();

    await mainSystem.expectRecord(orderId, { title: 'Boiler check' });
    expect(await mainSystem.fetchRecord(orderId)).not.toHaveProperty('values.site');
  });

  test('Save sends an accepted inaccurate position', async ({ phone, mainSystem }) => {
    await setGpsSignal(phone, 'inaccurate');
    await phone.getButton('Use this position').click();

    await phone.getButton('Save').click();

    await mainSystem.expectRecord(orderId, { values: { site: { accuracyM: 240 } } });
  });

  test('Skip GPS cancels the capture and enables Save', async ({ phone }) => {
    await phone.getButton('Skip GPS').click();

    await expect(phone.getText('Not captured')).toBeVisible();
    await expect(phone.getButton('Save')).toBeEnabled();
  });

  test('a cancellation in the field enables Save', async ({ phone }) => {
    await phone.getButton('Cancel GPS capture').click();

    await expect(phone.getButton('Save')).toBeEnabled();
  });
});
