import type { BusinessRecord } from '../api/generated';
import type { RecordEdit } from './changes';
import type { DisplayedRecord } from './records';

export type ConflictSide = 'mine' | 'theirs';

export interface ConflictField {
  /** `title`, `status` or the key of a field. */
  key: string;
  base: unknown;
  mine: unknown;
  theirs: unknown;
  /** The side that changed the field, or null when both did. */
  preselectedSide: ConflictSide | null;
  /** The user may not write the field, so only their value can be kept. */
  isLocked: boolean;
}

export interface Conflict {
  type: 'fields' | 'deletedByThem' | 'deletedByMe';
  record: DisplayedRecord;
  theirs: BusinessRecord;
  /** The fields in which the two sides differ. */
  fields: ConflictField[];
  edits: RecordEdit[];
  /** The pending edits that the resolution replaces. */
  changeIds: string[];
}
