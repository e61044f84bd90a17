import { randomUUID } from 'node:crypto';
import {
  buildTextFile,
  chooseFiles,
  createDocument,
  expectServerDocument,
  openDocument,
  takePhoto,
} from './support/files';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { openSyncStatus } from './support/syncStatus';

test.describe('a check-out', () => {
  let colleaguePhone: Phone;

  test.beforeEach(async ({ phone, openSecondPhone, mainSystem }) => {
    const document = await createDocument(mainSystem);
    colleaguePhone = await openSecondPhone();
    await phone.signIn('pdvorak');
    await colleaguePhone.signIn('emala');
    await openDocument(phone, document.name);
    await openDocument(colleaguePhone, document.name);
    await phone.getButton('Check out').click();
  });

  test('makes the document read-only for a colleague', async () => {
    await expect(colleaguePhone.getText('Checked out by Petr Dvořák')).toBeVisible();
    await expect(colleaguePhone.getButton('Check out')).toBeHidden();
  });

  test('ends with a check-in, whose version reaches the colleague', async ({ phone }) => {
    await phone.getButton('Check in').click();
    await chooseFiles(phone, 'Choose from files', buildTextFile('Návod.txt'));
    await phone.getField('What changed?').fill('Nové chybové kódy');
    await phone.getSheetButton('Check in').click();

    await expect(
      colleaguePhone.getButton(/^Version 2.*Petr Dvořák.*Nové chybové kódy/),
    ).toBeVisible();
    await expect(colleaguePhone.getButton('Check out')).toBeEnabled();
    await expect(phone.getButton('Check out')).toBeEnabled();
  });
});

test.describe('a tap outside the check-in sheet', () => {
  test.beforeEach(async ({ phone, mainSystem }) => {
    const document = await createDocument(mainSystem);
    await phone.signIn('tkral');
    await openDocument(phone, document.name);
    await phone.getButton('Check out').click();
    await phone.getButton('Check in').click();
    await chooseFiles(phone, 'Choose from files', buildTextFile('Návod.txt'));
    await phone.getField('What changed?').fill('Nové chybové kódy');
    await phone.app.click({ position: { x: 100, y: 100 } });
    await expect(phone.getSheet('Discard the new version?')).toBeVisible();
  });

  test('keeps the file and the comment when the user cancels', async ({ phone }) => {
    await phone.getSheetButton('Cancel').click();
    await phone.getSheetButton('Check in').click();

    await expect(phone.getButton(/^Version 2.*Nové chybové kódy/)).toBeVisible();
  });

  test('drops the comment when the user discards', async ({ phone }) => {
    await phone.getSheetButton('Discard').click();
    await phone.getButton('Check in').click();
    await chooseFiles(phone, 'Choose from files', buildTextFile('Ceník.txt'));

    await expect(phone.getField('What changed?')).toHaveValue('');
  });
});

test('a photo is checked in offline and sent on reconnect', async ({ phone, mainSystem }) => {
  const document = await createDocument(mainSystem);
  await phone.signIn('tkral');
  await openDocument(phone, document.name);
  await phone.getButton('Check out').click();
  await phone.getButton('Check in').click();
  await phone.setConnection('offline');
  await phone.getButton('Take photo').click();
  await takePhoto(phone, 'Podepsaný návod');
  await phone.getButton('Check in').click();
  await expect(phone.getButton(/^Version 2.*Waiting to sync/)).toBeVisible();

  await phone.setConnection('wifi');

  await expectServerDocument(mainSystem, document.id, { currentVersion: 2, checkedOutBy: null });
});

test('Fix sends a check-in again after its check-out was released', async ({
  phone,
  mainSystem,
}) => {
  const document = await createDocument(mainSystem);
  await phone.signIn('tkral');
  await openDocument(phone, document.name);
  await phone.getButton('Check out').click();
  await phone.getButton('Check in').click();
  await phone.setConnection('offline');
  await chooseFiles(phone, 'Choose from files', buildTextFile('Návod.txt'));
  await phone.getSheetButton('Check in').click();
  await phone.getButton('Back').click();
  await openSyncStatus(phone);
  await mainSystem.integration.delete(`/documents/${document.id}/checkout`);
  await phone.setConnection('wifi');

  await phone.getButton('Fix').click();
  await phone.getButton('Send again').click();

  await expectServerDocument(mainSystem, document.id, { currentVersion: 2, checkedOutBy: null });
});

test.describe('in a folder with an empty subfolder', () => {
  let subfolderId: string;

  test.beforeEach(async ({ phone, mainSystem }) => {
    subfolderId = randomUUID();
    await mainSystem.upsert('folders', {
      id: subfolderId,
      parentId: 'site-photos',
      name: subfolderId,
    });
    await phone.signIn('tkral');
    await phone.openTab('Documents');
    await phone.getButton(/^Site photos/).click();
  });

  test('a file becomes a new document in the open folder', async ({ phone }) => {
    await phone.getText(subfolderId).click();

    await phone.getButton('Add document').click();
    await chooseFiles(phone, 'Choose from files', buildTextFile('Zápis z porady.txt'));

    await expect(phone.getButton(/^Zápis z porady\.txt Version 1.*On this phone/)).toBeVisible();
  });

  test('no file can be added until the opened folder has loaded', async ({ phone }) => {
    await expect(phone.getText(subfolderId)).toBeVisible();
    await expect(phone.getButton('Add document')).toBeVisible();

    await phone.setDatabaseState('stalled');
    await phone.getText(subfolderId).click();

    await expect(phone.getButton('Add document')).toBeHidden();
  });
});

test('the breadcrumbs lead back up the folder tree', async ({ phone }) => {
  await phone.signIn('mhorak');
  await phone.openTab('Documents');
  await phone.getButton(/^Contracts/).click();
  await phone.getButton(/^Suppliers/).click();

  await phone.getButton('Contracts').click();

  await expect(phone.getText('Rámcová smlouva.pdf')).toBeVisible();
});

test('an opened PDF stays readable offline after a restart', async ({ phone }) => {
  await phone.signIn('mhorak');
  await openDocument(phone, 'Rámcová smlouva.pdf');
  await phone.getButton('Open').click();
  await expect(phone.getText('Page 1 of 2')).toBeVisible();

  await phone.setConnection('offline');
  await phone.restart();
  await openDocument(phone, 'Rámcová smlouva.pdf');
  await phone.getButton('Open').click();

  await expect(phone.getText('Page 1 of 2')).toBeVisible();
});

test('the share sheet gets the name with its accents', async ({ phone }) => {
  await phone.signIn('mhorak');
  await openDocument(phone, 'Ceník 2027.pdf');

  await phone.getButton('Share').click();

  await expect(phone.deviceLog).toContainText('Share sheet: Ceník 2027.pdf');
});

test('a file without a preview opens in another app', async ({ phone }) => {
  await phone.signIn('mhorak');
  await openDocument(phone, 'Náhradní díly.csv');

  await phone.getButton('Open').click();
  await phone.getButton('Open in another app').click();

  await expect(phone.deviceLog).toContainText('Opened in another app: Náhradní díly.csv');
});

test('a user who may only read is offered no check-out', async ({ phone }) => {
  await phone.signIn('mhorak');

  await openDocument(phone, 'Working with refrigerants.pdf');

  await expect(phone.getButton('Open')).toBeVisible();
  await expect(phone.getButton('Check out')).toBeHidden();
});
