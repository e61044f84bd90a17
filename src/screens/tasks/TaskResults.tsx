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

function EmptyTaskList({ segment }: { segment: 'open' | 'done' }): ReactElement {
  const { t } = useTranslation('workflow');
  const refreshControl = useSyncRefreshControl();
  const variant = useSyncStatus().firstSync ? 'downloading' : segment;
  return (
    <ScrollContent refreshControl={refreshControl} isCentered>
      <EmptyState
        {...EMPTY_STATES[variant]}
        title={t(`empty.${variant}.title`)}
        message={t(`empty.${variant}.message`)}
      />
    </ScrollContent>
  );
}

export const TaskResults = memo(({ isOpen, search }: TaskFilter): ReactElement => {
  const query = useTaskList({ isOpen, search });
  if (query.data?.length === 0) {
    return search ? (
      <NoResults searchText={search} />
    ) : (
      <EmptyTaskList segment={isOpen ? 'open' : 'done'} />
    );
  }
  return <QueryState query={query}>{tasks => <TaskList tasks={tasks} query={query} />}</QueryState>;
});
