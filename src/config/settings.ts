import { z } from 'zod';

export const PHOTO_QUALITIES = ['standard', 'reduced', 'low'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** A missing or unknown stored value falls back to its default without affecting the others. */
export const settingsSchema = z.object({
  isWifiOnly: z.boolean().catch(false),
  photoQuality: z.enum(PHOTO_QUALITIES).catch('standard'),
  appearance: z.enum(APPEARANCES).catch('system'),
  language: z.enum(['system', 'en', 'cs']).catch('system'),
});

export type Settings = z.infer<typeof settingsSchema>;
