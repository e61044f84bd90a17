import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordAttachments } from '../../components/attachments/RecordAttachments';
import { PaymentNotice } from '../../components/payments/PaymentNotice';
import type { RecordViewProps } from '../../components/records/recordViewProps';
import { useSyncRefreshControl } from '../../components/sync/useSyncRefreshControl';
import { Screen, ScreenHeader, ScrollContent, SegmentedControl } from '../../components/ui';
import { AgendaActionButtons } from '../../components/workflow/AgendaActionButtons';
import { OpenTaskNotice } from '../../components/workflow/OpenTaskNotice';
import type { RecordDetailTab } from '../../types/navigation';
import { DetailsTab } from './DetailsTab';
import { DraftNotice } from './DraftNotice';
import { HistoryTab } from './HistoryTab';
import { QuickActions } from './QuickActions';
import { RecordHeader } from './RecordHeader';
import { RecordMenu } from './RecordMenu';
import { StoppedChangeNotice } from './StoppedChangeNotice';
import { useFooterButtons } from './useFooterButtons';
import { useMarkRecordOpened } from './useMarkRecordOpened';

const TAB_COMPONENTS = { details: DetailsTab, attachments: RecordAttachments, history: HistoryTab };

export function RecordDetail({
  record,
  agenda,
  initialTab,
}: RecordViewProps & { initialTab: RecordDetailTab }): ReactElement {
  const { t } = useTranslation('records');
  const [tab, setTab] = useState(initialTab);
  const refreshControl = useSyncRefreshControl();
  const footerButtons = useFooterButtons({ record, agenda });
  useMarkRecordOpened(record.id);
  const TabContent = TAB_COMPONENTS[tab];
  const attachmentCount = record.attachments.length;

  return (
    <Screen
      header={
        <ScreenHeader
          title={record.key || agenda.name}
          right={<RecordMenu record={record} agenda={agenda} />}
        />
      }
      footer={footerButtons}
    >
      <ScrollContent refreshControl={refreshControl}>
        <RecordHeader record={record} agenda={agenda} />
        <StoppedChangeNotice record={record} />
        <DraftNotice recordId={record.id} />
        <OpenTaskNotice record={record} />
        <PaymentNotice record={record} agenda={agenda} />
        <QuickActions record={record} agenda={agenda} />
        <AgendaActionButtons record={record} agenda={agenda} />
        <SegmentedControl<RecordDetailTab>
          segments={[
            { value: 'details', label: t('detail.details') },
            {
              value: 'attachments',
              label:
                attachmentCount > 0
                  ? `${t('detail.attachments')} ${attachmentCount}`
                  : t('detail.attachments'),
            },
            { value: 'history', label: t('detail.history') },
          ]}
          value={tab}
          onChange={setTab}
        />
        <TabContent record={record} agenda={agenda} />
      </ScrollContent>
    </Screen>
  );
}
