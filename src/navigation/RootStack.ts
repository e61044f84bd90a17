import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootStackParamList } from '../types/navigation';

export const RootStack = createNativeStackNavigator<RootStackParamList>();

/** From iOS 26 a swipe anywhere goes back, which would interrupt panning a map or a photo. */
export const edgeSwipeOptions: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };

/** Looks like a modal. A real one would cover the app's sheets and toasts on iOS. */
export const formScreenOptions: NativeStackNavigationOptions = {
  ...edgeSwipeOptions,
  animation: 'slide_from_bottom',
};
