import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAgendas } from '../../hooks/useAgendas';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordDrafts, type RecordDraft } from '../../hooks/useRecordDrafts';
import { Card, IconTile, ListRow, Section } from '../ui';

function getDraftTitle({ changedInputs: { title }, baseRecord }: RecordDraft): string | undefined {
  return (typeof title === 'string' && title.trim()) || baseRecord?.title;
}

/** Lists the unsaved record forms of one agenda, or of all when `agendaId` is omitted. */
export function DraftSection({ agendaId }: { agendaId?: string }): ReactElement | null {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const { formatRelativeTime } = useFormatters();
  const { data: agendas = [] } = useAgendas();
  const agendaNames = new Map(
    agendas.filter(({ id }) => !agendaId || id === agendaId).map(({ id, name }) => [id, name]),
  );
  const drafts = useRecordDrafts().filter(({ content }) => agendaNames.has(content.agendaId));

  if (drafts.length === 0) {
    return null;
  }
  return (
    <Section title={t('drafts.title')}>
      <Card>
        {drafts.map(({ id, content, updatedAt }) => (
          <ListRow
            key={id}
            leading={<IconTile icon="create-outline" tone="amber" />}
            title={getDraftTitle(content) ?? t('drafts.untitled')}
            subtitle={`${agendaNames.get(content.agendaId)} · ${formatRelativeTime(updatedAt)}`}
            hasChevron
            onPress={() =>
              navigation.navigate('RecordForm', {
                agendaId: content.agendaId,
                recordId: content.recordId,
              })
            }
          />
        ))}
      </Card>
    </Section>
  );
}
