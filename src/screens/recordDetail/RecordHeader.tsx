import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaidBadge } from '../../components/payments/PaidBadge';
import type { RecordViewProps } from '../../components/records/recordViewProps';
import { RecordStatusBadge } from '../../components/records/RecordStatusBadge';
import { PendingBadge } from '../../components/records/SyncIndicators';
import { Badge, ObjectHeader } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserName } from '../../hooks/useUsers';

export function RecordHeader({ record, agenda }: RecordViewProps): ReactElement {
  const { t } = useTranslation('records');
  const { formatRelativeTime } = useFormatters();
  const getUserName = useUserName();
  const captionParts = [
    record.ownerId && getUserName(record.ownerId),
    t('detail.updated', { time: formatRelativeTime(record.updatedAt) }),
  ];

  return (
    <ObjectHeader
      title={record.title}
      badge={
        <>
          <RecordStatusBadge agenda={agenda} status={record.status} />
          <PaidBadge record={record} agenda={agenda} />
          {record.syncState === 'pending' && <PendingBadge />}
          {record.syncState === 'conflict' && (
            <Badge icon="alert-circle" tone="red" label={t('detail.conflict')} />
          )}
        </>
      }
      caption={captionParts.filter(Boolean).join(' · ')}
    />
  );
}
