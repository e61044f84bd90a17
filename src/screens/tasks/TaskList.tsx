import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSyncRefreshControl } from '../../components/sync/useSyncRefreshControl';
import { CardItem, listContentStyle, SectionHeader } from '../../components/ui';
import { useAgendas } from '../../hooks/useAgendas';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { spacing } from '../../theme';
import type { AssignedTask } from '../../types/tasks';
import { getTaskGroup } from '../../utils/taskDates';
import { TaskRow } from './TaskRow';

interface TaskListProps {
  /** Sorted so that the tasks of each group are adjacent. */
  tasks: AssignedTask[];
  onEndReached: () => void;
}

export function TaskList({ tasks, onEndReached }: TaskListProps): ReactElement {
  const { t } = useTranslation('workflow');
  const { data: agendas } = useAgendas();
  const refreshControl = useSyncRefreshControl();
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
    <FlashList
      data={tasks}
      keyExtractor={task => task.id}
      renderItem={renderTask}
      contentContainerStyle={listContentStyle}
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      // The default would keep a new, more urgent task above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  lastInGroup: { paddingBottom: spacing.md },
});
