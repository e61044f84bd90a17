import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkflowTask } from '../../api/generated';
import { ObjectHeader } from '../../components/ui';
import { TaskBadge } from '../../components/workflow/TaskBadge';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';

export function TaskHeader({ task }: { task: WorkflowTask }): ReactElement {
  const { t } = useTranslation('workflow');
  const { formatDateTime } = useFormatters();
  const now = useCurrentTime();
  const dueText = task.dueAt
    ? t('detail.due', { dateTime: formatDateTime(task.dueAt) })
    : t('group.noDueDate');
  return (
    <ObjectHeader
      title={task.step}
      badge={<TaskBadge task={task} now={now} />}
      caption={task.actedAt ? formatDateTime(task.actedAt) : dueText}
    />
  );
}
