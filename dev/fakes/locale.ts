import type { LocaleService } from '../../src/services/locale';
import { deviceStore } from './deviceStore';

export const fakeLocale: LocaleService = {
  getLanguageTag: () => deviceStore.getState().language,
  addListener: listener => deviceStore.subscribe(listener),
};
