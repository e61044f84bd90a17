import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  QueryState,
  Screen,
  ScreenHeader,
  SkeletonDetail,
  UnavailableState,
} from '../../components/ui';
import { useStoppedTransfer } from '../../hooks/useTransfers';
import { useCurrentUser } from '../../hooks/useUsers';
import type { RootScreenProps } from '../../types/navigation';
import { StoppedTransferForm } from './StoppedTransferForm';

export function StoppedTransferScreen({ route }: RootScreenProps<'StoppedTransfer'>): ReactElement {
  const { t } = useTranslation('transfers');
  const { data: user } = useCurrentUser();
  const query = useStoppedTransfer(route.params.changeId);

  if (query.data && user) {
    return <StoppedTransferForm {...query.data} user={user} />;
  }
  return (
    <Screen header={<ScreenHeader leading="close" title={t('stopped.title')} />}>
      <QueryState query={query} skeleton={<SkeletonDetail />}>
        {transfer =>
          !transfer && (
            <UnavailableState
              icon="checkmark-done-outline"
              tone="green"
              title={t('stopped.resolved.title')}
              message={t('stopped.resolved.message')}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
