import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, type ScrollView, TextInput } from 'react-native';
import { Button, ScrollContent, Text, useToast } from '../../src/components/ui';
import { renderUi } from '../support/renderUi';

function emitKeyboardEvent(eventName: 'keyboardDidShow' | 'keyboardDidHide') {
  return act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 300 } }));
}

function SaveButton() {
  const showToast = useToast();
  return <Button label="Save" onPress={() => showToast('Saved')} />;
}

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test('a toast moves down when the keyboard closes', async () => {
  await renderUi(<SaveButton />);
  await emitKeyboardEvent('keyboardDidShow');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  const toastFrame = screen.getByText('Saved').parent!.parent;
  expect(toastFrame).toHaveStyle({ bottom: 386 });

  await emitKeyboardEvent('keyboardDidHide');

  expect(toastFrame).toHaveStyle({ bottom: 86 });
});

test('the focused input scrolls into a viewport that shrinks after the keyboard opened', async () => {
  const scrollViewRef = createRef<ScrollView>();
  await renderUi(
    <ScrollContent ref={scrollViewRef}>
      <Text>Form</Text>
    </ScrollContent>,
  );
  await emitKeyboardEvent('keyboardDidShow');
  jest.mocked(scrollViewRef.current!.getNativeScrollRef).mockReturnValue({} as never);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: jest.fn((_container, onMeasure) => onMeasure(0, 600, 300, 48)),
  } as never);

  await fireEvent(screen.getByText('Form'), 'layout', { nativeEvent: { layout: { height: 400 } } });

  expect(scrollViewRef.current!.scrollTo).toHaveBeenCalledWith({ y: 280, animated: true });
});
