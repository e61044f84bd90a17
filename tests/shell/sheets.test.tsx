import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { Button, OptionSheet, useConfirm, useDisclosure } from '../../src/components/ui';
import { mockBackButton } from '../support/backButton';
import { renderUi } from '../support/renderUi';

const HOLDERS = [
  { value: 'pdvorak', label: 'Petr Dvořák' },
  { value: 'emala', label: 'Eva Malá' },
];

function DeleteButton({ onAnswer }: { onAnswer: (isConfirmed: boolean) => void }) {
  const confirm = useConfirm();
  return (
    <Button
      label="Open"
      onPress={() => confirm({ title: 'Delete?', confirmLabel: 'Delete' }).then(onAnswer)}
    />
  );
}

function HolderPicker({ onSelect = jest.fn() }) {
  const { isOpen, open, close } = useDisclosure();
  return (
    <>
      <Button label="Open" onPress={open} />
      <OptionSheet
        isSearchable
        isOpen={isOpen}
        onClose={close}
        title="Holder"
        options={HOLDERS}
        onSelect={onSelect}
      />
    </>
  );
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

// The sheet warns that the test renderer's scroll view has no native handle.
beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test.each([
  ['Delete', true],
  ['Cancel', false],
  ['Close', false],
])('%s resolves a confirmation with %s', async (buttonName, expectedAnswer) => {
  const onAnswer = jest.fn();
  await renderUi(<DeleteButton onAnswer={onAnswer} />);
  await pressButton('Open');

  await pressButton(buttonName);

  await waitFor(() => expect(onAnswer.mock.calls).toEqual([[expectedAnswer]]));
});

test('an open sheet hides the screen from screen readers', async () => {
  await renderUi(<HolderPicker />);

  await pressButton('Open');

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('the option search ignores case, accents and word order', async () => {
  await renderUi(<HolderPicker />);
  await pressButton('Open');

  await userEvent.paste(screen.getByLabelText('Search'), ' DVORAK petr');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Petr Dvořák');
});

test('choosing an option reports its value and closes the sheet', async () => {
  const onSelect = jest.fn();
  await renderUi(<HolderPicker onSelect={onSelect} />);
  await pressButton('Open');

  await userEvent.press(screen.getByRole('radio', { name: 'Eva Malá' }));

  expect(onSelect.mock.calls).toEqual([['emala']]);
  expect(screen.queryByRole('radio')).toBeNull();
});

test("Android's back button closes a sheet first, and then reaches the navigator", async () => {
  await renderUi(<HolderPicker />);
  const pressBackButton = mockBackButton();
  await pressButton('Open');

  expect(await pressBackButton()).toBe(true);
  expect(screen.queryByRole('radio')).toBeNull();
  expect(await pressBackButton()).toBe(false);
});

describe('a tap outside a sheet', () => {
  async function pressBackdrop() {
    const [backdrop] = screen.container.queryAll(view => view.props.tabIndex === -1);
    await userEvent.press(backdrop);
  }

  beforeEach(async () => {
    await renderUi(<HolderPicker />);
    await pressButton('Open');
  });

  test('closes it', async () => {
    await pressBackdrop();

    expect(screen.queryByLabelText('Search')).toBeNull();
  });

  test('only hides the keyboard while that is visible', async () => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressBackdrop();

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Search')).toBeOnTheScreen();
  });
});
