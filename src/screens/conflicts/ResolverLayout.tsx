import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Agenda } from '../../api/generated';
import { Banner, ObjectHeader, Screen, ScreenHeader, ScrollContent } from '../../components/ui';
import { useEditorName } from '../../hooks/useEditorName';
import { useFormatters } from '../../hooks/useFormatters';
import type { Conflict } from '../../types/conflicts';

export interface ResolverProps {
  conflict: Conflict;
  agenda: Agenda;
}

interface ResolverLayoutProps {
  conflict: Conflict;
  footer: ReactNode;
  children: ReactNode;
}

/**
 * The frame of every kind of conflict: the record, and who changed it and when. A deletion names
 * neither, because the feed reports only the deleted id.
 */
export function ResolverLayout({
  conflict: { type, record, theirs },
  footer,
  children,
}: ResolverLayoutProps): ReactElement {
  const { t } = useTranslation('conflicts');
  const { formatTimePhrase } = useFormatters();
  const getEditorName = useEditorName();

  return (
    <Screen header={<ScreenHeader title={t('title')} leading="close" />} footer={footer}>
      <ScrollContent>
        <ObjectHeader title={record.title} caption={record.key} />
        <Banner
          tone="amber"
          icon={type === 'fields' ? 'git-compare-outline' : 'trash-outline'}
          message={t(`explanation.${type}`, {
            name: getEditorName(theirs.updatedBy),
            time: formatTimePhrase(theirs.updatedAt),
          })}
        />
        {children}
      </ScrollContent>
    </Screen>
  );
}
