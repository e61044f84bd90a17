import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui';
import { useLocalWrite } from '../../components/useLocalWrite';
import { useEntityChanges } from '../../hooks/useChanges';
import type { DisplayedRecord } from '../../types/records';
import { retryChanges } from '../../usecases/retryChanges';
import { findRefusedEdit } from '../../utils/refusedEdits';

/** Explains why a change of `record` is not being sent, and offers the next step. */
export function StoppedChangeNotice({ record }: { record: DisplayedRecord }): ReactElement | null {
  const { t } = useTranslation(['records', 'common']);
  const navigation = useNavigation();
  const { data: changes = [] } = useEntityChanges(record.id);
  const failedIds = changes.filter(change => change.state === 'failed').map(change => change.id);
  const retry = useLocalWrite(retryChanges);

  function renderError(message: string, label: string, onPress: () => void): ReactElement {
    return (
      <Banner
        tone="red"
        icon="alert-circle-outline"
        message={message}
        action={{ label, onPress }}
      />
    );
  }

  if (record.syncState === 'conflict') {
    return <Banner tone="amber" icon="git-compare-outline" message={t('notices.conflict')} />;
  }
  if (findRefusedEdit(changes)) {
    return renderError(t('notices.refused'), t('notices.fix'), () =>
      navigation.navigate('RecordForm', { agendaId: record.agendaId, recordId: record.id }),
    );
  }
  if (failedIds.length > 0) {
    return renderError(t('notices.failed'), t('common:retry'), () => retry.mutate(failedIds));
  }
  if (record.syncState === 'failed') {
    return renderError(t('notices.refused'), t('notices.review'), () =>
      navigation.navigate('SyncStatus', undefined, { pop: true }),
    );
  }
  return null;
}
