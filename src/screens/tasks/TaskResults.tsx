import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncRefreshControl } from '../../components/sync/useSyncRefreshControl';
import { EmptyState, NoResults, QueryState, ScrollContent } from '../../components/ui';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTaskList } from '../../hooks/useTasks';
import type { TaskFilter } from '../../types/tasks';
import { TaskList } from './TaskList';

const EMPTY_STATES = {
  downloading: { icon: 'cloud-download-outline', tone: 'blue' },
  open: { icon: 'checkmark-done-outline', tone: 'green' },
  done: { icon: 'file-tray-outline', tone: 'gray' },
} as const;

function NoTasks({ segment }: { segment: 'open' | 'done' }): ReactElement {
  const { t } = useTranslation('workflow');
  const variant = useSyncStatus().firstSync ? 'downloading' : segment;
  return (
    <EmptyState
      {...EMPTY_STATES[variant]}
      title={t(`empty.${variant}.title`)}
      message={t(`empty.${variant}.message`)}
    />
  );
}

export const TaskResults = memo(({ isOpen, search }: TaskFilter): ReactElement => {
  const query = useTaskList({ isOpen, search });
  const refreshControl = useSyncRefreshControl();
  if (query.data?.length === 0) {
    return (
      <ScrollContent refreshControl={refreshControl} isCentered>
        {search ? (
          <NoResults searchText={search} />
        ) : (
          <NoTasks segment={isOpen ? 'open' : 'done'} />
        )}
      </ScrollContent>
    );
  }
  return <QueryState query={query}>{tasks => <TaskList tasks={tasks} query={query} />}</QueryState>;
});
