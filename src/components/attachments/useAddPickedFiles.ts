import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import { useSettings } from '../../hooks/useSettings';
import type { FileTarget } from '../../types/files';
import { addPickedFile } from '../../usecases/addPickedFile';
import { useToast } from '../ui';
import { useFileErrorToast } from './useFileErrorToast';

const MUTATION_KEY = ['addPickedFiles'];

interface FileAdder {
  /** Opens the system picker. A refused file does not stop the other chosen ones. */
  addPickedFiles: (target: FileTarget) => void;
  isAdding: boolean;
}

export function useAddPickedFiles(): FileAdder {
  const { t } = useTranslation('files');
  const account = useAccount();
  const { photoQuality } = useSettings().settings;
  const showToast = useToast();
  const showFileErrors = useFileErrorToast();

  async function pickAndAddFiles(target: FileTarget): Promise<void> {
    const files = await account.services.filePicker.pickFiles({ allowMultiple: true });
    const errors: unknown[] = [];
    for (const file of files) {
      await addPickedFile(account, target, { file, photoQuality }).catch((error: unknown) =>
        errors.push(error),
      );
    }
    if (errors.length > 0) {
      showFileErrors(...errors);
    } else if (files.length > 0) {
      showToast(t('filesAdded', { count: files.length }));
    }
  }

  const { mutate, isPending } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: pickAndAddFiles,
    onError: error => showFileErrors(error),
  });
  return { addPickedFiles: mutate, isAdding: isPending };
}

export function useIsAddingFiles(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}
