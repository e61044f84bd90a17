import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attachment } from '../../api/generated';
import { IconButton } from '../ui';
import { useFileExport } from './useFileExport';

export function ShareButton({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation();
  const share = useFileExport(attachment, 'shareFile');
  return (
    <IconButton
      icon="share-outline"
      label={t('share')}
      disabled={share.isPending}
      onPress={share.mutate}
    />
  );
}
