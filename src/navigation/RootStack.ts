import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { RootStackParamList } from '../types/navigation';

export const RootStack = createNativeStackNavigator<RootStackParamList>();

/** Looks like a modal. A real one would cover the app's sheets and toasts on iOS. */
export const formScreenOptions: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };
