import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Folder } from '../../api/generated';
import { useAddPickedFiles } from '../../components/attachments/useAddPickedFiles';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { SyncPill } from '../../components/sync/SyncPill';
import {
  EmptyState,
  FloatingButton,
  QueryState,
  Screen,
  SearchField,
  TabHeader,
  Toolbar,
  useBackButton,
  useDisclosure,
} from '../../components/ui';
import { useFolderPath } from '../../hooks/useDocuments';
import { useCurrentUser, useHasRight } from '../../hooks/useUsers';
import { Breadcrumbs } from './Breadcrumbs';
import { DocumentList } from './DocumentList';
import { FileSourceSheet } from './FileSourceSheet';

function AddDocumentButton({ folder }: { folder: Folder }): ReactElement {
  const { t } = useTranslation('documents');
  const sheet = useDisclosure();
  const { addPickedFiles } = useAddPickedFiles();
  const target = { type: 'newDocument', folderId: folder.id } as const;
  return (
    <>
      <FloatingButton label={t('add')} onPress={sheet.open} />
      <FileSourceSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('addTo', { folderName: folder.name })}
        target={target}
        onChooseFile={() => addPickedFiles(target)}
      />
    </>
  );
}

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation('documents');
  const isFocused = useIsFocused();
  const currentUser = useCurrentUser();
  const canRead = useHasRight('documents:read');
  const canWrite = useHasRight('documents:write');
  const [folderId, openFolder] = useState<string | null>(null);
  // Empty at the top level, and when the open folder was deleted.
  const { data: path = [], isPlaceholderData: isPreviousPath } = useFolderPath(folderId);
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim();
  const folder = search ? undefined : path.at(-1);
  // A file that is added while the opened folder loads would go into the previous one.
  const canAdd = canWrite && !isPreviousPath;
  const header = <TabHeader title={t('title')} right={<SyncPill />} />;

  useBackButton(isFocused && (search !== '' || folder !== undefined), () =>
    folder ? openFolder(folder.parentId) : setSearchText(''),
  );

  if (!canRead) {
    return (
      <Screen header={header}>
        <QueryState query={currentUser}>
          {() => (
            <EmptyState
              icon="lock-closed-outline"
              tone="gray"
              title={t('empty.noRights.title')}
              message={t('empty.noRights.message')}
            />
          )}
        </QueryState>
      </Screen>
    );
  }
  return (
    <Screen header={header} floating={canAdd && folder && <AddDocumentButton folder={folder} />}>
      <Toolbar>
        <OfflineBanner />
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('search')} />
        {folder && <Breadcrumbs path={path} onOpenFolder={openFolder} />}
      </Toolbar>
      <DocumentList folderId={folder?.id ?? null} search={search} onOpenFolder={openFolder} />
    </Screen>
  );
}
