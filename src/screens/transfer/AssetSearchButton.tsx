import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AgendaPickerSheet } from '../../components/records/AgendaPickerSheet';
import { RecordPickerSheet } from '../../components/records/RecordPickerSheet';
import { Button, useDisclosure } from '../../components/ui';
import { useTransferableAgendas } from '../../hooks/useTransfers';

export function AssetSearchButton({
  onSelect,
}: {
  onSelect: (recordId: string) => void;
}): ReactElement | null {
  const { t } = useTranslation(['transfers', 'common']);
  const agendas = useTransferableAgendas();
  const agendaSheet = useDisclosure();
  const recordSheet = useDisclosure();
  const [agendaId, setAgendaId] = useState<string>();

  function searchAgenda(selectedId: string): void {
    setAgendaId(selectedId);
    recordSheet.open();
  }

  if (agendas.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        variant="link"
        label={t('common:search')}
        onPress={agendas.length === 1 ? () => searchAgenda(agendas[0].id) : agendaSheet.open}
      />
      <AgendaPickerSheet
        isOpen={agendaSheet.isOpen}
        title={t('list.chooseAgenda')}
        agendas={agendas}
        onSelect={searchAgenda}
        onClose={agendaSheet.close}
      />
      {agendaId !== undefined && (
        <RecordPickerSheet
          isOpen={recordSheet.isOpen}
          title={t('list.add')}
          agendaId={agendaId}
          onSelect={onSelect}
          onClose={recordSheet.close}
        />
      )}
    </>
  );
}
