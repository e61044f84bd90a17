import type { WorkflowTask } from '../api/generated';
import type { ChangeWithBase } from './changes';
import type { RecordWithTitles } from './records';

/** A task of the signed-in user. */
export interface AssignedTask extends WorkflowTask {
  record: RecordWithTitles;
  /** The user's decision while it is queued, or after the server refused it. */
  change: ChangeWithBase<'taskAction'> | null;
}

export interface TaskFilter {
  isOpen: boolean;
  search: string;
}
