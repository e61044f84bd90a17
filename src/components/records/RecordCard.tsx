import type { ReactElement } from 'react';

import { useAgendas } from '../../hooks/useAgendas';
import type { ListedRecordWithTitles } from '../../types/records';
import { Card } from '../ui';
import { RecordRow, type RecordRowVariant } from './RecordRow';
import { useOpenRecord } from './useOpenRecord';

interface RecordCardProps {
  records: ListedRecordWithTitles[];
  variant?: RecordRowVariant;
}

/** A card with a few records from any agendas. */
export function RecordCard({ records, variant = 'withAgenda' }: RecordCardProps): ReactElement {
  const { data: agendas } = useAgendas();
  const openRecord = useOpenRecord();
  return (
    <Card>
      {records.map(record => {
        const agenda = agendas?.find(({ id }) => id === record.agendaId);
        return (
          agenda && (
            <RecordRow
              key={record.id}
              record={record}
              agenda={agenda}
              variant={variant}
              onPress={openRecord}
            />
          )
        );
      })}
    </Card>
  );
}
