import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsAddingFiles } from '../../components/attachments/useAddPickedFiles';
import { useFieldCaptures } from '../../components/location/useFieldCaptures';
import { Button, useConfirm } from '../../components/ui';

interface SaveButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

/** Waits for files and positions, because one that arrives after the save would be lost. */
export function SaveButton({ isBusy, onPress }: SaveButtonProps): ReactElement {
  const { t } = useTranslation(['recordForm', 'common']);
  const isAddingFiles = useIsAddingFiles();
  const { isCapturing, hasUnconfirmedFix, cancelCaptures } = useFieldCaptures();
  const confirm = useConfirm();

  async function confirmSave(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('unconfirmedFix.title'),
      message: t('unconfirmedFix.message'),
      confirmLabel: t('unconfirmedFix.confirm'),
    });
    if (isConfirmed) {
      onPress();
    }
  }

  return (
    <>
      {isCapturing && <Button variant="secondary" label={t('skipGps')} onPress={cancelCaptures} />}
      <Button
        grow
        label={isCapturing ? t('waitingForGps') : t('common:save')}
        isBusy={isBusy || isAddingFiles || isCapturing}
        onPress={hasUnconfirmedFix ? () => void confirmSave() : onPress}
      />
    </>
  );
}
