import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Avatar, Button, QueryState, resolveIconName, Text } from '../../src/components/ui';
import { renderUi } from '../support/renderUi';

function renderQuery(query: { data: string | undefined; isError: boolean; refetch: () => void }) {
  return renderUi(<QueryState query={query}>{data => <Text>{data}</Text>}</QueryState>);
}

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

test('Retry repeats a failed query', async () => {
  const refetch = jest.fn();
  await renderQuery({ data: undefined, isError: true, refetch });

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('loaded data stays on screen when a refetch fails', async () => {
  await renderQuery({ data: 'Pump 7', isError: true, refetch: jest.fn() });

  expect(screen.getByText('Pump 7')).toBeOnTheScreen();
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
