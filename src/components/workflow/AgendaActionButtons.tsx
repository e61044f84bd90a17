import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AgendaAction, BusinessRecord } from '../../api/generated';
import { useAccount } from '../../context/AccountContext';
import { useEntityChanges } from '../../hooks/useChanges';
import { ActionNotAvailableError, runAgendaAction } from '../../usecases/runAgendaAction';
import { getStatusLabel } from '../../utils/recordFields';
import type { RecordViewProps } from '../records/recordViewProps';
import { Button, resolveIconName, Row, useConfirm, useToast } from '../ui';

interface AgendaActionButtonProps extends RecordViewProps {
  action: AgendaAction;
}

function AgendaActionButton({ action, record, agenda }: AgendaActionButtonProps): ReactElement {
  const { t } = useTranslation(['workflow', 'records', 'common']);
  const account = useAccount();
  const confirm = useConfirm();
  const showToast = useToast();
  const { data: changes = [] } = useEntityChanges(record.id);
  const status = action.toStatus && getStatusLabel(agenda, action.toStatus);
  // Without a new status, nothing else on the screen shows that the action was requested.
  const isQueued =
    !status &&
    changes.some(
      change =>
        change.kind === 'agendaAction' &&
        change.payload.actionId === action.id &&
        change.state !== 'undone',
    );

  const mutation = useMutation({
    mutationFn: (baseRecord: BusinessRecord) => runAgendaAction(account, { action, baseRecord }),
    onSuccess: () =>
      showToast(
        status
          ? t('action.statusChanged', { status })
          : t('action.requested', { label: action.label }),
      ),
    onError: error =>
      showToast(
        error instanceof ActionNotAvailableError
          ? t('action.notAvailable')
          : t('common:errors.saveFailed'),
        'error',
      ),
  });

  async function confirmAction(): Promise<void> {
    const message = status ? t('action.confirmStatus', { status }) : t('action.confirmRequest');
    if (await confirm({ title: record.title, message, confirmLabel: action.label })) {
      mutation.mutate(record);
    }
  }

  return (
    <Button
      variant="tinted"
      label={action.label}
      icon={isQueued ? 'cloud-upload-outline' : resolveIconName(action.icon)}
      accessibilityLabel={
        isQueued ? `${action.label}, ${t('records:syncState.pending')}` : undefined
      }
      disabled={isQueued}
      isBusy={mutation.isPending}
      onPress={() => void confirmAction()}
    />
  );
}

export function AgendaActionButtons({ record, agenda }: RecordViewProps): ReactElement | null {
  // The server sends only the actions that the user's rights allow.
  const actions = agenda.actions.filter(action => action.fromStatuses.includes(record.status));
  if (actions.length === 0) {
    return null;
  }
  return (
    <Row wrap>
      {actions.map(action => (
        <View key={action.id} style={styles.action}>
          <AgendaActionButton action={action} record={record} agenda={agenda} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Two short labels share the row equally, in line with the tiles above them.
  action: { flexGrow: 1, minWidth: '48.5%', maxWidth: '100%' },
});
