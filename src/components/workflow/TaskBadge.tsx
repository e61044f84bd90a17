import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkflowTask } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { getOverdueDuration, getTaskGroup } from '../../utils/taskDates';
import { Badge } from '../ui';

const STATE_TONES = {
  approved: 'green',
  rejected: 'red',
  forwarded: 'violet',
  withdrawn: 'gray',
} as const;

interface TaskBadgeProps {
  task: WorkflowTask;
  now: Date;
}

/** Shows the outcome of a closed task, or the urgency of an open task that is due by today. */
export function TaskBadge({ task, now }: TaskBadgeProps): ReactElement | null {
  const { t } = useTranslation('workflow');
  const { formatTime } = useFormatters();
  if (task.state !== 'open') {
    return <Badge tone={STATE_TONES[task.state]} label={t(`state.${task.state}`)} />;
  }
  const group = getTaskGroup(task, now);
  if (task.dueAt && group === 'overdue') {
    const { unit, count } = getOverdueDuration(new Date(task.dueAt), now);
    return <Badge tone="red" icon="alert-circle" label={t(`late.${unit}`, { count })} />;
  }
  if (task.dueAt && group === 'today') {
    const time = formatTime(task.dueAt);
    return (
      <Badge
        tone="amber"
        icon="time-outline"
        label={time}
        accessibilityLabel={t('dueAt', { time })}
      />
    );
  }
  return null;
}
