import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { useLocalWrite } from '../../components/useLocalWrite';
import type { PendingChange } from '../../types/changes';
import { retryChanges } from '../../usecases/retryChanges';
import { isFileMissing } from '../../utils/isFileMissing';
import { findRefusedEdit } from '../../utils/refusedEdits';

/** Returns a function that opens the screen where `change` can be corrected, if there is one. */
function useOpenFixScreen(change: PendingChange): (() => void) | null {
  const { navigate } = useNavigation();
  const { entityId, agendaId, error } = change;
  const openDocument = (): void => navigate('DocumentDetail', { documentId: entityId });
  if (error?.status === 403 || error?.status === 404) {
    return null;
  }
  switch (change.kind) {
    case 'createRecord':
    case 'updateRecord':
      return agendaId === null
        ? null
        : () => navigate('RecordForm', { agendaId, recordId: entityId });
    case 'transfer':
      return () => navigate('StoppedTransfer', { changeId: change.id });
    case 'taskAction':
      return () => navigate('TaskDetail', { taskId: change.payload.taskId });
    case 'checkIn':
      return openDocument;
    case 'upload':
      // The file of a check-in is refused with 409 once the check-out has ended.
      return change.payload.parentType === 'document' && error?.status === 409
        ? openDocument
        : null;
    case 'agendaAction':
      return () => navigate('RecordDetail', { recordId: entityId });
    default:
      return null;
  }
}

/** The main action for a stopped change. One that can never be sent has none. */
export function RecoveryButton({ change }: { change: PendingChange }): ReactElement | null {
  const { t } = useTranslation(['sync', 'common']);
  const { navigate } = useNavigation();
  const retry = useLocalWrite(retryChanges);
  const openFixScreen = useOpenFixScreen(change);

  // Only an edit can do without the removed record, by referring to another one.
  if (change.error?.code === 'dependency_removed' && !findRefusedEdit([change])) {
    return null;
  }
  if (isFileMissing(change)) {
    return null;
  }
  if (change.state === 'conflict') {
    return (
      <Button
        grow
        label={t('actions.resolve')}
        onPress={() => navigate('ConflictResolver', { recordId: change.entityId })}
      />
    );
  }
  if (change.state === 'undone') {
    const label = change.kind === 'taskAction' ? t('actions.openTask') : t('actions.review');
    return openFixScreen && <Button grow label={label} onPress={openFixScreen} />;
  }
  if (change.state === 'invalid' && openFixScreen) {
    return <Button grow icon="create-outline" label={t('actions.fix')} onPress={openFixScreen} />;
  }
  return (
    <Button
      grow
      icon="refresh"
      label={t('common:retry')}
      isBusy={retry.isPending}
      onPress={() => retry.mutate([change.id])}
    />
  );
}
