import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig<{ screenshotDirectory: string }>(baseConfig, {
  testDir: 'scenes',
  outputDir: `../${baseConfig.outputDir}`,
  timeout: 600_000,
  use: { screenshotDirectory: 'screenshots' },
});
