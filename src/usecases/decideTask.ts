import type { BusinessRecord } from '../api/generated';
import { deleteDraft, getCommentDraftId } from '../repositories/drafts';
import { getAssignedTask, getNextOpenTaskId } from '../repositories/tasks';
import type { Account } from '../sync/account';
import { enqueueChange, getChangeTarget, removeChange } from '../sync/queue';
import type { TaskDecision } from '../types/changes';

type TaskDecisionErrorCode = 'comment_required' | 'target_required' | 'task_closed';

export class TaskDecisionError extends Error {
  readonly code: TaskDecisionErrorCode;

  constructor(code: TaskDecisionErrorCode) {
    super(`Task decision refused with code ${code}`);
    this.code = code;
  }
}

interface DecideTaskInput extends TaskDecision {
  taskId: string;
  /** The record as the user saw it. The server refuses the decision for any other version. */
  baseRecord: BusinessRecord;
}

function validateDecision({ state, comment, targetUserId }: TaskDecision): void {
  if (state === 'rejected' && !comment) {
    throw new TaskDecisionError('comment_required');
  }
  if (state === 'forwarded' && !targetUserId) {
    throw new TaskDecisionError('target_required');
  }
}

/** Queues a decision on an open task, and returns the id of the next open task, if any. */
export async function decideTask(account: Account, input: DecideTaskInput): Promise<string | null> {
  const { taskId, baseRecord, state, targetUserId } = input;
  const decision = { state, targetUserId, comment: input.comment?.trim() || null };
  validateDecision(decision);

  return account.database.transaction(async transaction => {
    const task = await getAssignedTask(transaction, taskId);
    if (task?.state !== 'open') {
      throw new TaskDecisionError('task_closed');
    }
    // A queued decision closes the task, so the change of an open task is a refused one.
    if (task.change) {
      await removeChange(transaction, task.change.id);
    }
    await enqueueChange(transaction, {
      ...getChangeTarget(baseRecord),
      kind: 'taskAction',
      payload: { ...decision, taskId, step: task.step },
      baseRecord,
    });
    await deleteDraft(transaction, getCommentDraftId(taskId));
    return getNextOpenTaskId(transaction, task);
  });
}
