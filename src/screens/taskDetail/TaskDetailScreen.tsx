import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen, ScreenHeader, SkeletonDetail } from '../../components/ui';
import { useAgendas } from '../../hooks/useAgendas';
import { useAssignedTask } from '../../hooks/useTasks';
import type { RootScreenProps } from '../../types/navigation';
import { TaskDetail } from './TaskDetail';

export function TaskDetailScreen({
  route,
  navigation,
}: RootScreenProps<'TaskDetail'>): ReactElement {
  const { t } = useTranslation('workflow');
  const query = useAssignedTask(route.params.taskId);
  const task = query.data;
  const agenda = useAgendas().data?.find(({ id }) => id === task?.record.agendaId);

  if (task && agenda) {
    return <TaskDetail key={task.id} task={task} agenda={agenda} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('detail.title')} />}>
      <QueryState query={query} skeleton={<SkeletonDetail />}>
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
