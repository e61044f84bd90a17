import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordViewProps } from '../records/recordViewProps';
import { Section } from '../ui';
import { AttachmentGrid } from './AttachmentGrid';

/** A record's attachments for reading only. */
export function AttachmentList({ record }: Pick<RecordViewProps, 'record'>): ReactElement | null {
  const { t } = useTranslation('files');
  return record.attachments.length > 0 ? (
    <Section title={t('attachments.title')}>
      <AttachmentGrid record={record} />
    </Section>
  ) : null;
}
