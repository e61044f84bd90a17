import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  QueryState,
  Screen,
  ScreenHeader,
  ScrollContent,
  useConfirm,
  useToast,
} from '../../components/ui';
import { useLocalWrite } from '../../components/useLocalWrite';
import { useFormatters } from '../../hooks/useFormatters';
import { useStorageUsage } from '../../hooks/useStorageUsage';
import { freeStorage } from '../../usecases/freeStorage';
import { KeptItems } from './KeptItems';
import { UsageCard } from './UsageCard';

function FreeUpButton({ cachedBytes }: { cachedBytes: number }): ReactElement {
  const { t } = useTranslation('files');
  const { formatFileSize } = useFormatters();
  const confirm = useConfirm();
  const showToast = useToast();
  const label =
    cachedBytes > 0
      ? t('storage.freeUp', { size: formatFileSize(cachedBytes) })
      : t('storage.nothingToFree');

  const freeUp = useLocalWrite(freeStorage, () => showToast(t('storage.freed')));

  async function confirmFreeUp(): Promise<void> {
    if (
      await confirm({
        title: t('storage.freeUpQuestion'),
        message: t('storage.freeUpMessage'),
        confirmLabel: label,
      })
    ) {
      freeUp.mutate();
    }
  }

  return (
    <Button
      grow
      label={label}
      disabled={cachedBytes === 0}
      isBusy={freeUp.isPending}
      onPress={() => void confirmFreeUp()}
    />
  );
}

export function StorageScreen(): ReactElement {
  const { t } = useTranslation('files');
  const query = useStorageUsage();
  return (
    <Screen
      header={<ScreenHeader title={t('storage.title')} />}
      footer={query.data && <FreeUpButton cachedBytes={query.data.cachedBytes} />}
    >
      <QueryState query={query}>
        {usage => (
          <ScrollContent>
            <UsageCard usage={usage} />
            <KeptItems />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
