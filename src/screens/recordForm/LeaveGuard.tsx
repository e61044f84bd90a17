import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../components/ui';

interface LeaveGuardProps {
  isActive: boolean;
  canKeepDraft: boolean;
  discard: UseMutationResult<void, Error, void>;
}

/** Asks what to do with unsaved input before any navigation removes the form. */
export function LeaveGuard({ isActive, canKeepDraft, discard }: LeaveGuardProps): ReactElement {
  const { t } = useTranslation(['recordForm', 'common']);
  const navigation = useNavigation();

  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, event => setBlockedAction(event.data.action));

  function closeSheet(): void {
    setBlockedAction(null);
  }

  function leaveForm(): void {
    closeSheet();
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <Sheet
      isOpen={blockedAction !== null}
      title={t('leave.title')}
      message={canKeepDraft ? t('leave.message') : t('draftFailed')}
      onClose={closeSheet}
    >
      {canKeepDraft && <Button label={t('leave.keepDraft')} onPress={leaveForm} />}
      <Button
        variant="danger"
        label={t('common:discard')}
        isBusy={discard.isPending}
        onPress={() => discard.mutate(undefined, { onSuccess: leaveForm })}
      />
      <Button variant="secondary" label={t('leave.keepEditing')} onPress={closeSheet} />
    </Sheet>
  );
}
