import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { HttpError, TransportError } from '../../api/errors';
import type { Attachment } from '../../api/generated';
import { useAccount } from '../../context/AccountContext';
import type { FileSharing } from '../../services/mediaServices';
import { ensureLocalFile } from '../../sync/localFiles';
import { useToast } from '../ui';

/** Hands the file to another app, downloading it first if needed. */
export function useFileExport(
  attachment: Attachment,
  method: keyof FileSharing,
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation('files');
  const account = useAccount();
  const showToast = useToast();
  return useMutation({
    mutationFn: async () => {
      const path = await ensureLocalFile(account, attachment);
      await account.services.fileSharing[method]({
        path,
        fileName: attachment.fileName,
        mime: attachment.mime,
      });
    },
    onError: error => {
      const isDownloadError = error instanceof HttpError || error instanceof TransportError;
      showToast(t(`exportFailure.${isDownloadError ? 'download' : method}`), 'error');
    },
  });
}
