import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFieldFormatter } from '../../hooks/useFieldFormatter';
import { ListRow, Text } from '../ui';
import type { RecordSlotProps } from './recordSlotProps';
import { RecordStatusBadge } from './RecordStatusBadge';
import { PendingIcon, SyncProblem } from './SyncIndicators';
import { formatRecordSummary } from './useRecordSummary';

interface RecordRowProps extends RecordSlotProps {
  /** `withAgenda` names the agenda in place of the summary, for lists that mix agendas. */
  variant?: 'summary' | 'withAgenda';
  onPress: (recordId: string) => void;
}

/** Wraps between `parts`, so that a key or a date is not split across lines. */
function CaptionLine({ parts }: { parts: string[] }): ReactElement {
  return (
    <View style={styles.captionLine}>
      {parts.map((part, index) => (
        <Text
          key={index}
          variant="caption"
          color="textMuted"
          numberOfLines={2}
          style={styles.captionPart}
        >
          {index < parts.length - 1 ? `${part} · ` : part}
        </Text>
      ))}
    </View>
  );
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
      trailing={
        <>
          {syncState === 'pending' && <PendingIcon />}
          <RecordStatusBadge agenda={agenda} status={record.status} />
        </>
      }
      footer={
        <>
          {lines.map((parts, index) => (
            <CaptionLine key={index} parts={parts} />
          ))}
          {(syncState === 'conflict' || syncState === 'failed') && (
            <SyncProblem message={t(`syncState.${syncState}`)} />
          )}
        </>
      }
      onPress={() => onPress(record.id)}
    />
  );
});

const styles = StyleSheet.create({
  captionLine: { flexDirection: 'row', flexWrap: 'wrap' },
  captionPart: { flexShrink: 1 },
});
