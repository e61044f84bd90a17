import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/RuntimeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../i18n';
import type { DatePickerProps } from '../../services/datePicker';
import { useTheme } from '../../theme';
import { parseDateOnly, toDateOnly } from '../../utils/dateOnly';
import { Button } from './Button';
import type { FieldProps } from './FieldFrame';
import { Row } from './Layout';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';
import { useDisclosure } from './useDisclosure';

interface DateFieldProps extends FieldProps {
  /** YYYY-MM-DD. */
  value: string | null;
  onChange: (value: string | null) => void;
}

interface CalendarProps extends DatePickerProps {
  onChange: (date: Date) => void;
}

/** Stays open after a change, because the iOS calendar also reports each turn of its year wheel. */
function Calendar({ value, onChange, onSelect, ...pickerProps }: CalendarProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const [selectedDate, setSelectedDate] = useState(value);

  function changeDate(date: Date): void {
    setSelectedDate(date);
    onChange(date);
  }

  return (
    <>
      <DatePicker {...pickerProps} value={selectedDate} onSelect={changeDate} />
      <Row wrap>
        <Button grow variant="secondary" label={t('today')} onPress={() => onSelect(new Date())} />
        <Button grow label={t('done')} onPress={() => onSelect(selectedDate)} />
      </Row>
    </>
  );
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

  const pickerProps: DatePickerProps = {
    value: parseDateOnly(value ?? toDateOnly(new Date())),
    locale: language,
    colorScheme,
    accentColor: colors.link,
    onSelect: selectDate,
    onDismiss: close,
  };
  return (
    <>
      <SelectField
        {...fieldProps}
        icon="calendar-outline"
        value={value ? formatDate(value) : null}
        placeholder={t('chooseDate')}
        onPress={open}
        onClear={fieldProps.isRequired ? undefined : () => onChange(null)}
      />
      {datePickerPresentation === 'dialog' ? (
        isOpen && <DatePicker {...pickerProps} />
      ) : (
        <Sheet isOpen={isOpen} onClose={close} title={fieldProps.label}>
          <Calendar {...pickerProps} onChange={date => onChange(toDateOnly(date))} />
        </Sheet>
      )}
    </>
  );
}
