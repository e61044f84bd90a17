import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStoppedChangeListener } from '../../hooks/useSyncStatus';
import { useToast } from '../ui';
import { getStopReason } from './explainStoppedChange';

/** Tells the user, on any screen, that a sync has stopped one of their changes. */
export function useSyncToasts(): void {
  const { t } = useTranslation(['sync', 'common']);
  const showToast = useToast();
  const navigation = useNavigation();

  function isRecordOnScreen(recordId: string): boolean {
    const parameters = navigation.getState()?.routes.at(-1)?.params;
    return parameters !== undefined && 'recordId' in parameters && parameters.recordId === recordId;
  }

  useStoppedChangeListener(change => {
    const { state, error, title } = change;
    if (error?.status === 403) {
      showToast(t('common:errors.noRights'), 'error');
    } else if (state !== 'conflict') {
      showToast(t('toast.stopped', { title, reason: getStopReason(change, t) }), 'error');
    } else if (!isRecordOnScreen(change.entityId)) {
      // A record's own screen opens the conflict resolver instead.
      showToast(t('toast.conflict', { title }), 'info');
    }
  });
}
