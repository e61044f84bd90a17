import type { ReactElement } from 'react';

import type { Agenda } from '../../api/generated';
import { getStatusLabel } from '../../utils/recordFields';
import { Badge } from '../ui';

interface RecordStatusBadgeProps {
  agenda: Agenda;
  status: string;
}

export function RecordStatusBadge({ agenda, status }: RecordStatusBadgeProps): ReactElement | null {
  if (!status) {
    return null;
  }
  const tone = agenda.statuses.find(({ value }) => value === status)?.color ?? 'gray';
  return <Badge label={getStatusLabel(agenda, status)} tone={tone} />;
}
