import { z } from 'zod';

/** A missing or unknown stored value falls back to its default without affecting the others. */
export const settingsSchema = z.object({
  isWifiOnly: z.boolean().catch(false),
  photoQuality: z.enum(['standard', 'reduced', 'low']).catch('standard'),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  language: z.enum(['system', 'en', 'cs']).catch('system'),
});

export type Settings = z.infer<typeof settingsSchema>;
