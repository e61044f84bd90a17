import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { User } from '../../api/generated';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  Banner,
  Button,
  QueryState,
  Screen,
  ScreenHeader,
  ScrollContent,
  SkeletonList,
  useDisclosure,
} from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import type { DraftControls } from '../../hooks/useDraft';
import { useFormatters } from '../../hooks/useFormatters';
import { type TransferDraft, useAssets, useTransferableAgendas } from '../../hooks/useTransfers';
import { transferAssets } from '../../usecases/transferAssets';
import { toDateOnly } from '../../utils/dateOnly';
import { AssetList } from './AssetList';
import { BatchScanSheet } from './BatchScanSheet';
import { DiscardDraftButton } from './DiscardDraftButton';
import { TransferDetailsCard } from './TransferDetailsCard';
import { buildTransferItem, findFormError } from './transferItems';
import { useClosingAction } from './useClosingAction';
import { useTransferDraft } from './useTransferDraft';

interface TransferFormProps {
  recordId: string | undefined;
  draftId: string;
  user: User;
  draftControls: DraftControls<TransferDraft>;
}

export function TransferForm({
  recordId,
  draftId,
  user,
  draftControls,
}: TransferFormProps): ReactElement {
  const { t } = useTranslation(['transfers', 'scan', 'common']);
  const account = useAccount();
  const { formatTimePhrase } = useFormatters();
  const scanSheet = useDisclosure();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { draft, isStored, updateDraft, addAsset, removeAsset } = useTransferDraft(
    draftControls,
    recordId,
  );
  const details = { date: toDateOnly(new Date()), ...draft };
  const { runAction: submitTransfer, isBusy } = useClosingAction(async () => {
    const input = { ...details, draftId };
    const count = await draftControls.submitDraft(() => transferAssets(account, input));
    const transferred = t('transferred', { count });
    const skippedCount = draft.recordIds.length - count;
    return skippedCount > 0
      ? t('transferredWithSkipped', { transferred, skippedCount })
      : transferred;
  });

  const transferableAgendas = useTransferableAgendas();
  // Paused on submit, or each row would turn into "Already there" while the screen closes.
  const assetsQuery = useAssets(draft.recordIds, { isPaused: isBusy });
  const items = assetsQuery.data?.map(asset => buildTransferItem(asset, draft.target, user)) ?? [];
  const readyCount = items.filter(item => !item.problem).length;
  const formError = findFormError(items, draft.target);
  const errorText = wasSubmitted && formError ? t(`errors.${formError}`) : undefined;
  const isListError = formError === 'noAssets';

  function submitForm(): void {
    setWasSubmitted(formError !== null);
    if (isListError) {
      scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
    } else if (formError) {
      scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
    } else {
      submitTransfer();
    }
  }

  // A transfer of one record starts with that asset, and a batch starts with its target.
  const isListFirst = recordId !== undefined && draft.recordIds.length === 1;
  const assetList = (
    <QueryState query={assetsQuery} skeleton={<SkeletonList rowCount={1} />}>
      {() => (
        <AssetList
          items={items}
          error={isListError ? errorText : undefined}
          onAdd={addAsset}
          onRemove={removeAsset}
        />
      )}
    </QueryState>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          leading="close"
          title={t(draft.recordIds.length === 1 ? 'singleTitle' : 'title')}
          right={isStored && <DiscardDraftButton discardDraft={draftControls.discardDraft} />}
        />
      }
      footer={
        <>
          <Button
            variant="secondary"
            icon="barcode-outline"
            label={t('scan:scan')}
            onPress={scanSheet.open}
          />
          <Button
            grow
            label={items.length > 1 ? t('submit', { count: readyCount }) : t('transfer')}
            disabled={!assetsQuery.data || assetsQuery.isPlaceholderData}
            isBusy={isBusy}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent ref={scrollRef}>
        <OfflineBanner />
        {draftControls.hasSaveFailed && (
          <Banner tone="red" icon="alert-circle-outline" message={t('common:errors.saveFailed')} />
        )}
        {draftControls.restoredDraft && (
          <Banner
            tone="blue"
            icon="create-outline"
            message={t('draftRestored', {
              time: formatTimePhrase(draftControls.restoredDraft.updatedAt),
            })}
          />
        )}
        {isListFirst && assetList}
        <TransferDetailsCard
          details={details}
          agendas={items.length > 0 ? items.map(item => item.agenda) : transferableAgendas}
          targetError={isListError ? undefined : errorText}
          onChange={updateDraft}
        />
        {!isListFirst && assetList}
      </ScrollContent>
      <BatchScanSheet
        isOpen={scanSheet.isOpen}
        draft={draft}
        user={user}
        onAdd={addAsset}
        onClose={scanSheet.close}
      />
    </Screen>
  );
}
