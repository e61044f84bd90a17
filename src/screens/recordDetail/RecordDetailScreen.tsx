import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordUnavailable } from '../../components/records/RecordUnavailable';
import { QueryState, Screen, ScreenHeader, SkeletonDetail } from '../../components/ui';
import { useAgenda } from '../../hooks/useAgendas';
import { useRecord } from '../../hooks/useRecords';
import type { RootScreenProps } from '../../types/navigation';
import { RecordDetail } from './RecordDetail';
import { useOpenResolverOnConflict } from './useOpenResolverOnConflict';

export function RecordDetailScreen({ route }: RootScreenProps<'RecordDetail'>): ReactElement {
  const { t } = useTranslation('records');
  const recordQuery = useRecord(route.params.recordId);
  const agendaQuery = useAgenda(recordQuery.data?.agendaId);
  useOpenResolverOnConflict(recordQuery.data);

  if (recordQuery.data && agendaQuery.data) {
    return (
      <RecordDetail
        record={recordQuery.data}
        agenda={agendaQuery.data}
        initialTab={route.params.tab ?? 'details'}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title={t('record')} />}>
      <QueryState<unknown>
        query={recordQuery.data ? agendaQuery : recordQuery}
        skeleton={<SkeletonDetail />}
      >
        {() => <RecordUnavailable />}
      </QueryState>
    </Screen>
  );
}
