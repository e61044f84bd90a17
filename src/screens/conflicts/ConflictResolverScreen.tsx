import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  QueryState,
  Screen,
  ScreenHeader,
  SkeletonDetail,
  UnavailableState,
} from '../../components/ui';
import { useAgenda } from '../../hooks/useAgendas';
import { useConflict } from '../../hooks/useChanges';
import type { RootScreenProps } from '../../types/navigation';
import { DeletionConflict } from './DeletionConflict';
import { FieldConflicts } from './FieldConflicts';

export function ConflictResolverScreen({
  route,
}: RootScreenProps<'ConflictResolver'>): ReactElement {
  const { t } = useTranslation('conflicts');
  const conflictQuery = useConflict(route.params.recordId);
  const conflict = conflictQuery.data;
  const agendaQuery = useAgenda(conflict?.record.agendaId);

  if (conflict && agendaQuery.data) {
    const Resolver = conflict.type === 'fields' ? FieldConflicts : DeletionConflict;
    return <Resolver conflict={conflict} agenda={agendaQuery.data} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('title')} leading="close" />}>
      <QueryState<unknown>
        query={conflict ? agendaQuery : conflictQuery}
        skeleton={<SkeletonDetail />}
      >
        {() => (
          <UnavailableState
            icon="checkmark"
            tone="green"
            title={t('noConflictTitle')}
            message={t('noConflictMessage')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
