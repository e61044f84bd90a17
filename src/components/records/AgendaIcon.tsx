import type { ReactElement } from 'react';

import type { Agenda } from '../../api/generated';
import { useAgendas } from '../../hooks/useAgendas';
import type { Tone } from '../../theme';
import { IconTile, resolveIconName } from '../ui';

// Assigned by list index, so that neighbours always differ. Red is reserved for errors.
const AGENDA_TONES: Tone[] = ['blue', 'violet', 'green', 'cyan', 'gray', 'amber'];

export function AgendaIcon({ agenda }: { agenda: Agenda }): ReactElement {
  const { data: agendas = [] } = useAgendas();
  const index = Math.max(
    agendas.findIndex(({ id }) => id === agenda.id),
    0,
  );
  return (
    <IconTile
      icon={resolveIconName(agenda.icon)}
      tone={AGENDA_TONES[index % AGENDA_TONES.length]}
    />
  );
}
