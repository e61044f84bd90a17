import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFieldFormatter } from '../../hooks/useFieldFormatter';
import { PaidBadge } from '../payments/PaidBadge';
import { CaptionLine, ListRow, StatusLine } from '../ui';
import type { ListedRecordProps } from './recordViewProps';
import { RecordStatusBadge } from './RecordStatusBadge';
import { PendingIcon } from './SyncIndicators';
import { formatRecordSummary } from './formatRecordSummary';

export type RecordRowVariant = 'summary' | 'withAgenda' | 'compact';

interface RecordRowProps extends ListedRecordProps {
  /** `withAgenda` names the agenda, for lists that mix agendas. `compact` does so in two lines. */
  variant?: RecordRowVariant;
  onPress: (recordId: string) => void;
}

interface SummaryLinesProps extends ListedRecordProps {
  recordKey: string;
}

function SummaryLines({ record, agenda, recordKey }: SummaryLinesProps): ReactElement {
  const formatValue = useFieldFormatter();
  const dates = formatRecordSummary(formatValue, record, agenda, field => field.type === 'date');
  const details = formatRecordSummary(formatValue, record, agenda, field => field.type !== 'date');
  return (
    <>
      <CaptionLine
        text={[recordKey, ...dates].join(' · ')}
        numberOfLines={1}
        trailing={
          <>
            {record.syncState === 'pending' && <PendingIcon />}
            <RecordStatusBadge agenda={agenda} status={record.status} />
          </>
        }
      />
      {(details.length > 0 || agenda.payable) && (
        <CaptionLine
          text={details.join(' · ')}
          numberOfLines={1}
          trailing={agenda.payable && <PaidBadge record={record} agenda={agenda} />}
        />
      )}
    </>
  );
}

function SummaryCaption({ record, agenda }: ListedRecordProps): ReactElement | null {
  const summary = formatRecordSummary(useFieldFormatter(), record, agenda);
  return summary.length > 0 ? <CaptionLine text={summary.join(' · ')} numberOfLines={1} /> : null;
}

export const RecordRow = memo(function RecordRowView({
  record,
  agenda,
  variant = 'summary',
  onPress,
}: RecordRowProps): ReactElement {
  const { t } = useTranslation('records');
  const { syncState } = record;
  const recordKey = record.key || t('newRecord');
  const showsAgenda = variant !== 'summary';

  return (
    <ListRow
      title={record.title}
      subtitle={showsAgenda ? `${agenda.name} · ${recordKey}` : undefined}
      trailing={
        showsAgenda && (
          <>
            {syncState === 'pending' && <PendingIcon />}
            {agenda.payable ? (
              <PaidBadge record={record} agenda={agenda} />
            ) : (
              <RecordStatusBadge agenda={agenda} status={record.status} />
            )}
          </>
        )
      }
      footer={
        <>
          {variant === 'summary' && (
            <SummaryLines record={record} agenda={agenda} recordKey={recordKey} />
          )}
          {variant === 'withAgenda' && <SummaryCaption record={record} agenda={agenda} />}
          {(syncState === 'conflict' || syncState === 'failed') && (
            <StatusLine color="red" message={t(`syncState.${syncState}`)} />
          )}
        </>
      }
      onPress={() => onPress(record.id)}
    />
  );
});
