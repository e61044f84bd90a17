import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/stack/chromium';

export default defineConfig({
  testDir: 'e2e',
  // Separate per run, so that concurrent runs keep their own failure screenshots.
  outputDir: `test-results/${(process.env.TERENO_E2E_RUN_ID ??= String(process.pid))}`,
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    viewport: { width: 820, height: 888 },
  },
});
