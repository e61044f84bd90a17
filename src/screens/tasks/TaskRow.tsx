import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Agenda } from '../../api/generated';
import { AgendaIcon } from '../../components/records/AgendaIcon';
import { PendingIcon, SyncProblem } from '../../components/records/SyncIndicators';
import { useRecordSummary } from '../../components/records/useRecordSummary';
import { ListRow, Row, Text } from '../../components/ui';
import { TaskBadge } from '../../components/workflow/TaskBadge';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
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
  const summary = useRecordSummary(record, agenda);
  const isStopped = change !== null && change.state !== 'waiting';

  return (
    <ListRow
      leading={<AgendaIcon agenda={agenda} />}
      title={record.title}
      // The status shares only the step's line, so that the title and the summary keep the full width.
      footer={
        <>
          <Row style={styles.stepLine}>
            <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.step}>
              {task.step}
            </Text>
            {change?.state === 'waiting' && <PendingIcon />}
            <TaskStatus task={task} now={now} />
          </Row>
          {summary.length > 0 && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {summary.join(' · ')}
            </Text>
          )}
          {isStopped && (
            <SyncProblem
              message={t(task.state === 'open' ? 'list.returned' : 'list.notRecorded')}
            />
          )}
        </>
      }
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    />
  );
});

const styles = StyleSheet.create({
  stepLine: { minHeight: spacing.xl },
  step: { flex: 1, minWidth: '35%' },
});
