import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SyncedList } from '../../components/sync/SyncedList';
import { useSyncRefreshControl } from '../../components/sync/useSyncRefreshControl';
import {
  CardItem,
  EmptyState,
  NoResults,
  QueryErrorState,
  ScrollContent,
  SectionHeader,
  SkeletonList,
} from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useDocumentList, useSubfolders } from '../../hooks/useDocuments';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useHasRight } from '../../hooks/useUsers';
import { spacing } from '../../theme';
import type { DisplayedDocument, FolderSummary } from '../../types/files';
import { DocumentRow } from './DocumentRow';
import { FolderRow } from './FolderRow';

interface DocumentListProps {
  /** Null at the top level, which lists the user's check-outs under the folders. */
  folderId: string | null;
  /** When not empty, documents of all folders are searched. */
  search: string;
  onOpenFolder: (folderId: string) => void;
}

type ListItem =
  | { type: 'folder'; id: string; folder: FolderSummary }
  | { type: 'heading'; id: string; title: string }
  | { type: 'document'; id: string; document: DisplayedDocument };

function buildItems(
  folders: FolderSummary[],
  documents: DisplayedDocument[],
  title: string,
): ListItem[] {
  const needsHeading = folders.length > 0 && documents.length > 0;
  return [
    ...folders.map(folder => ({ type: 'folder', id: folder.id, folder }) as const),
    ...(needsHeading ? [{ type: 'heading', id: 'documents', title } as const] : []),
    ...documents.map(document => ({ type: 'document', id: document.id, document }) as const),
  ];
}

function EmptyList({ folderId, search }: Omit<DocumentListProps, 'onOpenFolder'>): ReactElement {
  const { t } = useTranslation('documents');
  const folderKind = useHasRight('documents:write') ? 'writableFolder' : 'folder';
  const level = folderId ? folderKind : 'root';
  const refreshControl = useSyncRefreshControl();
  const { firstSync, isSyncing } = useSyncStatus();

  if (firstSync && isSyncing) {
    return <SkeletonList />;
  }
  return (
    <ScrollContent refreshControl={refreshControl} hasFloatingButton={level === 'writableFolder'}>
      {search ? (
        <NoResults searchText={search} />
      ) : (
        <EmptyState
          icon="folder-open-outline"
          title={t(`empty.${level}.title`)}
          message={t(`empty.${level}.message`)}
        />
      )}
    </ScrollContent>
  );
}

export function DocumentList({ folderId, search, onOpenFolder }: DocumentListProps): ReactElement {
  const { t } = useTranslation('documents');
  const { userId } = useAccount();
  const browseFilter = folderId ? { folderId } : { holderId: userId };
  const documentList = useDocumentList(search ? { search } : browseFilter);
  const subfolders = useSubfolders(folderId);

  if (!documentList.data || !subfolders.data) {
    return documentList.isError || subfolders.isError ? <QueryErrorState /> : <SkeletonList />;
  }
  const items = buildItems(
    search ? [] : subfolders.data,
    documentList.data,
    t(folderId ? 'title' : 'heldByYou'),
  );
  if (items.length === 0) {
    return <EmptyList folderId={folderId} search={search} />;
  }

  function renderItem({ item, index }: { item: ListItem; index: number }): ReactElement {
    if (item.type === 'heading') {
      return (
        <View style={styles.heading}>
          <SectionHeader title={item.title} />
        </View>
      );
    }
    return (
      <CardItem
        isFirst={items[index - 1]?.type !== item.type}
        isLast={items[index + 1]?.type !== item.type}
      >
        {item.type === 'folder' ? (
          <FolderRow folder={item.folder} onPress={onOpenFolder} />
        ) : (
          <DocumentRow
            document={item.document}
            showsFolder={!folderId}
            showsHolder={Boolean(folderId ?? search)}
          />
        )}
      </CardItem>
    );
  }

  return (
    <SyncedList
      key={folderId}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => `${item.type}:${item.id}`}
      getItemType={item => item.type}
      pagedQuery={documentList}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md },
});
