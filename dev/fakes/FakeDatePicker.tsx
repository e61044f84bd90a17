import type { CSSProperties, ReactElement } from 'react';
import { DayPicker } from 'react-day-picker';
import { cs, enGB } from 'react-day-picker/locale';
import 'react-day-picker/style.css';
import type { DatePickerProps } from '../../src/services/datePicker';

export function FakeDatePicker({
  value,
  locale,
  colorScheme,
  accentColor,
  onSelect,
}: DatePickerProps): ReactElement {
  const style = {
    alignSelf: 'center',
    color: 'CanvasText',
    colorScheme,
    '--rdp-accent-color': accentColor,
    '--rdp-day-width': '40px',
    '--rdp-day-height': '40px',
    '--rdp-day_button-width': '38px',
    '--rdp-day_button-height': '38px',
  };
  return (
    <DayPicker
      mode="single"
      required
      fixedWeeks
      showOutsideDays
      selected={value}
      defaultMonth={value}
      locale={locale.startsWith('cs') ? cs : enGB}
      onSelect={date => onSelect(date)}
      style={style as CSSProperties}
    />
  );
}
