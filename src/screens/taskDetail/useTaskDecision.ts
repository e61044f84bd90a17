import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ui';
import { useLocalWrite } from '../../components/useLocalWrite';
import { useAccount } from '../../context/AccountContext';
import { useDraft } from '../../hooks/useDraft';
import { getCommentDraftId } from '../../repositories/drafts';
import type { TaskDecision } from '../../types/changes';
import type { AssignedTask } from '../../types/tasks';
import { decideTask, TaskDecisionError } from '../../usecases/decideTask';

export interface DecisionControls {
  comment: string;
  commentError: string | undefined;
  changeComment: (comment: string) => void;
  submitDecision: (state: TaskDecision['state'], targetUserId?: string) => void;
}

/** Holds the comment, which survives leaving the screen, and opens the next task after a decision. */
export function useTaskDecision(
  task: AssignedTask,
  { onCommentMissing }: { onCommentMissing: () => void },
): DecisionControls {
  const { t } = useTranslation(['workflow', 'common']);
  const account = useAccount();
  const navigation = useNavigation();
  const showToast = useToast();
  const draft = useDraft<string>(getCommentDraftId(task.id));
  const discard = useLocalWrite(draft.discardDraft);
  const [typedComment, setTypedComment] = useState<string>();
  const [missingCommentError, setMissingCommentError] = useState<Error | null>(null);
  const comment =
    typedComment ?? draft.restoredDraft?.content ?? task.change?.payload.comment ?? '';

  const { mutate } = useMutation({
    mutationFn: (decision: TaskDecision) =>
      draft.submitDraft(() =>
        decideTask(account, { ...decision, taskId: task.id, baseRecord: task.record }),
      ),
    onSuccess(nextTaskId, { state }) {
      showToast(`${t(`state.${state}`)}: ${task.record.title}`);
      // The user may have left during the write.
      if (navigation.isFocused()) {
        navigation.dispatch(
          nextTaskId
            ? StackActions.replace('TaskDetail', { taskId: nextTaskId })
            : StackActions.pop(),
        );
      }
    },
    onError(error) {
      // `task_closed` needs no message: it is a second tap, or the screen shows who closed the task.
      if (!(error instanceof TaskDecisionError)) {
        showToast(t('common:errors.saveFailed'), 'error');
      } else if (error.code === 'comment_required') {
        setMissingCommentError(error);
      }
    },
  });

  // An effect, so that the error line is already rendered when the screen scrolls to it.
  const reportMissingComment = useEffectEvent(onCommentMissing);
  useEffect(() => {
    if (missingCommentError) {
      reportMissingComment();
    }
  }, [missingCommentError]);

  return {
    comment,
    commentError: missingCommentError ? t('comment.required') : undefined,
    changeComment(text) {
      setTypedComment(text);
      setMissingCommentError(null);
      if (text.trim()) {
        draft.saveDraft(text);
      } else {
        // An empty draft would count as unsaved work at sign-out.
        discard.mutate();
      }
    },
    submitDecision: (state, targetUserId) =>
      mutate({ state, comment, targetUserId: targetUserId ?? null }),
  };
}
