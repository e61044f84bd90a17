import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkflowTask } from '../../api/generated';
import { useEntityChanges } from '../../hooks/useChanges';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserName } from '../../hooks/useUsers';
import { sortTaskHistory } from '../../utils/taskDates';
import type { RecordViewProps } from '../records/recordViewProps';
import { PendingBadge } from '../records/SyncIndicators';
import { Card, Section, TimelineRow } from '../ui';

interface WorkflowHistoryProps extends Pick<RecordViewProps, 'record'> {
  /** A task that the screen already shows. */
  excludedTaskId?: string;
}

function HistoryEntry({
  task,
  isUnsynced,
}: {
  task: WorkflowTask;
  isUnsynced: boolean;
}): ReactElement {
  const { t } = useTranslation('workflow');
  const { formatTimeOrDate } = useFormatters();
  const getUserName = useUserName();
  const name = getUserName(task.assigneeId);
  const targetName = task.targetUserId && getUserName(task.targetUserId);
  const isDecided = task.state !== 'open' && task.state !== 'withdrawn';
  const details = [
    task.step,
    !isDecided && name,
    targetName && t('history.forwardedTo', { name: targetName }),
  ];

  return (
    <TimelineRow
      title={t(`history.${task.state}`, { name })}
      subtitle={[
        details.filter(Boolean).join(' · '),
        task.comment ? t('quotedComment', { comment: task.comment }) : '',
      ]}
      time={formatTimeOrDate(task.actedAt ?? task.createdAt)}
      personName={isDecided ? name : undefined}
      icon={task.state === 'open' ? 'hourglass-outline' : 'arrow-undo-outline'}
      tone={isDecided ? undefined : 'gray'}
      badge={isUnsynced && <PendingBadge />}
    />
  );
}

export function WorkflowHistory({
  record,
  excludedTaskId,
}: WorkflowHistoryProps): ReactElement | null {
  const { t } = useTranslation('workflow');
  const { data: changes = [] } = useEntityChanges(record.id);
  const unsyncedTaskIds = changes.flatMap(change =>
    change.kind === 'taskAction' && change.state !== 'undone' ? [change.payload.taskId] : [],
  );
  const tasks = sortTaskHistory(record.tasks).filter(task => task.id !== excludedTaskId);
  if (tasks.length === 0) {
    return null;
  }
  return (
    <Section title={t('history.title')}>
      <Card>
        {tasks.map(task => (
          <HistoryEntry key={task.id} task={task} isUnsynced={unsyncedTaskIds.includes(task.id)} />
        ))}
      </Card>
    </Section>
  );
}
