import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/RuntimeContext';
import { useToast } from './ui';

/** Opens the system's share sheet, and reports its failure in a toast. */
export function useShareText(): UseMutationResult<void, Error, { title: string; text: string }> {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();
  return useMutation({
    mutationFn: content => links.shareText(content),
    onError: () => showToast(t('errors.unexpected'), 'error'),
  });
}
