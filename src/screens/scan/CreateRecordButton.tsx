import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Agenda } from '../../api/generated';
import { AgendaPickerSheet } from '../../components/records/AgendaPickerSheet';
import { Button, useDisclosure } from '../../components/ui';
import { useAgendas } from '../../hooks/useAgendas';

/** A record is found by the value of its first barcode field, so that one must be writable. */
function canCreateWithCode(agenda: Agenda): boolean {
  const barcodeField = agenda.fieldDefs.find(field => field.type === 'barcode');
  return agenda.canCreate && barcodeField?.readOnly === false;
}

export function CreateRecordButton({ code }: { code: string }): ReactElement | null {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const agendas = useAgendas().data?.filter(canCreateWithCode) ?? [];

  function openForm(agendaId: string): void {
    navigation.navigate('RecordForm', { agendaId, barcode: code });
  }

  if (agendas.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        icon="add"
        label={t('unknown.create')}
        onPress={agendas.length === 1 ? () => openForm(agendas[0].id) : sheet.open}
      />
      <AgendaPickerSheet
        isOpen={sheet.isOpen}
        title={t('unknown.chooseAgenda')}
        agendas={agendas}
        onSelect={openForm}
        onClose={sheet.close}
      />
    </>
  );
}
