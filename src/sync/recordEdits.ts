import type {
  ChangeState,
  ChangeWithBase,
  RecordChangeWithBase,
  RecordPatch,
} from '../types/changes';
import { type FlatPatch, flattenPatch } from '../utils/recordPatch';
import { isRecordChange } from './changeKinds/recordChanges';

/**
 * Returns one record's first create, update or delete in `state`, and those queued behind it. The
 * server has applied none of them, so they may be replaced.
 */
export function selectEditsFrom(
  changes: readonly ChangeWithBase[],
  state: Extract<ChangeState, 'invalid' | 'conflict'>,
): RecordChangeWithBase[] {
  const edits = changes.filter(isRecordChange).filter(edit => edit.state !== 'undone');
  const index = edits.findIndex(edit => edit.state === state);
  return index < 0 ? [] : edits.slice(index);
}

export function mergePatches(patches: readonly RecordPatch[]): FlatPatch {
  return patches.reduce<FlatPatch>((merged, patch) => ({ ...merged, ...flattenPatch(patch) }), {});
}
