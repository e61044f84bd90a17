import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '../../api/generated';
import { ScannerSheet } from '../../components/scan/ScannerSheet';
import { Button, Card, IconTile, ListRow, LiveRegion, useToast } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import type { TransferDraft } from '../../hooks/useTransfers';
import { getAssets } from '../../repositories/assets';
import { findRecordsByCode } from '../../usecases/findRecordsByCode';
import { normalizeCode } from '../../utils/barcodes';
import { classifyScan, isTransferable, type ScanOutcome } from './classifyScan';
import { buildTransferItem } from './transferItems';

interface BatchScanSheetProps {
  isOpen: boolean;
  draft: TransferDraft;
  user: User;
  onAdd: (recordId: string) => void;
  onClose: () => void;
}

/** Adds each scanned asset without a touch. No outcome interrupts the scanning. */
export function BatchScanSheet({
  isOpen,
  draft,
  user,
  onAdd,
  onClose,
}: BatchScanSheetProps): ReactElement {
  const { t } = useTranslation(['transfers', 'common']);
  const account = useAccount();
  const showToast = useToast();
  const scan = useMutation({
    mutationFn: async (rawCode: string) => {
      const { records } = await findRecordsByCode(account, rawCode);
      const assets = await getAssets(
        account.database,
        records.map(record => record.id),
      );
      const matches = assets.map(asset => buildTransferItem(asset, draft.target, user));
      return classifyScan(matches, draft.recordIds);
    },
    onSuccess: ({ status, item }) => {
      if (status === 'repeated') {
        return;
      }
      account.services.vibration.playPattern(status === 'added' ? 'success' : 'warning');
      if (item && isTransferable(item)) {
        onAdd(item.record.id);
      }
    },
    onError: () => showToast(t('common:errors.unexpected'), 'error'),
  });

  function closeSheet(): void {
    scan.reset();
    onClose();
  }

  const assetCount = t('list.count', { count: draft.recordIds.length });
  return (
    <ScannerSheet
      isOpen={isOpen}
      title={t('scanner.title')}
      keepsScreenOn
      onCode={({ rawCode }) => scan.mutate(rawCode)}
      onClose={closeSheet}
    >
      <LiveRegion announcement={scan.data && t(`statuses.${scan.data.status}`)}>
        <Card>
          {scan.isPending || scan.isSuccess ? (
            <LastScanRow
              code={normalizeCode(scan.variables, account.serverUrl)}
              outcome={scan.data}
            />
          ) : (
            <ListRow
              leading={<IconTile icon="barcode-outline" tone="gray" />}
              title={t('scanner.ready')}
              subtitle={t('scanner.readyMessage')}
            />
          )}
        </Card>
      </LiveRegion>
      {draft.recordIds.length > 0 ? (
        <Button label={t('scanner.done', { assetCount })} onPress={closeSheet} />
      ) : (
        <Button variant="secondary" label={t('common:cancel')} onPress={closeSheet} />
      )}
    </ScannerSheet>
  );
}

interface LastScanRowProps {
  code: string;
  /** Absent while the code is being looked up. */
  outcome: ScanOutcome | undefined;
}

function LastScanRow({ code, outcome }: LastScanRowProps): ReactElement {
  const { t } = useTranslation(['transfers', 'scan']);
  if (!outcome) {
    return (
      <ListRow
        leading={<IconTile icon="search-outline" tone="gray" />}
        title={code}
        subtitle={t('scan:searching')}
      />
    );
  }
  const { status, item } = outcome;
  const isListed = status === 'added' || status === 'repeated';
  return (
    <ListRow
      leading={
        isListed ? (
          <IconTile icon="checkmark" tone="green" />
        ) : (
          <IconTile icon="alert" tone="amber" />
        )
      }
      title={item?.record.title ?? code}
      subtitle={[t(`statuses.${status}`), item?.record.key].filter(Boolean).join(' · ')}
    />
  );
}
