import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAgenda } from '../../hooks/useAgendas';
import { loadNextPage } from '../../hooks/useDatabaseQuery';
import { useFieldFormatter } from '../../hooks/useFieldFormatter';
import { useRecordList } from '../../hooks/useRecords';
import { useServerSearch } from '../../hooks/useServerSearch';
import type { ListedRecordWithTitles } from '../../types/records';
import { OptionSheet } from '../ui';
import { formatRecordSummary } from './formatRecordSummary';

interface RecordPickerSheetProps {
  isOpen: boolean;
  title: string;
  agendaId: string;
  selectedId?: string | null;
  onSelect: (recordId: string) => void;
  onClose: () => void;
}

/** A searchable, paged list of the records of one agenda. */
export function RecordPickerSheet({
  agendaId,
  selectedId,
  ...sheetProps
}: RecordPickerSheetProps): ReactElement {
  const { t } = useTranslation('records');
  const { data: agenda } = useAgenda(agendaId);
  const formatValue = useFieldFormatter();
  const [search, setSearch] = useState('');
  const filter = { agendaId, search };
  const query = useRecordList(filter, 'title');
  const isSearchingServer = useServerSearch(filter, query.refetch);
  const { data: records = [], hasNextPage } = query;

  function describeRecord(record: ListedRecordWithTitles): string {
    const summary = agenda ? formatRecordSummary(formatValue, record, agenda) : [];
    return [record.key || t('newRecord'), ...summary].join(' · ');
  }

  return (
    <OptionSheet
      {...sheetProps}
      isSearchable
      options={records.map(record => ({
        value: record.id,
        label: record.title,
        description: describeRecord(record),
      }))}
      selectedValue={selectedId ?? undefined}
      emptyMessage={t('picker.noRecords')}
      isLoading={query.isPending || isSearchingServer}
      onSearch={setSearch}
      onEndReached={() => hasNextPage && void loadNextPage(query)}
    />
  );
}
