import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, useConfirm } from '../../components/ui';
import { useClosingAction } from './useClosingAction';

export function DiscardDraftButton({
  discardDraft,
}: {
  discardDraft: () => Promise<void>;
}): ReactElement {
  const { t } = useTranslation(['transfers', 'common']);
  const confirm = useConfirm();
  const { runAction, isBusy } = useClosingAction(async () => {
    await discardDraft();
    return t('discard.done');
  });

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      runAction();
    }
  }

  return (
    <IconButton
      icon="trash-outline"
      color="textMuted"
      label={t('discard.label')}
      disabled={isBusy}
      onPress={() => void confirmDiscard()}
    />
  );
}
