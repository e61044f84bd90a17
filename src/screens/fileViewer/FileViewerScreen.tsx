import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareButton } from '../../components/attachments/ShareButton';
import { QueryState, Screen, ScreenHeader, UnavailableState } from '../../components/ui';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { getLocalFile } from '../../repositories/localFiles';
import type { RootScreenProps } from '../../types/navigation';
import { FileContentView } from './FileContentView';
import { FileDetailsBar } from './FileDetailsBar';

export function FileViewerScreen({
  navigation,
  route,
}: RootScreenProps<'FileViewer'>): ReactElement {
  const { t } = useTranslation('files');
  const { attachmentId, attachments = [] } = route.params;
  const localFile = useDatabaseQuery({
    queryKey: ['localFile', attachmentId],
    tables: ['local_files'],
    enabled: attachments.length === 0,
    read: database => getLocalFile(database, attachmentId),
  });
  const index = attachments.findIndex(({ id }) => id === attachmentId);
  const attachment = index >= 0 ? attachments[index] : localFile.data?.attachment;

  function moveBy(offset: number): void {
    const neighbor = attachments[index + offset];
    if (neighbor) {
      navigation.setParams({ attachmentId: neighbor.id });
    }
  }

  if (!attachment) {
    return (
      <Screen header={<ScreenHeader title={t('viewer.title')} />}>
        <QueryState query={localFile} skeleton={null}>
          {() => (
            <UnavailableState
              icon="document-outline"
              title={t('viewer.unavailableTitle')}
              message={t('viewer.unavailableMessage')}
            />
          )}
        </QueryState>
      </Screen>
    );
  }
  const title =
    attachments.length > 1
      ? t('viewer.position', { position: index + 1, total: attachments.length })
      : t('viewer.title');
  return (
    <Screen
      header={<ScreenHeader title={title} right={<ShareButton attachment={attachment} />} />}
      footer={
        <FileDetailsBar
          attachment={attachment}
          hasPrevious={index > 0}
          hasNext={index < attachments.length - 1}
          onMove={moveBy}
        />
      }
    >
      <FileContentView key={attachment.id} attachment={attachment} onMove={moveBy} />
    </Screen>
  );
}
