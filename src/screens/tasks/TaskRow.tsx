import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Agenda } from '../../api/generated';
import { AgendaIcon } from '../../components/records/AgendaIcon';
import { formatRecordSummary } from '../../components/records/formatRecordSummary';
import { PendingIcon } from '../../components/records/SyncIndicators';
import { CaptionLine, ListRow, StatusLine, Text } from '../../components/ui';
import { TaskBadge } from '../../components/workflow/TaskBadge';
import { useFieldFormatter } from '../../hooks/useFieldFormatter';
import { useFormatters } from '../../hooks/useFormatters';
import type { AssignedTask } from '../../types/tasks';
import { getTaskGroup } from '../../utils/taskDates';

interface TaskRowProps {
  task: AssignedTask;
  agenda: Agenda;
  now: Date;
}

function TaskStatus({ task, now }: Pick<TaskRowProps, 'task' | 'now'>): ReactElement {
  const { formatShortDate, formatTime } = useFormatters();
  const group = getTaskGroup(task, now);
  if (task.dueAt && (group === 'tomorrow' || group === 'later')) {
    return (
      <Text variant="caption" color="textMuted">
        {group === 'tomorrow' ? formatTime(task.dueAt) : formatShortDate(task.dueAt)}
      </Text>
    );
  }
  return <TaskBadge task={task} now={now} />;
}

export const TaskRow = memo(({ task, agenda, now }: TaskRowProps): ReactElement => {
  const { t } = useTranslation('workflow');
  const navigation = useNavigation();
  const { record, change } = task;
  // A date of the record would read as the task's due date.
  const summary = formatRecordSummary(
    useFieldFormatter(),
    record,
    agenda,
    field => field.type !== 'date',
  );
  const isStopped = change !== null && change.state !== 'waiting';

  return (
    <ListRow
      leading={<AgendaIcon agenda={agenda} />}
      title={record.title}
      footer={
        <>
          <CaptionLine
            text={task.step}
            color="textSecondary"
            numberOfLines={2}
            trailing={
              <>
                {change?.state === 'waiting' && <PendingIcon />}
                <TaskStatus task={task} now={now} />
              </>
            }
          />
          {summary.length > 0 && <CaptionLine text={summary.join(' · ')} numberOfLines={1} />}
          {isStopped && (
            <StatusLine
              color="red"
              message={t(task.state === 'open' ? 'list.returned' : 'list.notRecorded')}
            />
          )}
        </>
      }
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    />
  );
});
