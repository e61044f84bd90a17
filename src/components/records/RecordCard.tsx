import type { ReactElement } from 'react';

import { useAgendas } from '../../hooks/useAgendas';
import type { ListedRecordWithTitles } from '../../types/records';
import { Card } from '../ui';
import { RecordRow } from './RecordRow';
import { useOpenRecord } from './useOpenRecord';

/** A card with a few records from any agendas. */
export function RecordCard({ records }: { records: ListedRecordWithTitles[] }): ReactElement {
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
              variant="withAgenda"
              onPress={openRecord}
            />
          )
        );
      })}
    </Card>
  );
}
