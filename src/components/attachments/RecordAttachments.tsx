import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { sizes } from '../../theme';
import type { RecordViewProps } from '../records/recordViewProps';
import { Column, EmptyState, Row } from '../ui';
import { AddFileButtons } from './AddFileButtons';
import { AttachmentGrid } from './AttachmentGrid';
import { KeepOfflineRow } from './KeepOfflineRow';

export function RecordAttachments({ record, agenda }: RecordViewProps): ReactElement {
  const { t } = useTranslation('files');
  const { userId } = useAccount();
  const canAttach = agenda.canUpdate || (agenda.canCreate && record.ownerId === userId);
  return (
    <Column>
      {canAttach && (
        <Row>
          <AddFileButtons
            target={{ type: 'record', recordId: record.id }}
            buttonStyle={styles.addButton}
          />
        </Row>
      )}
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

const styles = StyleSheet.create({
  addButton: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    minHeight: sizes.button,
  },
});
