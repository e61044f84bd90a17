import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  IconButton,
  IconTile,
  ListRow,
  QueryState,
  Section,
} from '../../components/ui';
import { useLocalWrite } from '../../components/useLocalWrite';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { getKeptItems } from '../../repositories/keptParents';
import type { KeptItem } from '../../types/files';
import { setKeptOffline } from '../../usecases/setKeptOffline';

function KeptItemRow({ item }: { item: KeptItem }): ReactElement {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  const { formatFileSize } = useFormatters();
  const { parentType, parentId, title, sizeBytes } = item;

  const { mutate: stopKeeping } = useLocalWrite(account => setKeptOffline(account, item, false));

  function openItem(): void {
    if (parentType === 'record') {
      navigation.navigate('RecordDetail', { recordId: parentId, tab: 'attachments' });
    } else {
      navigation.navigate('DocumentDetail', { documentId: parentId });
    }
  }

  return (
    <ListRow
      title={title}
      subtitle={formatFileSize(sizeBytes)}
      leading={
        <IconTile
          icon={parentType === 'record' ? 'images-outline' : 'document-outline'}
          tone="gray"
        />
      }
      action={
        <IconButton
          icon="close-circle-outline"
          color="textMuted"
          label={t('storage.stopKeeping', { title })}
          onPress={stopKeeping}
        />
      }
      onPress={openItem}
    />
  );
}

export function KeptItems(): ReactElement {
  const { t } = useTranslation('files');
  const query = useDatabaseQuery({
    queryKey: ['keptItems'],
    tables: ['kept_parents', 'local_files', 'records', 'documents'],
    read: getKeptItems,
  });
  return (
    <QueryState query={query} skeleton={null}>
      {items =>
        items.length === 0 ? (
          <Banner icon="bulb-outline" message={t('storage.keepHint')} />
        ) : (
          <Section title={t('storage.categories.keptBytes.title')}>
            <Card>
              {items.map(item => (
                <KeptItemRow key={`${item.parentType}:${item.parentId}`} item={item} />
              ))}
            </Card>
          </Section>
        )
      }
    </QueryState>
  );
}
