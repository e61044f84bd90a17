import type { ChangeKindName, RecordChangeKindName } from '../../types/changes';
import { agendaActionKind } from './agendaAction';
import type { ChangeKind } from './changeKind';
import { checkInKind } from './checkIn';
import { createDocumentKind } from './createDocument';
import { taskActionKind } from './taskAction';
import { transferKind } from './transfer';
import { uploadKind } from './upload';

/** The kinds with a request of their own. Record changes travel in batches: see recordChanges.ts. */
export type SingleChangeKindName = Exclude<ChangeKindName, RecordChangeKindName>;

const CHANGE_KINDS: { [Kind in SingleChangeKindName]: ChangeKind<Kind> } = {
  agendaAction: agendaActionKind,
  taskAction: taskActionKind,
  transfer: transferKind,
  upload: uploadKind,
  createDocument: createDocumentKind,
  checkIn: checkInKind,
};

export function getChangeKind<Kind extends SingleChangeKindName>(name: Kind): ChangeKind<Kind> {
  return CHANGE_KINDS[name];
}
