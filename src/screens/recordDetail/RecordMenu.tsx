import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordViewProps } from '../../components/records/recordViewProps';
import {
  ActionSheet,
  IconButton,
  useConfirm,
  useDisclosure,
  useToast,
  type SheetAction,
} from '../../components/ui';
import { useLocalWrite } from '../../components/useLocalWrite';
import { useShareText } from '../../components/useShareText';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useFieldFormatter } from '../../hooks/useFieldFormatter';
import { deleteRecord } from '../../usecases/deleteRecord';
import { isPaymentLocked } from '../../utils/payments';
import { getAmountCurrency, getFilledFields } from '../../utils/recordFields';

export function RecordMenu({ record, agenda }: RecordViewProps): ReactElement {
  const { t } = useTranslation(['records', 'common']);
  const closeScreen = useCloseScreen();
  const formatValue = useFieldFormatter();
  const confirm = useConfirm();
  const showToast = useToast();
  const sheet = useDisclosure();
  const sharing = useShareText();
  const deletion = useLocalWrite(deleteRecord, () => {
    closeScreen();
    showToast(t('deletion.done'));
  });

  function shareRecord(): void {
    const { title, key, values, referenceTitles } = record;
    const options = { referenceTitles, currency: getAmountCurrency(values) };
    const lines = getFilledFields(agenda, values)
      .filter(field => field.type !== 'table')
      .map(field => `${field.label}: ${formatValue(field, values[field.key], options)}`);
    sharing.mutate({ title, text: [title, key, ...lines].filter(Boolean).join('\n') });
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.title'),
      message: t('deletion.message', { title: record.title }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(record);
    }
  }

  const actions: SheetAction[] = [
    { label: t('common:share'), icon: 'share-outline', onPress: shareRecord },
  ];
  if (agenda.canDelete && record.syncState !== 'conflict' && !isPaymentLocked(record)) {
    actions.push({
      label: t('common:delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: confirmAndDelete,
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
