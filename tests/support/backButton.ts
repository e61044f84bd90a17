import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Returns a function that presses Android's back button and tells whether the app handled it. */
export function mockBackButton() {
  const listeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(() => [...listeners].some(listener => (listener as () => boolean)()));
}
