import type { Locator } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { openAgenda } from '../support/records';

interface LoadingCase {
  name: string;
  /** Goes to the screen that has the opening control. */
  prepare?: (phone: Phone) => Promise<void>;
  getOpener: (phone: Phone) => Locator;
  expectedText: string;
}

const LOADING_CASES: LoadingCase[] = [
  {
    name: 'record-list',
    getOpener: phone => phone.getButton(/^Customers/),
    expectedText: 'C-',
  },
  {
    name: 'record-detail',
    prepare: phone => phone.getField('Search all records').fill('C-0002'),
    getOpener: phone => phone.getText('Customers · C-0002'),
    expectedText: 'Attachments',
  },
  {
    name: 'record-form',
    prepare: phone => openAgenda(phone, 'Customers'),
    getOpener: phone => phone.getButton('New record'),
    expectedText: 'Photos and files',
  },
  { name: 'tasks', getOpener: phone => phone.getTab('Tasks'), expectedText: 'Overdue' },
  { name: 'documents', getOpener: phone => phone.getTab('Documents'), expectedText: 'Receipts' },
];

for (const { name, prepare, getOpener, expectedText } of LOADING_CASES) {
  test(`${name} shows a skeleton, then a read error that Retry clears`, async ({
    phone,
    captureScene,
    captureLoadingScene,
  }) => {
    await phone.signIn('jnovakova');
    // A sync of another test's writes would repeat the failed reads before Retry does.
    await phone.page.route('**/api/**', () => undefined);
    await prepare?.(phone);
    await expect(getOpener(phone)).toBeVisible();

    await phone.setDatabaseState('stalled');
    await getOpener(phone).click();
    await expect(phone.app.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureLoadingScene(`${name}-loading`);

    await phone.setDatabaseState('failing');
    await expect(phone.getText('This could not be shown')).toBeVisible();
    await captureScene(`${name}-load-error`);

    await phone.setDatabaseState('working');
    await phone.getButton('Retry').click();
    await expect(phone.getText(expectedText).first()).toBeVisible();
  });
}
