import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader, SkeletonDetail } from '../../components/ui';
import { useDraft } from '../../hooks/useDraft';
import { getTransferDraftId, type TransferDraft } from '../../hooks/useTransfers';
import { useCurrentUser } from '../../hooks/useUsers';
import type { RootScreenProps } from '../../types/navigation';
import { TransferForm } from './TransferForm';

export function AssetTransferScreen({ route }: RootScreenProps<'AssetTransfer'>): ReactElement {
  const { t } = useTranslation('transfers');
  const { recordId, draftId = getTransferDraftId(recordId) } = route.params;
  const { data: user } = useCurrentUser();
  const draftControls = useDraft<TransferDraft>(draftId);

  if (!user || draftControls.restoredDraft === undefined) {
    return (
      <Screen
        header={<ScreenHeader leading="close" title={t(recordId ? 'singleTitle' : 'title')} />}
      >
        <SkeletonDetail />
      </Screen>
    );
  }
  return (
    <TransferForm recordId={recordId} draftId={draftId} user={user} draftControls={draftControls} />
  );
}
