import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TransferButton } from '../../components/assets/TransferButton';
import { TakePaymentButton } from '../../components/payments/TakePaymentButton';
import type { RecordViewProps } from '../../components/records/recordViewProps';
import { Button } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useUsers';
import { canTakePayment } from '../../utils/payments';
import { canTransferAssets } from '../../utils/transferRules';

/** Returns the buttons of the bottom bar, exactly one of them primary, or null when the user has no action. */
export function useFooterButtons({ record, agenda }: RecordViewProps): ReactElement | null {
  const { t } = useTranslation(['conflicts', 'common']);
  const navigation = useNavigation();
  const { data: user } = useCurrentUser();

  if (record.syncState === 'conflict') {
    return (
      <Button
        grow
        icon="git-compare-outline"
        label={t('title')}
        onPress={() => navigation.navigate('ConflictResolver', { recordId: record.id })}
      />
    );
  }
  const canPay = user !== undefined && canTakePayment(record, agenda, user);
  const canTransfer = user !== undefined && canTransferAssets(agenda, user);
  const isEditPrimary = !canPay && !canTransfer;
  if (isEditPrimary && !agenda.canUpdate) {
    return null;
  }
  return (
    <>
      {agenda.canUpdate && (
        <Button
          grow={isEditPrimary}
          variant={isEditPrimary ? 'primary' : 'secondary'}
          icon="create-outline"
          label={t('common:edit')}
          onPress={() =>
            navigation.navigate('RecordForm', { agendaId: agenda.id, recordId: record.id })
          }
        />
      )}
      {canTransfer && <TransferButton recordId={record.id} isPrimary={!canPay} />}
      {canPay && <TakePaymentButton record={record} />}
    </>
  );
}
