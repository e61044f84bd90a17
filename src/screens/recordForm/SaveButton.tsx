import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsAddingFiles } from '../../components/attachments/useAddPickedFiles';
import { useFieldCaptures } from '../../components/location/useFieldCaptures';
import { Button } from '../../components/ui';

interface SaveButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

/** Waits for files and positions, because one that arrives after the save would be lost. */
export function SaveButton({ isBusy, onPress }: SaveButtonProps): ReactElement {
  const { t } = useTranslation(['recordForm', 'common']);
  const isAddingFiles = useIsAddingFiles();
  const { isCapturing, cancelCaptures } = useFieldCaptures();
  return (
    <>
      {isCapturing && <Button variant="secondary" label={t('skipGps')} onPress={cancelCaptures} />}
      <Button
        grow
        label={isCapturing ? t('waitingForGps') : t('common:save')}
        isBusy={isBusy || isAddingFiles || isCapturing}
        onPress={onPress}
      />
    </>
  );
}
