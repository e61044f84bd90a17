import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, useConfirm } from '../../components/ui';
import { useLocalWrite } from '../../components/useLocalWrite';
import type { Account } from '../../sync/account';

interface RemoveButtonProps {
  /** `discard` reverts a change. `dismiss` removes the notice of one that was already refused. */
  action: 'discard' | 'dismiss';
  id: string;
  name: string;
  removeItem: (account: Account, id: string) => Promise<void>;
}

export function RemoveButton({ action, id, name, removeItem }: RemoveButtonProps): ReactElement {
  const { t } = useTranslation('sync');
  const confirm = useConfirm();
  const removal = useLocalWrite(removeItem);
  const label = t(`${action}.label`);

  async function confirmRemoval(): Promise<void> {
    const message = t(`${action}.message`, { name });
    if (
      await confirm({
        title: t(`${action}.title`),
        message,
        confirmLabel: label,
        isDestructive: true,
      })
    ) {
      removal.mutate(id);
    }
  }

  return (
    <Button
      grow
      variant={action === 'discard' ? 'danger' : 'secondary'}
      label={label}
      isBusy={removal.isPending}
      onPress={confirmRemoval}
    />
  );
}
