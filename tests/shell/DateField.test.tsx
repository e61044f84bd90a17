import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { DateField, OverlayProvider } from '../../src/components/ui';
import { RuntimeProvider } from '../../src/context/RuntimeContext';
import { NativeDatePicker } from '../../src/services/native/NativeDatePicker';
import { renderUi } from '../support/renderUi';
import { TestDevice } from '../support/testDevice';

async function openCalendar() {
  const onChange = jest.fn();
  const services = new TestDevice().startProcess({
    DatePicker: NativeDatePicker,
    datePickerPresentation: 'inline',
  });
  await renderUi(
    <RuntimeProvider services={services}>
      <OverlayProvider>
        <DateField label="Purchased" value="2027-03-15" onChange={onChange} />
      </OverlayProvider>
    </RuntimeProvider>,
  );
  await userEvent.press(await screen.findByRole('button', { name: 'Purchased' }));
  return onChange;
}

// The sheet warns that the test renderer's scroll view has no native handle.
beforeAll(() => void jest.spyOn(console, 'warn').mockImplementation());

test('the iOS calendar stays open after a turn of its year wheel', async () => {
  const onChange = await openCalendar();
  const [calendar] = screen.container.queryAll(view => view.type === 'RNDateTimePicker');

  await fireEvent(calendar, 'change', {
    nativeEvent: { timestamp: new Date(2019, 2, 15, 12).getTime() },
  });

  expect(onChange.mock.calls).toEqual([['2019-03-15']]);
  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

test('Done accepts the preselected day, for which iOS reports no tap', async () => {
  const onChange = await openCalendar();

  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange.mock.calls).toEqual([['2027-03-15']]);
});
