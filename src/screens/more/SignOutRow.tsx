import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, useConfirm, useToast } from '../../components/ui';
import { useRuntime } from '../../context/RuntimeContext';
import { useActiveDraftCount } from '../../hooks/useDraft';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { signOut } from '../../usecases/signOut';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('more');
  const runtime = useRuntime();
  const confirm = useConfirm();
  const showToast = useToast();
  const { unsyncedCount } = useSyncStatus();
  const draftCount = useActiveDraftCount().data ?? 0;
  const { mutate, isPending } = useMutation({
    mutationFn: () => signOut(runtime),
    onError: () => showToast(t('signOut.failed'), 'error'),
  });

  async function confirmSignOut(): Promise<void> {
    const warnings = [
      ...(unsyncedCount > 0 ? [t('signOut.unsyncedChanges', { count: unsyncedCount })] : []),
      ...(draftCount > 0 ? [t('signOut.drafts', { count: draftCount })] : []),
    ];
    const confirmation =
      warnings.length > 0
        ? {
            title: t('signOut.warningTitle'),
            message: [...warnings, t('signOut.warningMessage')].join(' '),
            confirmLabel: t('signOut.warningConfirm'),
          }
        : {
            title: t('signOut.title'),
            message: t('signOut.message'),
            confirmLabel: t('signOut.label'),
          };
    if (!isPending && (await confirm({ ...confirmation, isDestructive: true }))) {
      mutate();
    }
  }

  return (
    <MenuRow
      icon="log-out-outline"
      color="red"
      label={isPending ? t('signOut.pending') : t('signOut.label')}
      hasChevron={false}
      onPress={confirmSignOut}
    />
  );
}
