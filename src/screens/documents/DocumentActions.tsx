import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useToast } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useIsOnline } from '../../hooks/useNetwork';
import { useHasRight } from '../../hooks/useUsers';
import type { DisplayedDocument } from '../../types/files';
import { setDocumentCheckOut } from '../../usecases/setDocumentCheckOut';
import { CheckInButton } from './CheckInButton';
import { useCheckOutErrorToast } from './useCheckOutErrorToast';

interface DocumentActionsProps {
  document: DisplayedDocument;
  onOpen: () => void;
}

export function DocumentActions({ document, onOpen }: DocumentActionsProps): ReactElement {
  const { t } = useTranslation('documents');
  const account = useAccount();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const canChange = useHasRight('documents:write') && document.syncState === 'synced';

  const checkOut = useMutation({
    mutationFn: (isCheckedOut: boolean) => setDocumentCheckOut(account, document.id, isCheckedOut),
    onSuccess: (_, isCheckedOut) =>
      showToast(t(isCheckedOut ? 'checkOut.taken' : 'checkOut.cancelled')),
    onError: useCheckOutErrorToast(),
  });
  const checkOutProps = {
    grow: true,
    variant: 'secondary',
    disabled: !isOnline,
    isBusy: checkOut.isPending,
  } as const;

  if (canChange && document.checkedOutBy === account.userId) {
    return (
      <>
        <Button
          {...checkOutProps}
          grow={false}
          label={t('checkOut.cancel')}
          onPress={() => checkOut.mutate(false)}
        />
        <CheckInButton document={document} />
      </>
    );
  }
  return (
    <>
      {canChange && document.checkedOutBy === null && (
        <Button
          {...checkOutProps}
          label={t('checkOut.action')}
          onPress={() => checkOut.mutate(true)}
        />
      )}
      <Button grow label={t('detail.open')} onPress={onOpen} />
    </>
  );
}
