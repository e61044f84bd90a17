import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView, TextInput } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Agenda } from '../../api/generated';
import { AttachmentList } from '../../components/attachments/AttachmentList';
import { useSyncRefreshControl } from '../../components/sync/useSyncRefreshControl';
import { Banner, Button, Screen, ScreenHeader, ScrollContent } from '../../components/ui';
import { WorkflowHistory } from '../../components/workflow/WorkflowHistory';
import { useHasRight } from '../../hooks/useUsers';
import type { AssignedTask } from '../../types/tasks';
import { findRecordDifferences } from '../../utils/recordDifferences';
import { CommentField } from './CommentField';
import { DecisionButtons } from './DecisionButtons';
import { DecisionNotice } from './DecisionNotice';
import { RecordChanges } from './RecordChanges';
import { TaskHeader } from './TaskHeader';
import { TaskRecord } from './TaskRecord';
import { useTaskDecision } from './useTaskDecision';

interface TaskDetailProps {
  task: AssignedTask;
  agenda: Agenda;
}

export function TaskDetail({ task, agenda }: TaskDetailProps): ReactElement {
  const { t } = useTranslation('workflow');
  const { record } = task;
  const scrollViewRef = useRef<ScrollView>(null);
  const commentRef = useRef<TextInput>(null);
  const refreshControl = useSyncRefreshControl();
  const isMotionReduced = useReducedMotion();
  const hasRight = useHasRight('tasks:act');
  const decision = useTaskDecision(task, { onCommentMissing: focusComment });
  // A sync can change the record while it is on screen, outside the part that the user is reading.
  const [openedRecord] = useState(record);
  const [reviewedRecord, setReviewedRecord] = useState(record);
  const needsReview = findRecordDifferences(reviewedRecord, record).length > 0;
  const isOpen = task.state === 'open';
  const canDecide = isOpen && hasRight;

  function focusComment(): void {
    commentRef.current?.focus();
    scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }

  function reviewChanges(): void {
    setReviewedRecord(record);
    scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  const buttons = needsReview ? (
    <Button grow icon="git-compare-outline" label={t('changes.review')} onPress={reviewChanges} />
  ) : (
    <DecisionButtons task={task} decision={decision} />
  );

  return (
    <Screen header={<ScreenHeader title={t('detail.title')} />} footer={canDecide && buttons}>
      <ScrollContent ref={scrollViewRef} refreshControl={refreshControl}>
        <TaskHeader task={task} />
        <DecisionNotice task={task} />
        {isOpen && !hasRight && <Banner icon="lock-closed-outline" message={t('notice.noRight')} />}
        {isOpen && (
          <RecordChanges
            oldRecord={task.change?.baseRecord ?? openedRecord}
            record={record}
            agenda={agenda}
          />
        )}
        <TaskRecord record={record} agenda={agenda} />
        <WorkflowHistory record={record} excludedTaskId={isOpen ? task.id : undefined} />
        <AttachmentList record={record} />
        {canDecide && (
          <CommentField
            ref={commentRef}
            value={decision.comment}
            onChangeText={decision.changeComment}
            placeholder={t('comment.placeholder')}
            error={decision.commentError}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
