import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFieldFormatter } from '../../hooks/useFieldFormatter';
import { ListRow } from '../ui';
import type { RecordSlotProps } from './recordSlotProps';
import { RecordStatusBadge } from './RecordStatusBadge';
import { PendingIcon, SyncProblem } from './SyncIndicators';
import { formatRecordSummary } from './useRecordSummary';

interface RecordRowProps extends RecordSlotProps {
  /** `withAgenda` names the agenda in place of the summary, for lists that mix agendas. */
  variant?: 'summary' | 'withAgenda';
  onPress: (recordId: string) => void;
}

export const RecordRow = memo(function RecordRowView({
  record,
  agenda,
  variant = 'summary',
  onPress,
}: RecordRowProps): ReactElement {
  const { t } = useTranslation('records');
  const formatValue = useFieldFormatter();
  const dates = formatRecordSummary(formatValue, record, agenda, field => field.type === 'date');
  const details = formatRecordSummary(formatValue, record, agenda, field => field.type !== 'date');
  const { syncState } = record;
  const key = record.key || t('newRecord');
  const lines = variant === 'summary' ? [[key, ...dates], details] : [[agenda.name, key]];

  return (
    <ListRow
      title={record.title}
      subtitle={lines.map(parts => parts.join(' · ')).filter(Boolean)}
      trailing={
        <>
          {syncState === 'pending' && <PendingIcon />}
          <RecordStatusBadge agenda={agenda} status={record.status} />
        </>
      }
      footer={
        (syncState === 'conflict' || syncState === 'failed') && (
          <SyncProblem message={t(`syncState.${syncState}`)} />
        )
      }
      onPress={() => onPress(record.id)}
    />
  );
});
