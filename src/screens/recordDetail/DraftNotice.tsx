import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordDrafts } from '../../hooks/useRecordDrafts';

export function DraftNotice({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation(['records', 'common']);
  const navigation = useNavigation();
  const { formatTimePhrase } = useFormatters();
  const draft = useRecordDrafts().find(({ content }) => content.recordId === recordId);

  if (!draft) {
    return null;
  }
  return (
    <Banner
      tone="blue"
      icon="create-outline"
      message={t('drafts.notice', { time: formatTimePhrase(draft.updatedAt) })}
      action={{
        label: t('common:continue'),
        onPress: () =>
          navigation.navigate('RecordForm', { agendaId: draft.content.agendaId, recordId }),
      }}
    />
  );
}
