import {
  buildTextFile,
  chooseFiles,
  createDocument,
  DEMO_ORDER,
  openAttachments,
  openDocument,
} from '../support/files';
import { expect, test } from '../support/fixtures';

test('folders and search', async ({ phone, captureScene }) => {
  await phone.signIn('jnovakova');
  await phone.openTab('Documents');
  await phone.getButton(/^Contracts/).click();
  await phone.getText('Rámcová smlouva.pdf').click();
  await phone.getText('Keep offline').click();
  await expect(phone.getText('On this phone')).toBeVisible();
  await captureScene('document-detail');

  await phone.getButton('Back').click();
  await captureScene('documents-folder');

  await phone.getButton('All folders').click();
  await phone.getButton(/^Receipts/).click();
  await phone.setConnection('offline');
  await captureScene('documents-empty-offline');

  await phone.app.getByPlaceholder('Search documents').fill('pekarna');
  await captureScene('documents-search');

  await phone.app.getByPlaceholder('Search documents').fill('revize 2031');
  await captureScene('documents-no-results');

  await phone.getButton('Clear search').click();
  await phone.getButton('Add document').click();
  await captureScene('documents-add');
});

test('check-out and check-in', async ({ phone, openSecondPhone, mainSystem, captureScene }) => {
  const document = await createDocument(mainSystem);
  const user = await mainSystem.createUser();
  await phone.signIn(user.systemLogin);
  await openDocument(phone, document.name);
  await phone.getButton('Check out').click();
  await expect(phone.getButton('Check in')).toBeVisible();
  await captureScene('document-checked-out');

  await phone.getButton('Back').click();
  await phone.getButton('Clear search').click();
  await captureScene('documents');

  await phone.getText(document.name).click();
  await phone.setConnection('offline');
  await phone.getButton('Check in').click();
  await chooseFiles(
    phone,
    'Choose from files',
    buildTextFile('Návod, revize B.pdf', 'x'.repeat(48_000)),
  );
  await captureScene('document-check-in');

  await captureScene('document-check-in-discard', async ({ common, documents }) => {
    await phone
      .getSheet(documents.checkIn.title.replace('{{version, number}}', '2'))
      .getByRole('button', { name: common.close })
      .click();
    await expect(phone.getSheet(documents.checkIn.discardQuestion)).toBeVisible();
  });

  await phone.getField('What changed?').fill('Added the new error codes');
  await phone.getSheetButton('Check in').click();
  await expect(phone.getText('Waiting to sync')).toBeVisible();
  await captureScene('document-check-in-waiting');

  await mainSystem.integration.delete(`/documents/${document.id}/checkout`);
  const colleaguePhone = await openSecondPhone();
  await colleaguePhone.signIn('pdvorak');
  await openDocument(colleaguePhone, document.name);
  await colleaguePhone.getButton('Check out').click();
  await expect(colleaguePhone.getButton('Check in')).toBeVisible();
  await phone.setConnection('wifi');
  await expect(phone.getText('Your check-out was released')).toBeVisible();
  await captureScene('document-check-in-refused');

  await mainSystem.upsert('documents', { id: document.id, deleted: true });
  await expect(phone.getText('Document not available')).toBeVisible();
  await captureScene('document-unavailable');
});

test('documents without the right', async ({ phone, captureScene }) => {
  await phone.signIn('lcerna');
  await phone.openTab('Documents');
  await captureScene('documents-no-rights');
});

test('storage', async ({ phone, captureScene }) => {
  await phone.signIn('jnovakova');
  await openAttachments(phone, DEMO_ORDER);
  await phone.getText('Keep offline').click();
  await phone.getButton('Back').click();
  await openDocument(phone, 'Pekárna U Mlýna, dvůr.jpg');
  await expect(phone.getText('On this phone')).toBeVisible();
  await captureScene('document-photo');

  await phone.getButton('Back').click();
  await phone.openTab('More');
  await phone.getButton(/^Storage/).click();
  await captureScene('storage');

  await phone.getButton(/^Stop keeping/).click();
  await expect(phone.getButton(/^Stop keeping/)).toBeHidden();
  await captureScene('storage-confirmation', () => phone.getButton(/\d\s[kM]B$/).click());

  await phone.getButton(/^Free up/).click();
  await phone.getSheetButton(/^Free up/).click();
  await expect(phone.getButton('Nothing to free up')).toBeVisible();
  await captureScene('storage-empty');
});
