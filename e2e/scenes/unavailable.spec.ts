import { openTransferConflict } from '../support/fieldWork';
import { buildTextFile, chooseFiles, openNewRecordAttachments, UPLOAD_URL } from '../support/files';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { openSyncStatus } from '../support/syncStatus';

/** Starts on Sync status. The change is removed only after `buttonName` has opened its screen. */
async function openDiscardedChange(phone: Phone, buttonName: string) {
  await phone.getButton('Discard').click();
  await phone.setDatabaseState('stalled');
  await phone.getSheetButton('Discard').click();
  await phone.getButton(buttonName).click();
  await phone.setDatabaseState('working');
}

test('discarded transfer scene', async ({ phone, mainSystem, captureScene }) => {
  await openTransferConflict(phone, mainSystem);
  await expect(phone.getButton('Confirm transfer')).toBeVisible();
  await phone.getButton('Close').click();
  await phone.getButton('Back').click();
  await openSyncStatus(phone);

  await openDiscardedChange(phone, 'Fix');

  await expect(phone.getHeading('Nothing left to review')).toBeVisible();
  await captureScene('transfer-conflict-resolved');
});

test('discarded file scene', async ({ phone, mainSystem, captureScene }) => {
  await openNewRecordAttachments(phone, mainSystem);
  await phone.page.route(UPLOAD_URL, route =>
    route.fulfill({ status: 422, json: { code: 'hash_mismatch', message: 'sha256 differs.' } }),
  );
  await chooseFiles(phone, 'Add file', buildTextFile('Žádost č1.txt'));
  await expect(phone.getText('Žádost č1.txt').first()).toBeVisible();
  await phone.getButton('Back').click();
  await openSyncStatus(phone);

  await openDiscardedChange(phone, 'View file');

  await expect(phone.getHeading('File not available')).toBeVisible();
  await captureScene('viewer-unavailable');
});
