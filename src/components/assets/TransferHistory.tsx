import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssetTransfer } from '../../api/generated';
import { useEntityChanges } from '../../hooks/useChanges';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserName } from '../../hooks/useUsers';
import type { PendingChange } from '../../types/changes';
import type { RecordViewProps } from '../records/recordViewProps';
import { PendingBadge } from '../records/SyncIndicators';
import { Badge, Card, Section, TimelineRow } from '../ui';
import { useTransferDescription } from './usePlacementText';

export function TransferHistory({ record }: Pick<RecordViewProps, 'record'>): ReactElement | null {
  const { t } = useTranslation('transfers');
  const { data: changes } = useEntityChanges(record.id);
  if (record.transfers.length === 0) {
    return null;
  }
  return (
    <Section title={t('history.title')}>
      <Card>
        {[...record.transfers].reverse().map(transfer => (
          <TransferRow
            key={transfer.id}
            transfer={transfer}
            change={changes?.find(({ id }) => id === transfer.id)}
          />
        ))}
      </Card>
    </Section>
  );
}

interface TransferRowProps {
  transfer: AssetTransfer;
  /** Present until the server has applied `transfer`. */
  change: PendingChange | undefined;
}

function TransferRow({ transfer, change }: TransferRowProps): ReactElement {
  const { t } = useTranslation('transfers');
  const { formatShortDate } = useFormatters();
  const getUserName = useUserName();
  const describeTransfer = useTransferDescription();
  const [title, ...otherLines] = describeTransfer(transfer);
  const name = getUserName(transfer.createdBy);
  return (
    <TimelineRow
      icon="swap-horizontal-outline"
      tone="cyan"
      title={title}
      subtitle={[
        ...otherLines,
        transfer.note ? t('history.note', { note: transfer.note }) : '',
        t('history.recordedBy', { name }),
      ]}
      time={formatShortDate(transfer.date)}
      badge={
        change &&
        (change.state === 'waiting' ? (
          <PendingBadge />
        ) : (
          <Badge tone="red" icon="alert-circle" label={t('history.stopped')} />
        ))
      }
    />
  );
}
