import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Agenda, User } from '../../api/generated';
import { AgendaIcon } from '../../components/records/AgendaIcon';
import { Card, IconTile, ListRow, Section } from '../../components/ui';
import { useAgendas } from '../../hooks/useAgendas';
import { hasPaymentRight } from '../../utils/payments';
import { canTransferAssets } from '../../utils/transferRules';

const CAPABILITIES = ['read', 'create', 'update', 'delete', 'transfer', 'pay', 'decide'] as const;

type Capabilities = Partial<Record<(typeof CAPABILITIES)[number], boolean>>;

function getAgendaCapabilities(agenda: Agenda, user: User): Capabilities {
  return {
    read: true,
    create: agenda.canCreate,
    update: agenda.canUpdate,
    delete: agenda.canDelete,
    transfer: canTransferAssets(agenda, user),
    pay: hasPaymentRight(agenda, user),
  };
}

export function RightsSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['more', 'common']);
  const { data: agendas = [] } = useAgendas();

  function formatCapabilities(capabilities: Capabilities): string {
    const labels = CAPABILITIES.filter(name => capabilities[name]).map(name => t(`rights.${name}`));
    return labels.join(' · ') || t('rights.none');
  }

  return (
    <Section title={t('rights.title')}>
      <Card>
        {agendas.map(agenda => (
          <ListRow
            key={agenda.id}
            title={agenda.name}
            subtitle={formatCapabilities(getAgendaCapabilities(agenda, user))}
            leading={<AgendaIcon agenda={agenda} />}
          />
        ))}
        <ListRow
          title={t('common:tabs.tasks')}
          subtitle={formatCapabilities({ read: true, decide: user.rights.includes('tasks:act') })}
          leading={<IconTile icon="checkmark-circle-outline" tone="amber" />}
        />
        <ListRow
          title={t('common:tabs.documents')}
          subtitle={formatCapabilities({
            read: user.rights.includes('documents:read'),
            update: user.rights.includes('documents:write'),
          })}
          leading={<IconTile icon="folder-outline" />}
        />
      </Card>
    </Section>
  );
}
