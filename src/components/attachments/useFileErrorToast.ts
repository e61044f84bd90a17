import { useTranslation } from 'react-i18next';
import { FileRefusedError } from '../../usecases/addFile';
import { useToast } from '../ui';

/** Returns the function that tells the user why files were not added. */
export function useFileErrorToast(): (...errors: unknown[]) => void {
  const { t } = useTranslation(['files', 'common']);
  const showToast = useToast();

  function describeError(error: unknown): string {
    return error instanceof FileRefusedError
      ? t(`refusal.${error.reason}`, { fileName: error.fileName })
      : t('common:errors.saveFailed');
  }

  return (...errors) => showToast([...new Set(errors.map(describeError))].join('\n'), 'error');
}
