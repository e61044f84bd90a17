import { useIsFocused } from '@react-navigation/native';
import { useIsInForeground } from './useIsInForeground';

/** True while the calling screen is in front and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  return isFocused && isInForeground;
}
