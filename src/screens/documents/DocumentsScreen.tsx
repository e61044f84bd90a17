import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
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

/** Returns the path of the open folder, which is empty at the top level and when it was deleted. */
function useOpenFolder(): { path: Folder[]; openFolder: (folderId: string | null) => void } {
  const [folderId, openFolder] = useState<string | null>(null);
  const { data: path = [] } = useFolderPath(folderId);
  const folder = path.at(-1);

  useFocusEffect(
    useCallback(() => {
      if (!folder) {
        return;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        openFolder(folder.parentId);
        return true;
      });
      return () => subscription.remove();
    }, [folder]),
  );
  return { path, openFolder };
}

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation('documents');
  const currentUser = useCurrentUser();
  const canRead = useHasRight('documents:read');
  const canWrite = useHasRight('documents:write');
  const { path, openFolder } = useOpenFolder();
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim();
  const folder = search ? undefined : path.at(-1);
  const header = <TabHeader title={t('title')} right={<SyncPill />} />;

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
    <Screen header={header} floating={canWrite && folder && <AddDocumentButton folder={folder} />}>
      <Toolbar>
        <OfflineBanner />
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('search')} />
        {folder && <Breadcrumbs path={path} onOpenFolder={openFolder} />}
      </Toolbar>
      <DocumentList folderId={folder?.id ?? null} search={search} onOpenFolder={openFolder} />
    </Screen>
  );
}
