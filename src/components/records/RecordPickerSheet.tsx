import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordList } from '../../hooks/useRecords';
import { OptionSheet } from '../ui';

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
  const [search, setSearch] = useState('');
  const {
    data: records = [],
    hasNextPage,
    fetchNextPage,
  } = useRecordList({ agendaId, search }, 'title');

  return (
    <OptionSheet
      {...sheetProps}
      isSearchable
      options={records.map(record => ({
        value: record.id,
        label: record.title,
        description: record.key || t('newRecord'),
      }))}
      selectedValue={selectedId ?? undefined}
      emptyMessage={t('picker.noRecords')}
      onSearch={setSearch}
      onEndReached={() => hasNextPage && void fetchNextPage()}
    />
  );
}
