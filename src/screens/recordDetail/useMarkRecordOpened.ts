import { useEffect } from 'react';

import { useAccount } from '../../context/AccountContext';
import { addRecentRecord } from '../../repositories/recentRecords';

export function useMarkRecordOpened(recordId: string): void {
  const { database, logger } = useAccount();
  useEffect(() => {
    database
      .transaction(transaction => addRecentRecord(transaction, recordId))
      .catch((error: unknown) => logger.warn('records', 'Storing a recent record failed', error));
  }, [database, logger, recordId]);
}
