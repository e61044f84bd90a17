import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TransferHistory } from '../../components/assets/TransferHistory';
import { PaymentHistory } from '../../components/payments/PaymentHistory';
import type { RecordViewProps } from '../../components/records/recordViewProps';
import { Card, Section, TimelineRow } from '../../components/ui';
import { WorkflowHistory } from '../../components/workflow/WorkflowHistory';
import { useEditorName } from '../../hooks/useEditorName';
import { useFormatters } from '../../hooks/useFormatters';

export function HistoryTab({ record }: Pick<RecordViewProps, 'record'>): ReactElement {
  const { t } = useTranslation('records');
  const { formatDate, formatTime } = useFormatters();
  const getEditorName = useEditorName();
  const editorName = getEditorName(record.updatedBy);

  return (
    <>
      <WorkflowHistory record={record} />
      <TransferHistory record={record} />
      <PaymentHistory record={record} />
      <Section title={t('detail.lastChange')}>
        <Card>
          <TimelineRow
            title={editorName}
            subtitle={formatDate(record.updatedAt)}
            time={formatTime(record.updatedAt)}
            personName={record.updatedBy ? editorName : undefined}
            icon="desktop-outline"
            tone="gray"
          />
        </Card>
      </Section>
    </>
  );
}
