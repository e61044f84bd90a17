import { DEMO_PASSWORD } from '../../dev/demo/users';
import { expect, test } from '../support/fixtures';

/** The server's limit of failed sign-ins for one login from one address. */
const MAX_FAILED_SIGN_INS = 5;

test('sign-in scenes', async ({ phone, mainSystem, captureScene }) => {
  const user = await mainSystem.createUser();
  await expect(phone.getButton('Sign in')).toBeVisible();
  await captureScene('sign-in');

  await phone.submitCredentials(user.systemLogin, 'wrong password');
  await expect(phone.app.getByRole('alert')).toBeVisible();
  await captureScene('sign-in-wrong-password');

  await phone.getButton('Change server address').click();
  await phone.setConnection('offline');
  await phone.submitCredentials(user.systemLogin, DEMO_PASSWORD);
  await expect(phone.getText('Cannot reach the server')).toBeVisible();
  await captureScene('sign-in-unreachable');

  await phone.setConnection('wifi');
  await phone.signIn(user.systemLogin);
  await mainSystem.upsert('users', { id: user.id, password: 'a new password' });
  await expect(phone.getText('Your session has ended')).toBeVisible();
  await captureScene('sign-in-expired');
});

test('busy sign-in scene', async ({ phone, captureScene }) => {
  await phone.page.route('**/api/auth/login', () => undefined);
  await phone.submitCredentials('jnovakova', DEMO_PASSWORD);
  await expect(phone.getButton('Sign in')).toBeDisabled();
  await captureScene('sign-in-busy');
});

test('throttled sign-in scene', async ({ phone, mainSystem, captureScene }) => {
  const { systemLogin } = await mainSystem.createUser();
  const loginUrl = new URL('/api/auth/login', phone.page.url()).href;
  for (let attempt = 0; attempt < MAX_FAILED_SIGN_INS; attempt++) {
    await phone.page.request.post(loginUrl, { data: { systemLogin, password: 'wrong' } });
  }
  await phone.submitCredentials(systemLogin, DEMO_PASSWORD);
  await expect(phone.getText('Too many attempts')).toBeVisible();
  await captureScene('sign-in-throttled');
});

test('launch failure scene', async ({ phone, captureScene }) => {
  await phone.page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith('app.')) {
        throw new Error(`Reading ${key} failed`);
      }
      return getItem.call(this, key);
    };
  });
  await phone.restart();
  await expect(phone.getText('Tereno could not open your data')).toBeVisible();
  await captureScene('launch-failure');
});

test('launch screen scene', async ({ phone, captureScene }) => {
  await phone.signIn('jnovakova');
  await phone.openTab('More');
  await expect(phone.getButton('Sign out')).toBeVisible();
  // Sign-out shows the launch screen until the running reads have ended and the database is closed.
  await phone.setDatabaseState('stalled');
  await phone.openTab('Documents');
  await expect(phone.skeleton).toBeVisible();
  await phone.openTab('More');

  await phone.getButton('Sign out').click();
  await phone.getSheetButton('Sign out').click();

  await expect(phone.getTab('More')).toBeHidden();
  await expect(phone.app.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScene('launch');
});
