import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { expect, type Page } from '@playwright/test';

const SCREEN_HEIGHT = 844;
const GAP = 12;
/** Time for layout passes and animations after a change of screen or variant. */
const LAYOUT_DELAY_MS = 400;

const DEFAULT_VARIANT = { isDark: false, language: 'en', width: 390, textSize: '100%' };

/** Covers every pair of colour scheme, language and width, and then large text. */
const VARIANTS = [
  { ...DEFAULT_VARIANT, width: 430 },
  { ...DEFAULT_VARIANT, width: 430, language: 'cs', isDark: true },
  { ...DEFAULT_VARIANT, width: 320, language: 'cs' },
  { ...DEFAULT_VARIANT, width: 320, isDark: true },
  { ...DEFAULT_VARIANT, textSize: '135%' },
];

async function applyVariant(
  page: Page,
  { isDark, language, width, textSize }: typeof DEFAULT_VARIANT,
) {
  await page.emulateMedia({ colorScheme: isDark ? 'dark' : 'light' });
  await page.getByLabel('System language').selectOption(language);
  await page.getByLabel('Screen width').selectOption(String(width));
  await page.getByLabel('Text size').selectOption(textSize);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

export async function checkAccessibility(page: Page, sceneName: string) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const { violations } = await new AxeBuilder({ page })
    .include('#app')
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // Concerns scrolling a browser region by keyboard. A phone's screen reader scrolls by gesture.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
  );
  expect.soft(findings, `axe violations in scene ${sceneName}`).toEqual([]);
}

/** Saves one picture with the current screen in each variant, side by side. */
export async function saveScreenshotSheet(page: Page, filePath: string) {
  const sheetWidth = VARIANTS.reduce((sum, { width }) => sum + width + GAP, GAP);
  const canvas = createCanvas(sheetWidth, SCREEN_HEIGHT + 2 * GAP);
  const context = canvas.getContext('2d');
  context.fillStyle = '#8895a7';
  context.fillRect(0, 0, canvas.width, canvas.height);

  let left = GAP;
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    context.drawImage(await loadImage(await page.locator('#app').screenshot()), left, GAP);
    left += variant.width + GAP;
  }
  await applyVariant(page, DEFAULT_VARIANT);

  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, await canvas.encode('png'));
}
