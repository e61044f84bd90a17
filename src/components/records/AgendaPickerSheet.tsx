import type { ReactElement } from 'react';
import type { Agenda } from '../../api/generated';
import { OptionSheet } from '../ui';
import { AgendaIcon } from './AgendaIcon';

interface AgendaPickerSheetProps {
  isOpen: boolean;
  title: string;
  agendas: Agenda[];
  onSelect: (agendaId: string) => void;
  onClose: () => void;
}

export function AgendaPickerSheet({
  agendas,
  ...sheetProps
}: AgendaPickerSheetProps): ReactElement {
  const options = agendas.map(agenda => ({
    value: agenda.id,
    label: agenda.name,
    leading: <AgendaIcon agenda={agenda} />,
  }));
  return <OptionSheet {...sheetProps} options={options} />;
}
