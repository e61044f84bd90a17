import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from '../../src/services/native/NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  value: new Date(2027, 2, 1),
  locale: 'cs',
  colorScheme: 'light',
  accentColor: '#2463EB',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
} as const;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('reports the date that the Android dialog returns', async () => {
  await render(<NativeDatePicker {...props} />);
  const [{ onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;

  onValueChange!({} as never, new Date(2027, 2, 15));

  expect(props.onSelect).toHaveBeenCalledWith(new Date(2027, 2, 15));
});

test('does not reopen the Android dialog on a re-render', async () => {
  const { rerender } = await render(<NativeDatePicker {...props} />);

  await rerender(<NativeDatePicker {...props} value={new Date(2027, 2, 1)} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
