import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../components/ui';
import type { FolderSummary } from '../../types/files';

interface FolderRowProps {
  folder: FolderSummary;
  onPress: (folderId: string) => void;
}

export function FolderRow({ folder, onPress }: FolderRowProps): ReactElement {
  const { t } = useTranslation('documents');
  const counts = (['folderCount', 'documentCount'] as const)
    .filter(countName => folder[countName] > 0)
    .map(countName => t(countName, { count: folder[countName] }));
  return (
    <ListRow
      title={folder.name}
      subtitle={counts.join(' · ') || t('emptyFolder')}
      leading={<IconTile icon="folder" />}
      hasChevron
      onPress={() => onPress(folder.id)}
    />
  );
}
