import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Agenda } from '../../api/generated';
import { usePlacementLabels } from '../../components/assets/usePlacementText';
import { UserPickerSheet } from '../../components/records/UserPickerSheet';
import {
  Card,
  DateField,
  OptionSheet,
  Section,
  SelectField,
  TextField,
  useDisclosure,
} from '../../components/ui';
import {
  listLocationOptions,
  MAX_LOCATION_LENGTH,
  MAX_NOTE_LENGTH,
  type TransferDetails,
} from '../../utils/transferRules';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

interface TransferDetailsCardProps {
  details: TransferDetails;
  /** Their `location` fields decide which locations are offered. */
  agendas: Agenda[];
  targetError?: string;
  onChange: (changes: Partial<TransferDetails>) => void;
}

export function TransferDetailsCard({
  details: { target, date, note },
  agendas,
  targetError,
  onChange,
}: TransferDetailsCardProps): ReactElement {
  const { t } = useTranslation(['transfers', 'common']);
  return (
    <Section title={t('form.title')}>
      <Card isPadded>
        <LocationField
          value={target.location}
          options={listLocationOptions(agendas)}
          error={targetError}
          onChange={location => onChange({ target: { ...target, location } })}
        />
        <HolderField
          value={target.holderId}
          onChange={holderId => onChange({ target: { ...target, holderId } })}
        />
        <DateField
          label={t('form.date')}
          isRequired
          value={date}
          onChange={value => value && onChange({ date: value })}
        />
        <TextField
          label={t('form.note')}
          placeholder={t('common:optional')}
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={text => onChange({ note: text })}
        />
      </Card>
    </Section>
  );
}

interface LocationFieldProps {
  value: string | undefined;
  /** Null for free text. */
  options: string[] | null;
  error?: string;
  onChange: (location: string | undefined) => void;
}

function LocationField({ value, options, error, onChange }: LocationFieldProps): ReactElement {
  const { t } = useTranslation('transfers');
  const sheet = useDisclosure();
  const fieldProps = { label: t('form.location'), placeholder: t('form.keepLocation'), error };
  if (!options) {
    return (
      <TextField
        {...fieldProps}
        maxLength={MAX_LOCATION_LENGTH}
        value={value ?? ''}
        onChangeText={onChange}
      />
    );
  }
  return (
    <>
      <SelectField
        {...fieldProps}
        value={value || null}
        onPress={sheet.open}
        onClear={() => onChange(undefined)}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        title={fieldProps.label}
        options={options.map(option => ({ value: option, label: option }))}
        isSearchable={options.length > MAX_OPTIONS_WITHOUT_SEARCH}
        selectedValue={value}
        onSelect={onChange}
        onClose={sheet.close}
      />
    </>
  );
}

interface HolderFieldProps {
  /** Undefined keeps the current holder, and null removes it. */
  value: string | null | undefined;
  onChange: (holderId: string | null | undefined) => void;
}

function HolderField({ value, onChange }: HolderFieldProps): ReactElement {
  const { t } = useTranslation('transfers');
  const { formatHolder } = usePlacementLabels();
  const sheet = useDisclosure();
  return (
    <>
      <SelectField
        label={t('form.holder')}
        placeholder={t('form.keepHolder')}
        value={value === undefined ? null : formatHolder(value)}
        onPress={sheet.open}
        onClear={() => onChange(undefined)}
      />
      <UserPickerSheet
        isOpen={sheet.isOpen}
        title={t('form.holder')}
        noneLabel={t('noHolder')}
        selectedId={value}
        onSelect={onChange}
        onClose={sheet.close}
      />
    </>
  );
}
