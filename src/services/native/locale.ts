import { AppState } from 'react-native';
import type { LocaleService } from '../locale';

export const nativeLocale: LocaleService = {
  getLanguageTag: () => Intl.DateTimeFormat().resolvedOptions().locale,
  // The user changes the language in the system settings, while the app is in the background.
  addListener(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
