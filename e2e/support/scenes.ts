import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { expect } from '@playwright/test';
import * as cs from '../../src/i18n/locales/cs';
import * as en from '../../src/i18n/locales/en';
import { checkAccessibility } from './accessibility';
import { FRAME_MARGIN, type Phone } from './phone';

const TEXTS = { en, cs };

type Texts = (typeof TEXTS)[keyof typeof TEXTS];

export interface Scene {
  name: string;
  /**
   * Shows the scene's confirmation or toast. Those keep the language that they opened in, so this
   * runs once for each variant, with that variant's texts. A confirmation is closed afterwards.
   */
  showOverlay?: (texts: Texts) => Promise<void>;
  /** The scene shows a skeleton. Any other scene is inspected only once its skeletons are gone. */
  isLoading?: boolean;
}

interface Variant {
  colorScheme: 'light' | 'dark';
  language: keyof typeof TEXTS;
  width: number;
  height: number;
  textSize: string;
}

const GAP = 12;
/** Time for layout passes and animations after a change of screen or variant. */
const LAYOUT_DELAY_MS = 400;

const DEFAULT_VARIANT: Variant = {
  colorScheme: 'light',
  language: 'en',
  width: 390,
  height: 844,
  textSize: '100%',
};
const DARK_CZECH_VARIANT: Variant = {
  ...DEFAULT_VARIANT,
  width: 430,
  language: 'cs',
  colorScheme: 'dark',
};

/** Covers every pair of colour scheme, language and width, a short screen and large text. */
const VARIANTS: Variant[] = [
  { ...DEFAULT_VARIANT, width: 430 },
  DARK_CZECH_VARIANT,
  { ...DEFAULT_VARIANT, width: 320, language: 'cs' },
  { ...DEFAULT_VARIANT, width: 320, height: 568, colorScheme: 'dark' },
  { ...DEFAULT_VARIANT, textSize: '135%' },
];

async function applyVariant({ page, panel }: Phone, variant: Variant) {
  await page.setViewportSize({
    ...page.viewportSize()!,
    height: variant.height + 2 * FRAME_MARGIN,
  });
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await panel.getByLabel('System language').selectOption(variant.language);
  await panel.getByLabel('Screen width').selectOption(String(variant.width));
  await panel.getByLabel('Text size').selectOption(variant.textSize);
}

/** Calls `inspect` while `scene` is on screen and laid out. */
async function inspectScene(
  phone: Phone,
  { showOverlay, isLoading }: Scene,
  texts: Texts,
  inspect: () => Promise<void>,
) {
  if (showOverlay) {
    await showOverlay(texts);
    await expect(phone.getSheet().or(phone.toast).first()).toBeVisible();
  }
  await phone.page.waitForTimeout(LAYOUT_DELAY_MS);
  if (!isLoading && (await phone.skeleton.count()) > 0) {
    await expect(phone.skeleton).toHaveCount(0);
    await phone.page.waitForTimeout(LAYOUT_DELAY_MS);
  }
  await inspect();
  if (showOverlay && (await phone.getSheet().isVisible())) {
    await phone.getSheetButton(texts.common.close).first().click();
  }
}

/** Runs axe on `scene` in light mode and English. */
export async function checkScene(phone: Phone, scene: Scene) {
  await inspectScene(phone, scene, en, () => checkAccessibility(phone.page, scene.name));
}

/** Saves one picture of `scene` in each variant, side by side, and runs axe on the dark Czech one. */
export async function saveScreenshotSheet(phone: Phone, scene: Scene, outputDirectory: string) {
  const sheetWidth = VARIANTS.reduce((sum, { width }) => sum + width + GAP, GAP);
  const canvas = createCanvas(sheetWidth, DEFAULT_VARIANT.height + 2 * GAP);
  const context = canvas.getContext('2d');
  context.fillStyle = '#8895a7';
  context.fillRect(0, 0, canvas.width, canvas.height);

  // The toast of an earlier step would cover a part of the scene.
  await phone.page.waitForTimeout(LAYOUT_DELAY_MS);
  await expect(phone.toast).toBeHidden();

  let left = GAP;
  for (const variant of VARIANTS) {
    await applyVariant(phone, variant);
    await inspectScene(phone, scene, TEXTS[variant.language], async () => {
      context.drawImage(await loadImage(await phone.app.screenshot()), left, GAP);
      if (variant === DARK_CZECH_VARIANT) {
        await checkAccessibility(phone.page, scene.name);
      }
    });
    left += variant.width + GAP;
  }
  await applyVariant(phone, DEFAULT_VARIANT);

  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, `${scene.name}.png`), await canvas.encode('png'));
}
