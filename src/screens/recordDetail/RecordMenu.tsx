import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordSlotProps } from '../../components/records/recordSlotProps';
import {
  ActionSheet,
  IconButton,
  useConfirm,
  useDisclosure,
  useToast,
  type SheetAction,
} from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useFieldFormatter } from '../../hooks/useFieldFormatter';
import { deleteRecord } from '../../usecases/deleteRecord';
import { isPaymentLocked } from '../../utils/payments';
import { getAmountCurrency, getFilledFields } from '../../utils/recordFields';

export function RecordMenu({ record, agenda }: RecordSlotProps): ReactElement {
  const { t } = useTranslation(['records', 'common']);
  const navigation = useNavigation();
  const account = useAccount();
  const formatValue = useFieldFormatter();
  const confirm = useConfirm();
  const showToast = useToast();
  const sheet = useDisclosure();
  const { mutate: runAction } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onError: () => showToast(t('common:errors.unexpected'), 'error'),
  });

  function shareRecord(): Promise<void> {
    const { title, key, values, referenceTitles } = record;
    const options = { referenceTitles, currency: getAmountCurrency(values) };
    const lines = getFilledFields(agenda, values)
      .filter(field => field.type !== 'table')
      .map(field => `${field.label}: ${formatValue(field, values[field.key], options)}`);
    return account.services.links.shareText({
      title,
      text: [title, key, ...lines].filter(Boolean).join('\n'),
    });
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.title'),
      message: t('deletion.message', { title: record.title }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRecord(account, record);
      navigation.goBack();
      showToast(t('deletion.done'));
    }
  }

  const actions: SheetAction[] = [
    { label: t('common:share'), icon: 'share-outline', onPress: () => runAction(shareRecord) },
  ];
  if (agenda.canDelete && record.syncState !== 'conflict' && !isPaymentLocked(record)) {
    actions.push({
      label: t('common:delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => runAction(confirmAndDelete),
    });
  }
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common:moreActions')} onPress={sheet.open} />
      <ActionSheet
        isOpen={sheet.isOpen}
        title={record.title}
        actions={actions}
        onClose={sheet.close}
      />
    </>
  );
}
