import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function chooseSetting(phone: Phone, setting: RegExp, option: string) {
  await phone.getButton(setting).click();
  await phone.app.getByRole('radio', { name: option }).click();
}

test.beforeEach(async ({ phone }) => {
  await phone.signIn('lcerna');
  await phone.openTab('More');
});

test('the chosen language applies at once and survives a restart', async ({ phone }) => {
  await chooseSetting(phone, /^Language/, 'Čeština');
  await expect(phone.getButton('Odhlásit se')).toBeVisible();

  await phone.restart();

  await expect(phone.getHeading('Agendy')).toBeVisible();
});

test('the chosen appearance overrides the system colour scheme', async ({ phone }) => {
  const heading = phone.getHeading('More');
  await expect(heading).toHaveCSS('color', 'rgb(29, 40, 58)');

  await chooseSetting(phone, /^Appearance/, 'Dark');

  await expect(heading).toHaveCSS('color', 'rgb(231, 235, 239)');
});

test('the profile lists what the user may do', async ({ phone }) => {
  await phone.getButton('Profile: Lucie Černá').click();

  await expect(phone.getText('View · Take payments')).toBeVisible();
  await expect(phone.getText('No access')).toBeVisible();
});

test('diagnostics go to the share sheet', async ({ phone }) => {
  await phone.getButton('Diagnostics').click();

  await phone.getButton('Share diagnostics').click();

  await expect(phone.deviceLog).toContainText('"systemLogin": "lcerna"');
});

test.describe('with animations', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a sheet closes on a tap outside it, and opens again', async ({ phone }) => {
    await phone.getButton(/^Photo quality/).click();
    await phone.app.getByRole('radio', { name: 'Low' }).hover();

    await phone.app.click({ position: { x: 200, y: 100 } });
    await chooseSetting(phone, /^Photo quality/, 'Low');

    await expect(phone.getButton('Photo quality Low')).toBeVisible();
  });

  test('a sheet closes when it is dragged down', async ({ phone }) => {
    const { mouse } = phone.page;
    await phone.getButton(/^Photo quality/).click();
    await phone.getHeading('Photo quality').hover();

    await mouse.down();
    await mouse.move(200, phone.page.viewportSize()!.height - 20, { steps: 10 });
    await mouse.up();

    await expect(phone.getSheet()).toBeHidden();
  });
});
