import { expect, test } from '../support/fixtures';

test('More scenes', async ({ phone, captureScene }) => {
  await phone.signIn('jnovakova');
  await phone.openTab('More');
  await captureScene('more');

  await phone.getButton(/^Photo quality/).click();
  await captureScene('more-photo-quality');
  await phone.getSheetButton('Close').click();

  await captureScene('more-sign-out', ({ more }) => phone.getButton(more.signOut.label).click());

  await phone.getButton(/^Profile/).click();
  await expect(phone.getText('Your rights')).toBeVisible();
  await captureScene('profile');
  await phone.getButton('Back').click();

  await phone.getButton('Diagnostics').click();
  await expect(phone.getButton('Share diagnostics')).toBeVisible();
  await captureScene('diagnostics');
});
