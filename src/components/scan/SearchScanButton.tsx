import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { getStoredCode } from '../../usecases/findRecordsByCode';
import { IconButton, useDisclosure } from '../ui';
import { SingleScanSheet } from './SingleScanSheet';

export function SearchScanButton({ onScan }: { onScan: (code: string) => void }): ReactElement {
  const { t } = useTranslation('scan');
  const account = useAccount();
  const sheet = useDisclosure();
  const { mutate: searchForCode } = useMutation({
    mutationFn: (code: string) => getStoredCode(account, code),
    onSettled: (storedCode, _error, code) => onScan(storedCode ?? code),
  });
  return (
    <>
      <IconButton icon="barcode-outline" label={t('scanCode')} onPress={sheet.open} />
      <SingleScanSheet
        isOpen={sheet.isOpen}
        title={t('scanCode')}
        onScan={searchForCode}
        onClose={sheet.close}
      />
    </>
  );
}
