import type { Route } from '@playwright/test';
import { DEMO_PASSWORD } from '../dev/demo/users';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { createCustomerAgenda, openAgenda } from './support/records';

function getDaysAgo(dayCount: number) {
  return new Date(Date.now() - dayCount * 86_400_000).toISOString();
}

async function expectRows(phone: Phone, titles: string[]) {
  await expect(phone.getButton(/ C-\d+/)).toHaveText(titles.map(title => new RegExp(`^${title}`)));
}

test.describe('with three records', () => {
  let pumpKey: string;

  test.beforeEach(async ({ phone, mainSystem }) => {
    const { user, createCustomer } = await createCustomerAgenda(mainSystem);
    await createCustomer({
      title: 'Žádost o převod',
      status: 'active',
      ownerId: user.id,
      updatedAt: getDaysAgo(1),
    });
    await createCustomer({ title: 'Dílna', status: 'prospect', updatedAt: getDaysAgo(3) });
    ({ key: pumpKey } = await createCustomer({
      title: 'Čerpadla',
      status: 'inactive',
      updatedAt: getDaysAgo(20),
    }));
    await phone.signIn(user.systemLogin);
    await openAgenda(phone, 'Customers');
  });

  test('the search ignores case and accents', async ({ phone }) => {
    await phone.getField('Search this agenda').fill('ZADOST');

    await expectRows(phone, ['Žádost o převod']);
  });

  test('the search finds a record by part of its key', async ({ phone }) => {
    await phone.getField('Search this agenda').fill(pumpKey.slice(-6));

    await expectRows(phone, ['Čerpadla']);
  });

  test('the status filter accepts several statuses', async ({ phone }) => {
    await phone.getButton('Status').click();
    await phone.app.getByRole('checkbox', { name: 'Prospect' }).click();
    await phone.app.getByRole('checkbox', { name: 'Inactive' }).click();
    await phone.getButton('Show records').click();

    await expectRows(phone, ['Dílna', 'Čerpadla']);
  });

  test('the owner filter shows the records of one user until it is cleared', async ({ phone }) => {
    await phone.getButton('Owner').click();
    await phone.getSheet('Owner').getByRole('radio', { name: /You$/ }).click();
    await expectRows(phone, ['Žádost o převod']);

    await phone.getButton('Clear Owner: Me').click();

    await expectRows(phone, ['Žádost o převod', 'Dílna', 'Čerpadla']);
  });

  test('the date filter selects by the last change', async ({ phone }) => {
    await phone.getButton('Date').click();
    await phone.getButton('Last 7 days').click();

    await expectRows(phone, ['Žádost o převod', 'Dílna']);
  });

  test('filters that match nothing can be cleared at once', async ({ phone }) => {
    await phone.getButton('Date').click();
    await phone.getButton('From').click();
    await phone.getSheet('From').getByRole('button', { name: 'Today', exact: true }).click();
    await phone.getButton('Show records').click();

    await phone.getButton('Clear filters').click();

    await expectRows(phone, ['Žádost o převod', 'Dílna', 'Čerpadla']);
  });

  test('sorting by title orders accented letters with their base letters', async ({ phone }) => {
    await phone.getButton('Sort').click();
    await phone.app.getByRole('radio', { name: 'By title' }).click();

    await expectRows(phone, ['Čerpadla', 'Dílna', 'Žádost o převod']);
  });
});

test('scrolling loads further pages up to the last record', async ({ phone }) => {
  await phone.signIn('jnovakova');
  await openAgenda(phone, 'Service orders');
  await phone.getButton(/ SO-/).first().hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 10_000);
    await expect(phone.getText(/^SO-\d{4}-0001/)).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

test('pull to refresh starts a sync', async ({ phone, mainSystem }) => {
  const { user, createCustomer } = await createCustomerAgenda(mainSystem);
  // A silent socket leaves the gesture as the only trigger.
  await phone.page.routeWebSocket('**/live', () => {});
  await phone.restart();
  await phone.signIn(user.systemLogin);
  await openAgenda(phone, 'Customers');
  await createCustomer({ title: 'Dílna' });
  await expect(phone.getText('No records yet')).toBeVisible();

  await phone.pullToRefresh();

  await expectRows(phone, ['Dílna']);
});

test('a record search without matches can be pulled to refresh', async ({ phone, mainSystem }) => {
  const { user, createCustomer } = await createCustomerAgenda(mainSystem);
  await phone.page.routeWebSocket('**/live', () => {});
  await phone.restart();
  await phone.signIn(user.systemLogin);
  await phone.getField('Search all records').fill('dilna');
  await expect(phone.getHeading('Nothing found')).toBeVisible();
  await createCustomer({ title: 'Dílna' });

  await phone.pullToRefresh();

  await expectRows(phone, ['Dílna']);
});

test.describe('during the first sync, a search without cached matches', () => {
  let searchRoute: Promise<Route>;

  test.beforeEach(async ({ phone }) => {
    await phone.page.route('**/changes?*since=*', route => route.abort());
    await phone.submitCredentials('jnovakova', DEMO_PASSWORD);
    await expect(phone.getText(/^\d+ of \d+/)).toBeVisible();
    searchRoute = new Promise(resolve => void phone.page.route('**/records?*q=*', resolve));
    await phone.getField('Search all records').fill('no such record');
  });

  test('is loading while the server searches', async ({ phone }) => {
    await searchRoute;

    await expect(phone.app.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await expect(phone.getHeading('Nothing found')).toBeHidden();
  });

  test('has no results when the server has none', async ({ phone }) => {
    await (await searchRoute).continue();

    await expect(phone.getHeading('Nothing found')).toBeVisible();
  });

  test('has no results when the request fails', async ({ phone }) => {
    await (await searchRoute).abort();

    await expect(phone.getHeading('Nothing found')).toBeVisible();
  });
});
