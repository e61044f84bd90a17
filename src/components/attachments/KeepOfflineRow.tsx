import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { getMissingKeptAttachments, isKeptOffline } from '../../repositories/keptParents';
import type { FileParent } from '../../types/files';
import { setKeptOffline } from '../../usecases/setKeptOffline';
import { Banner, Card, SwitchRow } from '../ui';
import { useLocalWrite } from '../useLocalWrite';

export function KeepOfflineRow(parent: FileParent): ReactElement {
  const { t } = useTranslation('files');
  const { data: isKept = false } = useDatabaseQuery({
    queryKey: ['isKeptOffline', parent],
    tables: ['kept_parents'],
    read: database => isKeptOffline(database, parent),
  });
  const { data: missingAttachments = [] } = useDatabaseQuery({
    queryKey: ['missingKeptAttachments'],
    tables: ['kept_parents', 'local_files', 'records', 'documents'],
    read: getMissingKeptAttachments,
  });
  const missingCount = missingAttachments.filter(
    ({ parentId }) => parentId === parent.parentId,
  ).length;
  const { mutate: setIsKept } = useLocalWrite((account, shouldKeep: boolean) =>
    setKeptOffline(account, parent, shouldKeep),
  );

  return (
    <>
      <Card>
        <SwitchRow
          icon="arrow-down-circle-outline"
          label={t('offline.keep')}
          value={isKept}
          onChange={setIsKept}
        />
      </Card>
      {missingCount > 0 && (
        <Banner
          icon="cloud-download-outline"
          message={t('offline.remaining', { count: missingCount })}
        />
      )}
    </>
  );
}
