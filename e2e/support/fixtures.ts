import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import { readDevEnvironment } from '../../dev/stack/environment';
import { createIntegrationClient } from '../../dev/stack/integrationClient';
import { MainSystem } from './mainSystem';
import { FRAME_MARGIN, Phone } from './phone';
import { checkScene, saveScreenshotSheet, type Scene } from './scenes';

interface Fixtures {
  mainSystem: MainSystem;
  phone: Phone;
  openSecondPhone: () => Promise<Phone>;
  /** Runs axe on the current screen. Under `npm run screenshots` it also saves its variants. */
  captureScene: (name: string, showOverlay?: Scene['showOverlay']) => Promise<void>;
  /** Like `captureScene`, but does not wait for the skeleton to go. */
  captureLoadingScene: (name: string) => Promise<void>;
  screenshotDirectory: string | undefined;
}

/** A status bar and a gesture bar, measured from the window's edges. */
const SAFE_AREA_INSETS = { top: FRAME_MARGIN + 24, bottom: FRAME_MARGIN + 16 };

async function openPhone(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.goto(process.env.TERENO_E2E_PREVIEW_URL!);
  return new Phone(page);
}

function checkOrSaveScene(phone: Phone, scene: Scene, screenshotDirectory: string | undefined) {
  return screenshotDirectory
    ? saveScreenshotSheet(phone, scene, screenshotDirectory)
    : checkScene(phone, scene);
}

export const test = base.extend<Fixtures>({
  screenshotDirectory: [undefined, { option: true }],

  // Playwright requires a destructuring pattern.
  mainSystem: async ({}, provide) => {
    const { TERENO_INTEGRATION_KEY } = readDevEnvironment();
    await provide(
      new MainSystem(
        createIntegrationClient(process.env.TERENO_E2E_API_URL!, TERENO_INTEGRATION_KEY),
      ),
    );
  },

  phone: async ({ page }, provide) => {
    const uncaughtErrors: (string | undefined)[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack));
    await provide(await openPhone(page));
    expect(uncaughtErrors).toEqual([]);
  },

  openSecondPhone: async ({ browser }, provide) => {
    let context: BrowserContext | undefined;
    await provide(async () => {
      context = await browser.newContext();
      return openPhone(await context.newPage());
    });
    await context?.close();
  },

  captureScene: async ({ phone, screenshotDirectory }, provide) => {
    await provide((name, showOverlay) =>
      checkOrSaveScene(phone, { name, showOverlay }, screenshotDirectory),
    );
  },

  captureLoadingScene: async ({ phone, screenshotDirectory }, provide) => {
    await provide(name => checkOrSaveScene(phone, { name, isLoading: true }, screenshotDirectory));
  },
});

export { expect };
