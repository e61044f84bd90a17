import type { Route } from '@playwright/test';
import {
  buildTextFile,
  chooseFiles,
  DEMO_ORDER,
  DOWNLOAD_URL,
  openAttachments,
  openNewRecordAttachments,
  takePhoto,
  UPLOAD_URL,
} from '../support/files';
import { expect, test } from '../support/fixtures';

const LONG_NAME =
  'Protokol o tlakové zkoušce chladicího okruhu včetně příloh a vyjádření revizního technika.docx';

test('camera', async ({ phone, mainSystem, captureScene }) => {
  await openNewRecordAttachments(phone, mainSystem);
  await captureScene('attachments-empty');

  await phone.setPermission('Camera', 'denied');
  await phone.getButton('Add photo').click();
  await captureScene('camera-permission-blocked');

  await phone.getButton('Close').click();
  await phone.setPermission('Camera', 'ask');
  await phone.panel.getByLabel('Photo subject').selectOption('broken');
  await phone.getButton('Edit').click();
  await phone.getButton('Add photo').click();
  await captureScene('camera-permission');

  await phone.getButton('Enable camera').click();
  await captureScene('camera-failed');

  await phone.panel.getByLabel('Photo subject').selectOption('gauge');
  await phone.getButton('Retry').click();
  await takePhoto(phone, 'Tlakoměr.jpg');
  await phone.getField('Caption').fill('0.6 bar when cold');
  await captureScene('camera-review');

  await phone.getButton('Save and next').click();
  await expect(phone.getText('1 photo saved')).toBeVisible();
  await captureScene('camera');

  await takePhoto(phone, 'Blurred');
  await captureScene('camera-discard', ({ common }) => phone.getButton(common.close).click());

  await phone.getButton('Close').click();
  await phone.getButton('Discard').click();
  await phone.getButton('Tlakoměr.jpg').scrollIntoViewIfNeeded();
  await captureScene('attachments-in-form');
  await captureScene('attachments-remove', () => phone.getButton(/ Tlakoměr\.jpg$/).click());
});

test('toasts', async ({ phone, mainSystem, captureScene }) => {
  await openNewRecordAttachments(phone, mainSystem);
  await phone.setConnection('offline');
  await captureScene('toast-error', async ({ files }) => {
    await chooseFiles(phone, files.addFile, buildTextFile(LONG_NAME, ''));
    await expect(phone.toast).toContainText(files.refusal.empty.replace('{{fileName}}', LONG_NAME));
  });
  await captureScene('toast-success', async ({ files }) => {
    await chooseFiles(phone, files.addFile, buildTextFile('Poznámky.txt'));
    await expect(phone.toast).toContainText(files.filesAdded_one);
  });
});

test('upload states', async ({ phone, mainSystem, captureScene }) => {
  await openNewRecordAttachments(phone, mainSystem);
  await phone.page.route(UPLOAD_URL, route =>
    route.fulfill({ status: 422, json: { code: 'hash_mismatch', message: '' } }),
  );
  await chooseFiles(phone, 'Add file', buildTextFile(LONG_NAME));
  await expect(phone.getText('Not uploaded')).toBeVisible();

  await phone.page.route(UPLOAD_URL, () => undefined);
  await phone.getButton('Add photo').click();
  await takePhoto(phone, 'Žádost č1.jpg');
  await phone.getButton('Save photo').click();
  await phone.getText('Keep offline').scrollIntoViewIfNeeded();
  await captureScene('attachments-uploading');

  await phone.getText(LONG_NAME).click();
  await captureScene('viewer-no-preview');
});

test('grid and viewers', async ({ phone, captureScene }) => {
  await phone.signIn('jnovakova');
  await openAttachments(phone, DEMO_ORDER);
  await expect(phone.app.locator('img')).toHaveCount(2);
  await captureScene('attachments');

  await phone.getButton(/^Výrobní štítek/).click();
  await captureScene('viewer-image');

  await phone.setConnection('offline');
  await phone.getButton('Previous file').click();
  await captureScene('viewer-offline');

  const heldDownloads: Route[] = [];
  await phone.page.route(DOWNLOAD_URL, route => heldDownloads.push(route));
  await phone.setConnection('wifi');
  await expect.poll(() => heldDownloads).toHaveLength(1);
  await captureScene('viewer-downloading');

  await heldDownloads[0].abort();
  await captureScene('viewer-failed');

  await phone.page.unroute(DOWNLOAD_URL);
  await phone.getButton('Retry').click();
  await expect(phone.getText('Page 1 of 2')).toBeVisible();
  await captureScene('viewer-pdf');
});
