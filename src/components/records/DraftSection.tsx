import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAgenda } from '../../hooks/useAgendas';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordDrafts, type RecordDraft } from '../../hooks/useRecordDrafts';
import type { Draft } from '../../repositories/drafts';
import { Card, IconTile, ListRow, Section } from '../ui';

function getDraftTitle({ changedInputs: { title }, baseRecord }: RecordDraft): string | undefined {
  return (typeof title === 'string' && title.trim()) || baseRecord?.title;
}

function DraftRow({ draft: { content, updatedAt } }: { draft: Draft<RecordDraft> }): ReactElement {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const { formatRelativeTime } = useFormatters();
  const { agendaId, recordId } = content;
  const { data: agenda } = useAgenda(agendaId);
  return (
    <ListRow
      leading={<IconTile icon="create-outline" tone="amber" />}
      title={getDraftTitle(content) ?? t('drafts.untitled')}
      subtitle={[agenda?.name, formatRelativeTime(updatedAt)].filter(Boolean).join(' · ')}
      hasChevron
      onPress={() => navigation.navigate('RecordForm', { agendaId, recordId })}
    />
  );
}

/** Lists the unsaved record forms of one agenda, or of all, revoked ones included. */
export function DraftSection({ agendaId }: { agendaId?: string }): ReactElement | null {
  const { t } = useTranslation('records');
  const drafts = useRecordDrafts().filter(
    ({ content }) => !agendaId || content.agendaId === agendaId,
  );

  if (drafts.length === 0) {
    return null;
  }
  return (
    <Section title={t('drafts.title')}>
      <Card>
        {drafts.map(draft => (
          <DraftRow key={draft.id} draft={draft} />
        ))}
      </Card>
    </Section>
  );
}
