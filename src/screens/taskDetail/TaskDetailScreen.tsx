import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen, ScreenHeader, SkeletonDetail } from '../../components/ui';
import { useAgenda } from '../../hooks/useAgendas';
import { useAssignedTask } from '../../hooks/useTasks';
import type { RootScreenProps } from '../../types/navigation';
import { TaskDetail } from './TaskDetail';

export function TaskDetailScreen({
  route,
  navigation,
}: RootScreenProps<'TaskDetail'>): ReactElement {
  const { t } = useTranslation('workflow');
  const taskQuery = useAssignedTask(route.params.taskId);
  const task = taskQuery.data;
  const agendaQuery = useAgenda(task?.record.agendaId ?? null);

  if (task && agendaQuery.data) {
    return <TaskDetail key={task.id} task={task} agenda={agendaQuery.data} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('detail.title')} />}>
      <QueryState<unknown> query={task ? agendaQuery : taskQuery} skeleton={<SkeletonDetail />}>
        {() => (
          <EmptyState
            icon="eye-off-outline"
            tone="gray"
            title={t('unavailable.title')}
            message={t('unavailable.message')}
            action={{ label: t('unavailable.action'), onPress: () => navigation.goBack() }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
