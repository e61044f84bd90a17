import { memo, type ReactElement } from 'react';

import { AgendaIcon } from '../../components/records/AgendaIcon';
import { FieldValueRow } from '../../components/records/FieldValueRow';
import { LineItems } from '../../components/records/LineItems';
import type { RecordViewProps } from '../../components/records/recordViewProps';
import { useOpenRecord } from '../../components/records/useOpenRecord';
import { Card, ListRow } from '../../components/ui';
import { getAmountCurrency, getFilledFields, isSummaryField } from '../../utils/recordFields';

/** What a decision needs from the record: its summary fields and line items. */
export const TaskRecord = memo(({ record, agenda }: RecordViewProps): ReactElement => {
  const openRecord = useOpenRecord();
  const fields = getFilledFields(agenda, record.values);
  const summaryFields = fields.filter(isSummaryField);
  const tableFields = fields.filter(field => field.type === 'table');

  return (
    <>
      <Card>
        <ListRow
          leading={<AgendaIcon agenda={agenda} />}
          title={record.title}
          subtitle={`${agenda.name} · ${record.key}`}
          hasChevron
          onPress={() => openRecord(record.id)}
        />
        {summaryFields.map(field => (
          <FieldValueRow key={field.key} field={field} record={record} />
        ))}
      </Card>
      {tableFields.map(field => (
        <LineItems
          key={field.key}
          field={field}
          rows={record.values[field.key]}
          currency={getAmountCurrency(record.values)}
        />
      ))}
    </>
  );
});
