import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Avatar, Button, resolveIconName } from '../../src/components/ui';
import { renderUi } from '../support/renderUi';

afterEach(() => jest.useRealTimers());

test('a busy button ignores a press', async () => {
  const onPress = jest.fn();
  await renderUi(<Button label="Save" isBusy onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('two taps that arrive together press a button once', async () => {
  const onPress = jest.fn();
  await renderUi(<Button label="Save" onPress={onPress} />);
  const button = screen.getByRole('button', { name: 'Save' });
  jest.useFakeTimers();

  await fireEvent.press(button);
  await fireEvent.press(button);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ['Ing. Jana Nováková, Ph.D.', 'JN'],
  ['S\u030ca\u0301rka  c\u030cerna\u0301', 'ŠČ'],
])('the avatar of %s shows %s', async (name, expectedInitials) => {
  await renderUi(<Avatar name={name} />);

  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});

test.each([
  ['cube', 'cube-outline'],
  ['cube-outline', 'cube-outline'],
  ['constructor', 'albums-outline'],
])('the server icon name %s resolves to %s', (name, expectedName) => {
  expect(resolveIconName(name)).toBe(expectedName);
});
