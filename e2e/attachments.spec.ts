import { createCanvas } from '@napi-rs/canvas';
import {
  buildTextFile,
  chooseFiles,
  DEMO_ORDER,
  downloadAttachments,
  openAttachments,
  openNewRecordAttachments,
  takePhoto,
  UPLOAD_URL,
} from './support/files';
import { expect, test } from './support/fixtures';
import { buildOrientedPhotos, measurePhoto, UPRIGHT_LETTER } from './support/orientedPhotos';

test('acceptance check 6: Photo attachment', async ({ phone, mainSystem }) => {
  const record = await openNewRecordAttachments(phone, mainSystem);

  await phone.getButton('Add photo').click();
  await takePhoto(phone, 'Žádost č1.jpg');
  await phone.getButton('Save photo').click();

  await expect(phone.getButton(/^Žádost č1\.jpg Uploaded/)).toBeVisible();
  const [storedFile] = await downloadAttachments(mainSystem, record.id);
  expect(storedFile.fileName).toBe('Žádost č1.jpg');
  expect(await measurePhoto(storedFile.content)).toMatchObject({ width: 1440, height: 1920 });
});

test('photos of all eight EXIF orientations are stored upright', async ({ phone, mainSystem }) => {
  const record = await openNewRecordAttachments(phone, mainSystem);

  await chooseFiles(phone, 'Add file', buildOrientedPhotos());

  // Resizing eight 12-megapixel photos can exceed the default timeout on a busy machine.
  await expect(phone.getText(/^Uploaded/)).toHaveCount(8, { timeout: 60_000 });
  const storedFiles = await downloadAttachments(mainSystem, record.id);
  expect(await Promise.all(storedFiles.map(file => measurePhoto(file.content)))).toEqual([
    ...Array(4).fill({ width: 1920, height: 1440, letter: UPRIGHT_LETTER }),
    ...Array(4).fill({ width: 1440, height: 1920, letter: UPRIGHT_LETTER }),
  ]);
});

test('a small photo is not enlarged', async ({ phone, mainSystem }) => {
  const record = await openNewRecordAttachments(phone, mainSystem);
  const buffer = createCanvas(640, 480).encodeSync('jpeg');

  await chooseFiles(phone, 'Add file', { name: 'small.jpg', mimeType: 'image/jpeg', buffer });

  await expect(phone.getText(/^Uploaded/)).toBeVisible();
  const [storedFile] = await downloadAttachments(mainSystem, record.id);
  expect(await measurePhoto(storedFile.content)).toMatchObject({ width: 640, height: 480 });
});

test('several photos taken offline survive a restart and upload on reconnect', async ({
  phone,
  mainSystem,
}) => {
  const record = await openNewRecordAttachments(phone, mainSystem);
  await phone.setConnection('offline');
  await phone.getButton('Add photo').click();
  await takePhoto(phone, 'Před opravou');
  await phone.getButton('Save and next').click();
  await takePhoto(phone, 'Po opravě');
  await phone.getButton('Save photo').click();
  await expect(phone.getButton(/\.jpg Waiting to sync$/)).toHaveCount(2);

  await phone.restart();
  await phone.setConnection('wifi');

  await mainSystem.expectRecord(record.id, {
    attachments: [{ fileName: 'Před opravou.jpg' }, { fileName: 'Po opravě.jpg' }],
  });
});

test('a photo added in the record form is sent when the form is saved', async ({
  phone,
  mainSystem,
}) => {
  const record = await openNewRecordAttachments(phone, mainSystem);
  await phone.getButton('Edit').click();
  await phone.getButton('Add photo').click();
  await takePhoto(phone, 'Štítek');
  await phone.getField('Caption').fill('Rating plate');
  await phone.getButton('Save photo').click();

  await phone.getButton('Save').click();

  await mainSystem.expectRecord(record.id, {
    attachments: [{ fileName: 'Štítek.jpg', caption: 'Rating plate' }],
  });
});

test('a file over 25 MB is refused, and the other chosen file is added', async ({
  phone,
  mainSystem,
}) => {
  await openNewRecordAttachments(phone, mainSystem);
  const video = {
    name: 'Video.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.alloc(25 * 1024 * 1024 + 1),
  };

  await chooseFiles(phone, 'Add file', [video, buildTextFile('Poznámky.txt')]);

  await expect(phone.getText('“Video.mp4” is over the 25 MB limit')).toBeVisible();
  await expect(phone.getButton(/Uploaded/)).toHaveText([/Poznámky\.txt/]);
});

test('a failed upload is retried from its tile', async ({ phone, mainSystem }) => {
  await openNewRecordAttachments(phone, mainSystem);
  await phone.page.route(
    UPLOAD_URL,
    route => route.fulfill({ status: 422, json: { code: 'hash_mismatch', message: '' } }),
    { times: 1 },
  );
  await chooseFiles(phone, 'Add file', buildTextFile('Poznámky.txt'));

  await phone.getButton('Retry').click();

  await expect(phone.getText(/^Uploaded/)).toBeVisible();
});

test('the chosen flash mode is used, also for a retake', async ({ phone, mainSystem }) => {
  await openNewRecordAttachments(phone, mainSystem);
  await phone.getButton('Add photo').click();

  await phone.getButton('Flash auto').click();
  await takePhoto(phone, 'First');
  await phone.getButton('Retake').click();
  await takePhoto(phone, 'Second');

  await expect(phone.deviceLog.getByText('Photo taken, flash on')).toHaveCount(2);
});

test('a denied camera permission leads to the settings', async ({ phone, mainSystem }) => {
  await openNewRecordAttachments(phone, mainSystem);
  await phone.setPermission('Camera', 'denied');

  await phone.getButton('Add photo').click();
  await phone.getButton('Open settings').click();

  await expect(phone.deviceLog).toContainText(/settings/i);
});

test('a double tap zooms into a photo', async ({ phone }) => {
  await phone.signIn('jnovakova');
  await openAttachments(phone, DEMO_ORDER);
  await phone.getButton(/^Výrobní štítek/).click();
  const photo = phone.getField('Rating plate');
  await expect(photo).toHaveCSS('width', '390px');

  // With the timers paused, a stall cannot exceed the gesture's limits on duration and delay.
  await phone.page.clock.pauseAt(Date.now() + 60_000);
  await photo.dblclick({ delay: 30 });
  await phone.page.clock.resume();

  await expect.poll(async () => (await photo.boundingBox())!.width).toBeGreaterThan(2 * 390);
});
