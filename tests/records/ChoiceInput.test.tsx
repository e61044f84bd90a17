import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { ChoiceInput } from '../../src/components/records/ChoiceInput';
import { renderUi } from '../support/renderUi';

const OPTIONS = [
  { value: 'low', label: 'Low' },
  { value: 'urgent', label: 'Urgent' },
];

async function openWheel(value: string | null, isRequired = false) {
  const onChange = jest.fn();
  await renderUi(
    <ChoiceInput
      label="Priority"
      options={OPTIONS}
      value={value}
      isRequired={isRequired}
      onChange={onChange}
    />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Priority' }));
  const [wheel] = screen.container.queryAll(element => element.type === 'RNCPicker');
  const labels = wheel.props.items.map((item: { label: string }) => item.label);
  return { wheel, labels, onChange };
}

test('an empty required choice does not appear to hold its first option', async () => {
  const { labels } = await openWheel(null, true);

  expect(labels).toEqual(['None', 'Low', 'Urgent']);
});

test('a value that is no longer an option stays selected', async () => {
  const { wheel, labels } = await openWheel('Retired');

  expect(labels[wheel.props.selectedIndex]).toBe('Retired');
});

test('choosing None clears the value', async () => {
  const { wheel, onChange } = await openWheel('low');

  await fireEvent(wheel, 'change', { nativeEvent: { newValue: '', newIndex: 0 } });

  expect(onChange).toHaveBeenCalledWith(null);
});

test('the wheel keeps its row until the new value arrives', async () => {
  const { wheel } = await openWheel('low');

  await fireEvent(wheel, 'change', { nativeEvent: { newValue: 'urgent', newIndex: 2 } });

  expect(wheel.props.selectedIndex).toBe(2);
});
