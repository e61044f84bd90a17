import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Agenda } from '../../api/generated';
import { AgendaIcon } from '../../components/records/AgendaIcon';
import { Badge, ListRow } from '../../components/ui';
import { useIsFirstSyncIncomplete } from '../../hooks/useSyncStatus';
import type { AgendasScreenProps } from '../../types/navigation';

interface AgendaRowProps {
  agenda: Agenda;
  recordCount?: number;
  unsyncedCount?: number;
}

export function AgendaRow({
  agenda,
  recordCount = 0,
  unsyncedCount = 0,
}: AgendaRowProps): ReactElement {
  const { t } = useTranslation('records');
  const navigation = useNavigation<AgendasScreenProps<'Agendas'>['navigation']>();
  const isDownloading = useIsFirstSyncIncomplete();
  return (
    <ListRow
      leading={<AgendaIcon agenda={agenda} />}
      title={agenda.name}
      subtitle={
        recordCount === 0 && isDownloading
          ? t('firstSync.notStarted')
          : t('recordCount', { count: recordCount })
      }
      trailing={
        unsyncedCount > 0 && (
          <Badge
            icon="cloud-upload-outline"
            tone="gray"
            label={String(unsyncedCount)}
            accessibilityLabel={t('agendas.unsyncedCount', { count: unsyncedCount })}
          />
        )
      }
      hasChevron
      onPress={() => navigation.navigate('RecordList', { agendaId: agenda.id })}
    />
  );
}
