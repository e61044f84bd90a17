import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncedList } from '../../components/sync/SyncedList';
import { CardItem, SectionHeader } from '../../components/ui';
import { useAgendas } from '../../hooks/useAgendas';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { spacing } from '../../theme';
import type { AssignedTask } from '../../types/tasks';
import { getTaskGroup } from '../../utils/taskDates';
import { TaskRow } from './TaskRow';

interface TaskListProps {
  /** Sorted so that the tasks of each group are adjacent. */
  tasks: AssignedTask[];
  query: UseInfiniteQueryResult;
}

export function TaskList({ tasks, query }: TaskListProps): ReactElement {
  const { t } = useTranslation('workflow');
  const { data: agendas } = useAgendas();
  const now = useCurrentTime();
  const groups = tasks.map(task => getTaskGroup(task, now));

  function renderTask({ item, index }: { item: AssignedTask; index: number }): ReactElement {
    const agenda = agendas?.find(({ id }) => id === item.record.agendaId);
    const group = groups[index];
    const isFirst = group !== groups[index - 1];
    const isLast = group !== groups[index + 1];
    return (
      <View style={isLast && styles.lastInGroup}>
        {isFirst && (
          <SectionHeader
            title={t(`group.${group}`)}
            color={group === 'overdue' ? 'red' : undefined}
          />
        )}
        <CardItem isFirst={isFirst} isLast={isLast}>
          {agenda && <TaskRow task={item} agenda={agenda} now={now} />}
        </CardItem>
      </View>
    );
  }

  return (
    <SyncedList
      data={tasks}
      keyExtractor={task => task.id}
      renderItem={renderTask}
      pagedQuery={query}
    />
  );
}

const styles = StyleSheet.create({
  lastInGroup: { paddingBottom: spacing.md },
});
