import { z } from 'zod';

const optionalText = z.string().nullish();

/** The part of a change that its author entered, in the shape of an event's `newValues`. */
export const userInputSchema = z.object({
  title: optionalText,
  status: optionalText,
  values: z.record(z.string(), z.unknown()).optional(),
  date: optionalText,
  note: optionalText,
  comment: optionalText,
  name: optionalText,
  fileName: optionalText,
  caption: optionalText,
});

export type UserInput = z.infer<typeof userInputSchema>;
