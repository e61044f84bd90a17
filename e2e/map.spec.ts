import { openMapOfSites } from './support/fieldWork';
import { expect, test } from './support/fixtures';

/** 1.4 km north of the preview's own position. */
const SITE = { lat: 49.19522, lng: 16.60796 };
const NEARBY_SITE = { lat: 49.21, lng: 16.61 };
const DISTANT_SITE = { lat: 50.088, lng: 14.42 };

test.describe("on one record's map", () => {
  test.beforeEach(async ({ phone, mainSystem }) => {
    const order = await mainSystem.createRecord('order-1', { values: { site: SITE } });
    await phone.signIn('tkral');
    await phone.openRecord(order);
    await phone.getButton('Map').click();
  });

  test('the pin shows with a notice when there are no tiles', async ({ phone }) => {
    await expect(phone.getButton('Heat pump inspection')).toBeInViewport();
    await expect(phone.getText('The street map is not available')).toBeVisible();
  });

  test("the card gives the distance from the user's position", async ({ phone }) => {
    await expect(phone.getText('1.4 km away')).toBeVisible();
  });

  test('Navigate opens the position in another app', async ({ phone }) => {
    await phone.getButton('Navigate').click();

    await expect(phone.deviceLog).toContainText('geo:49.195220,16.607960');
  });

  test("the map moves to the user's position", async ({ phone }) => {
    await phone.getButton('Show my position').click();

    await expect(phone.app.getByRole('img', { name: 'Your position' })).toBeInViewport();
  });

  test('dragging pans the map', async ({ phone }) => {
    const pin = phone.getButton('Heat pump inspection');
    await pin.hover();
    const { x, y } = (await pin.boundingBox())!;

    await phone.page.mouse.move(x - 100, y - 100);
    await phone.page.mouse.down();
    await phone.page.mouse.move(x, y - 100, { steps: 10 });

    await expect.poll(async () => (await pin.boundingBox())!.x).toBeGreaterThan(x + 50);
  });
});

test('tapping a cluster zooms in to its pins', async ({ phone, mainSystem }) => {
  const orders = await openMapOfSites(phone, mainSystem, [SITE, NEARBY_SITE, DISTANT_SITE]);

  await phone.getButton('2 records here').click();

  await expect(phone.getButton(orders[0].title)).toBeInViewport();
  await expect(phone.getButton(orders[1].title)).toBeInViewport();
});

test("a pin's card opens its record", async ({ phone, mainSystem }) => {
  const orders = await openMapOfSites(phone, mainSystem, [SITE, NEARBY_SITE, DISTANT_SITE]);

  await phone.getButton(orders[2].title).click();
  await phone.getButton('Open record').click();

  await expect(phone.getHeading(orders[2].title)).toBeVisible();
});

test('Nearest selects the record nearest to the user', async ({ phone, mainSystem }) => {
  const orders = await openMapOfSites(phone, mainSystem, [DISTANT_SITE, SITE, NEARBY_SITE]);

  await phone.getButton('Nearest').click();

  await expect(phone.getText(`${orders[1].key} · 1.4 km away`)).toBeVisible();
});

test('the card pages through records at one position', async ({ phone, mainSystem }) => {
  await openMapOfSites(phone, mainSystem, [SITE, SITE]);

  await phone.getButton('2 records here').click();
  await phone.getButton('Next record').click();

  await expect(phone.getText('2 of 2 at this place')).toBeVisible();
});

test('Navigate follows a change of the selected position', async ({ phone, mainSystem }) => {
  const [order] = await openMapOfSites(phone, mainSystem, [DISTANT_SITE]);
  await expect(phone.getButton('Navigate')).toBeVisible();

  await mainSystem.updateRecord(order.id, { values: { site: SITE } });
  await expect(phone.getText('1.4 km away')).toBeVisible();
  await phone.getButton('Navigate').click();

  await expect(phone.deviceLog).toContainText('geo:49.195220,16.607960');
});

test('deleting the selected record ends the selection', async ({ phone, mainSystem }) => {
  const [order] = await openMapOfSites(phone, mainSystem, [SITE, DISTANT_SITE]);
  await phone.getButton(order.title).click();
  await expect(phone.getButton('Navigate')).toBeVisible();

  await mainSystem.updateRecord(order.id, { deleted: true });

  await expect(phone.getButton('Nearest')).toBeVisible();
});
