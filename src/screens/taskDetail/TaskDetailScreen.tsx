import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  QueryState,
  Screen,
  ScreenHeader,
  SkeletonDetail,
  UnavailableState,
} from '../../components/ui';
import { useAgenda } from '../../hooks/useAgendas';
import { useAssignedTask } from '../../hooks/useTasks';
import type { RootScreenProps } from '../../types/navigation';
import { TaskDetail } from './TaskDetail';

export function TaskDetailScreen({ route }: RootScreenProps<'TaskDetail'>): ReactElement {
  const { t } = useTranslation('workflow');
  const taskQuery = useAssignedTask(route.params.taskId);
  const task = taskQuery.data;
  const agendaQuery = useAgenda(task?.record.agendaId);

  if (task && agendaQuery.data) {
    return <TaskDetail key={task.id} task={task} agenda={agendaQuery.data} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('detail.title')} />}>
      <QueryState<unknown> query={task ? agendaQuery : taskQuery} skeleton={<SkeletonDetail />}>
        {() => (
          <UnavailableState
            icon="eye-off-outline"
            title={t('unavailable.title')}
            message={t('unavailable.message')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
