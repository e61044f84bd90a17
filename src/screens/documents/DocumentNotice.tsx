import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useEntityChanges } from '../../hooks/useChanges';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useNetwork';
import { useHasRight, useUserName } from '../../hooks/useUsers';
import type { PendingChange } from '../../types/changes';
import type { DisplayedDocument } from '../../types/files';
import { resendCheckIn } from '../../usecases/resendCheckIn';
import { useCheckOutErrorToast } from './useCheckOutErrorToast';

interface NoticeProps {
  document: DisplayedDocument;
}

export function SyncNotice({ document }: NoticeProps): ReactElement | null {
  const { t } = useTranslation('documents');
  const account = useAccount();
  const navigation = useNavigation();
  const { data: changes = [] } = useEntityChanges(document.id);
  const resend = useMutation({
    // The displayed current version is the refused one.
    mutationFn: (change: PendingChange<'checkIn'>) =>
      resendCheckIn(account, change, document.currentVersion - 1),
    onError: useCheckOutErrorToast(),
  });

  if (document.syncState === 'synced') {
    return null;
  }
  if (document.syncState === 'pending') {
    return <Banner icon="cloud-upload-outline" message={t('detail.pending')} />;
  }
  // Either the check-in or the upload of its file is refused once the check-out has ended.
  const isCheckOutLost = changes.some(change => change.error?.status === 409);
  const refusedCheckIn =
    isCheckOutLost &&
    changes.filter(change => change.state !== 'undone').find(change => change.kind === 'checkIn');
  const isHeldByOther = document.checkedOutBy !== null && document.checkedOutBy !== account.userId;
  const action =
    refusedCheckIn && !isHeldByOther
      ? { label: t('detail.sendAgain'), onPress: () => resend.mutate(refusedCheckIn) }
      : {
          label: t('detail.showProblem'),
          onPress: () => navigation.navigate('SyncStatus', undefined, { pop: true }),
        };
  return (
    <Banner
      tone="red"
      icon="alert-circle-outline"
      message={t(refusedCheckIn ? 'detail.checkOutLost' : 'detail.failed')}
      action={resend.isPending ? undefined : action}
    />
  );
}

export function CheckOutNotice({ document }: NoticeProps): ReactElement | null {
  const { t } = useTranslation('documents');
  const { userId } = useAccount();
  const { formatTimePhrase } = useFormatters();
  const getUserName = useUserName();
  const isOnline = useIsOnline();
  const canWrite = useHasRight('documents:write');
  const { checkedOutBy, checkedOutAt, syncState } = document;

  if (checkedOutBy !== null && checkedOutBy !== userId) {
    const name = getUserName(checkedOutBy);
    return (
      <Banner
        tone="amber"
        icon="lock-closed-outline"
        title={t('heldBy', { name })}
        message={t('detail.heldByOther')}
      />
    );
  }
  if (syncState !== 'synced') {
    return null;
  }
  if (checkedOutAt !== null) {
    return (
      <Banner
        tone="blue"
        icon="create-outline"
        message={t('detail.heldByYou', { time: formatTimePhrase(checkedOutAt) })}
      />
    );
  }
  return canWrite && !isOnline ? (
    <Banner icon="cloud-offline-outline" message={t('detail.checkOutOffline')} />
  ) : null;
}
