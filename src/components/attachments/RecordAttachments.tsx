import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import type { FileTarget } from '../../types/files';
import type { RecordSlotProps } from '../records/recordSlotProps';
import { Button, Column, EmptyState, Row } from '../ui';
import { AttachmentGrid } from './AttachmentGrid';
import { KeepOfflineRow } from './KeepOfflineRow';
import { useAddPickedFiles } from './useAddPickedFiles';

function AddButtons({ target }: { target: FileTarget }): ReactElement {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  const { addPickedFiles, isAdding } = useAddPickedFiles();
  return (
    <Row wrap>
      <Button
        grow
        variant="secondary"
        icon="camera-outline"
        label={t('addPhoto')}
        onPress={() => navigation.navigate('Camera', { target })}
      />
      <Button
        grow
        variant="secondary"
        icon="attach"
        label={t('addFile')}
        isBusy={isAdding}
        onPress={() => addPickedFiles(target)}
      />
    </Row>
  );
}

export function RecordAttachments({ record, agenda }: RecordSlotProps): ReactElement {
  const { t } = useTranslation('files');
  const { userId } = useAccount();
  const canAttach = agenda.canUpdate || (agenda.canCreate && record.ownerId === userId);
  return (
    <Column>
      {canAttach && <AddButtons target={{ type: 'record', recordId: record.id }} />}
      {record.attachments.length > 0 ? (
        <>
          <AttachmentGrid record={record} />
          <KeepOfflineRow parentType="record" parentId={record.id} />
        </>
      ) : (
        <EmptyState
          icon="images-outline"
          title={t('attachments.emptyTitle')}
          message={t(canAttach ? 'attachments.emptyMessage' : 'attachments.readOnlyMessage')}
        />
      )}
    </Column>
  );
}
