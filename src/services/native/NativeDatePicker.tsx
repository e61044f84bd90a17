import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DatePickerProps } from '../datePicker';

function AndroidDateDialog(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: props.value,
      onValueChange: (_event, date) => props.onSelect(date),
      onDismiss: () => props.onDismiss(),
    }),
  );

  // Opened once per mount: opening it again on a re-render would reset the user's selection.
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  if (Platform.OS === 'android') {
    return <AndroidDateDialog {...props} />;
  }
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={props.value}
      locale={props.locale}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onSelect(date)}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
