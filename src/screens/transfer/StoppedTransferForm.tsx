import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../api/generated';
import { usePlacementText } from '../../components/assets/usePlacementText';
import {
  Banner,
  Button,
  Card,
  ObjectHeader,
  Screen,
  ScreenHeader,
  ScrollContent,
  useConfirm,
  ValueRow,
} from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import type { StoppedTransfer } from '../../repositories/assets';
import { discardChange } from '../../usecases/discardChange';
import { confirmTransfer } from '../../usecases/transferAssets';
import { getPlacement, getTransferTarget, type TransferDetails } from '../../utils/transferRules';
import { TransferDetailsCard } from './TransferDetailsCard';
import { buildTransferItem, findFormError } from './transferItems';
import { useClosingAction } from './useClosingAction';

interface StoppedTransferFormProps extends StoppedTransfer {
  user: User;
}

export function StoppedTransferForm({
  change,
  asset,
  user,
}: StoppedTransferFormProps): ReactElement {
  const { t } = useTranslation(['transfers', 'common']);
  const account = useAccount();
  const confirm = useConfirm();
  const formatPlacement = usePlacementText();
  const { payload } = change;
  const [details, setDetails] = useState<TransferDetails>({
    target: getTransferTarget(payload),
    date: payload.date,
    note: payload.note ?? '',
  });
  const confirmation = useClosingAction(async () => {
    await confirmTransfer(account, change.id, details);
    return t('transferred', { count: 1 });
  });
  const discard = useClosingAction(async () => {
    await discardChange(account, change.id);
    return t('discard.done');
  });

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t('stopped.discardMessage'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      discard.runAction();
    }
  }

  const item = buildTransferItem(asset, details.target, user);
  const formError = findFormError([item], details.target);
  const targetError = item.problem
    ? t(`statuses.${item.problem}`)
    : formError && t(`errors.${formError}`);
  const reason = change.error?.code === 'asset_moved' ? 'moved' : 'refused';

  return (
    <Screen
      header={<ScreenHeader leading="close" title={t('stopped.title')} />}
      footer={
        <>
          <Button
            variant="danger"
            label={t('common:discard')}
            isBusy={discard.isBusy}
            disabled={confirmation.isBusy}
            onPress={() => void confirmDiscard()}
          />
          <Button
            grow
            label={t('stopped.confirm')}
            isBusy={confirmation.isBusy}
            disabled={formError !== null || discard.isBusy}
            onPress={confirmation.runAction}
          />
        </>
      }
    >
      <ScrollContent>
        <ObjectHeader title={asset.record.title} caption={asset.record.key} />
        <Banner
          tone="amber"
          icon="git-compare-outline"
          title={t(`stopped.${reason}.title`)}
          message={t(`stopped.${reason}.message`)}
        />
        <Card>
          {reason === 'moved' && (
            <ValueRow
              label={t('stopped.before')}
              value={formatPlacement({
                location: payload.fromLocation,
                holderId: payload.fromHolderId,
              })}
            />
          )}
          <ValueRow
            isStrong
            label={t('stopped.current')}
            value={formatPlacement(getPlacement(asset.record))}
          />
        </Card>
        <TransferDetailsCard
          details={details}
          agendas={[asset.agenda]}
          targetError={targetError ?? undefined}
          onChange={changes => setDetails({ ...details, ...changes })}
        />
      </ScrollContent>
    </Screen>
  );
}
