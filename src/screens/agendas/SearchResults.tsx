import type { ReactElement } from 'react';

import { RecordPages } from '../../components/records/RecordPages';
import { NoResults, QueryState } from '../../components/ui';
import { useRecordList } from '../../hooks/useRecords';

/** The records of all agendas that match `search`. */
export function SearchResults({ search }: { search: string }): ReactElement {
  const query = useRecordList({ search }, 'newest');
  return (
    <QueryState query={query}>
      {records =>
        records.length > 0 ? (
          <RecordPages query={query} filter={{ search }} />
        ) : (
          <NoResults searchText={search} />
        )
      }
    </QueryState>
  );
}
