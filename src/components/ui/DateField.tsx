import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/RuntimeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../i18n';
import { useTheme } from '../../theme';
import { parseDateOnly, toDateOnly } from '../../utils/dateOnly';
import { Button } from './Button';
import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';
import { useDisclosure } from './useDisclosure';

interface DateFieldProps extends FieldProps {
  /** YYYY-MM-DD. */
  value: string | null;
  onChange: (value: string | null) => void;
  disabled?: boolean;
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors, colorScheme } = useTheme();
  const { formatDate } = useFormatters();
  const { DatePicker, datePickerPresentation } = useServices();
  const { isOpen, open, close } = useDisclosure();

  function selectDate(date: Date): void {
    close();
    onChange(toDateOnly(date));
  }

  const picker = (
    <DatePicker
      value={parseDateOnly(value ?? toDateOnly(new Date()))}
      locale={language}
      colorScheme={colorScheme}
      accentColor={colors.link}
      onSelect={selectDate}
      onDismiss={close}
    />
  );
  return (
    <>
      <SelectField
        {...fieldProps}
        icon="calendar-outline"
        value={value ? formatDate(value) : null}
        placeholder={t('chooseDate')}
        onPress={open}
        onClear={fieldProps.required ? undefined : () => onChange(null)}
      />
      {datePickerPresentation === 'dialog' ? (
        isOpen && picker
      ) : (
        <Sheet isOpen={isOpen} onClose={close} title={fieldProps.label}>
          {picker}
          {/* The iOS calendar reports no event for a tap on the preselected day. */}
          <Button variant="secondary" label={t('today')} onPress={() => selectDate(new Date())} />
        </Sheet>
      )}
    </>
  );
}
