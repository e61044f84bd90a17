import { DEMO_PASSWORD } from '../dev/demo/users';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { findAndEditRecord, signInWithOrder } from './support/syncStatus';

/** Searches the raw bytes of the preview's SQLite files. */
function hasStoredText(phone: Phone, text: string) {
  return phone.page.evaluate(async searchText => {
    const handles: FileSystemHandle[] = [await navigator.storage.getDirectory()];
    for (const handle of handles) {
      if (handle instanceof FileSystemDirectoryHandle) {
        for await (const child of handle.values()) {
          handles.push(child);
        }
      } else if (handle instanceof FileSystemFileHandle) {
        const content = await (await handle.getFile()).text();
        if (content.includes(searchText)) {
          return true;
        }
      }
    }
    return false;
  }, text);
}

test('acceptance check 1: Sign-in with a wrong password', async ({ phone, mainSystem }) => {
  const user = await mainSystem.createUser();

  await phone.submitCredentials(user.systemLogin, 'wrong password');

  await expect(phone.app.getByRole('alert')).toHaveText(
    'The user name or password is not correct.',
  );
  await expect(phone.getField('User name')).toHaveValue(user.systemLogin);
  await expect(phone.app.getByRole('tab')).toHaveCount(0);
});

test('sign-in names each empty field', async ({ phone }) => {
  await phone.getButton('Sign in').click();

  await expect(phone.app.getByRole('alert')).toHaveText([
    'Enter your user name.',
    'Enter your password.',
  ]);
});

test('Show password reveals the password', async ({ phone }) => {
  await expect(phone.getField('Password')).toHaveJSProperty('type', 'password');

  await phone.getButton('Show password').click();

  await expect(phone.getField('Password')).toHaveJSProperty('type', 'text');
});

test('sign-in succeeds once an unreachable server is back', async ({ phone }) => {
  await phone.setConnection('offline');
  await phone.submitCredentials('jnovakova', DEMO_PASSWORD);
  await expect(phone.getText('Cannot reach the server')).toBeVisible();

  await phone.setConnection('wifi');
  await phone.getButton('Sign in').click();

  await expect(phone.getHeading('Agendas')).toBeVisible();
});

test('sign-in refuses an unencrypted server address', async ({ phone }) => {
  await phone.setConnection('offline');
  await phone.getButton('Change server address').click();
  await phone.getField('Server address').fill('http://erp.example.test');

  await phone.submitCredentials('jnovakova', DEMO_PASSWORD);

  await expect(phone.app.getByRole('alert')).toContainText('This address is not encrypted');
});

test('a cold start offline shows the cached agendas and the queue', async ({
  phone,
  mainSystem,
}) => {
  const { order } = await signInWithOrder(phone, mainSystem);
  await phone.setConnection('offline');
  await findAndEditRecord(phone, order, { Title: 'Edited offline' });

  await phone.restart();

  await expect(phone.getText(/^Offline\. Showing records saved at/)).toBeVisible();
  await expect(phone.getButton(/^Service orders/)).toBeVisible();
  await expect(phone.getButton('Sync status: 1 to sync')).toBeVisible();
});

test('an ended session keeps the queue for the next sign-in', async ({ phone, mainSystem }) => {
  const { user, order } = await signInWithOrder(phone, mainSystem);
  await phone.setConnection('offline');
  await findAndEditRecord(phone, order, { Title: 'Edited before expiry' });
  await mainSystem.upsert('users', { id: user.id, password: 'a new password' });
  await phone.setConnection('wifi');
  await expect(phone.getText('Your session has ended')).toBeVisible();

  await phone.getField('Password').fill('a new password');
  await phone.getButton('Sign in').click();

  await mainSystem.expectRecord(order.id, { title: 'Edited before expiry' });
});

test('sign-out warns about unsynced changes, and Cancel keeps them', async ({
  phone,
  mainSystem,
}) => {
  const { order } = await signInWithOrder(phone, mainSystem);
  await phone.setConnection('offline');
  await findAndEditRecord(phone, order, { Title: 'Not sent yet' });
  await phone.openTab('More');

  await phone.getButton('Sign out').click();
  await expect(phone.getSheet()).toContainText('1 change has not been synced.');
  await phone.getSheetButton('Cancel').click();

  await expect(phone.getButton(/^Sync status/)).toContainText('1 to sync');
});

test('sign-out leaves no record, change or token on the phone', async ({ phone, mainSystem }) => {
  const { order } = await signInWithOrder(phone, mainSystem);
  await phone.setConnection('offline');
  await findAndEditRecord(phone, order, { Title: 'Never sent' });
  await phone.openTab('More');
  expect(await hasStoredText(phone, order.id)).toBe(true);

  await phone.getButton('Sign out').click();
  await phone.getSheetButton('Delete and sign out').click();

  await expect(phone.getField('User name')).toHaveValue('');
  expect(await hasStoredText(phone, order.id)).toBe(false);
  expect(await phone.page.evaluate(() => localStorage.getItem('keychain'))).toBeNull();
});
