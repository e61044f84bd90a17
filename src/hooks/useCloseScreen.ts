import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that closes the calling screen after a write. `goBack` alone would close
 * another screen if the user has left this one meanwhile.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
