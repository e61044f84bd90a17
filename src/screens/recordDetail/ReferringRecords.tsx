import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordCard } from '../../components/records/RecordCard';
import { Button, Section } from '../../components/ui';
import { loadNextPage } from '../../hooks/useDatabaseQuery';
import { useReferringRecords } from '../../hooks/useRecords';

const INITIAL_ROW_COUNT = 5;

/** The records whose reference fields point to `recordId`. */
export function ReferringRecords({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation('records');
  const query = useReferringRecords(recordId);
  const { data: records = [], hasNextPage } = query;
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRecords = isExpanded ? records : records.slice(0, INITIAL_ROW_COUNT);

  if (records.length === 0) {
    return null;
  }
  return (
    <Section title={t('detail.referringRecords')}>
      <RecordCard records={visibleRecords} />
      {(hasNextPage || visibleRecords.length < records.length) && (
        <Button
          variant="link"
          label={t('showMore')}
          onPress={() => (isExpanded ? void loadNextPage(query) : setIsExpanded(true))}
        />
      )}
    </Section>
  );
}
