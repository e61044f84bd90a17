import { z } from 'zod';
import type { PendingChange } from '../../types/changes';
import { getChangeAttachment } from './describeChange';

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

export function getChangeInput(change: PendingChange): UserInput {
  switch (change.kind) {
    case 'createRecord':
    case 'updateRecord':
      return change.payload;
    case 'agendaAction':
      return { status: change.payload.toStatus };
    case 'taskAction':
      return { comment: change.payload.comment };
    case 'transfer': {
      const { toLocation, toHolderId, date, note } = change.payload;
      return { values: { location: toLocation, holderId: toHolderId }, date, note };
    }
    default:
      return { caption: getChangeAttachment(change)?.caption };
  }
}
