import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/RuntimeContext';
import { useToast } from '../ui';

/** Returns a function that opens a URL in another app and shows a message when none handles it. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation('records');
  const { links } = useServices();
  const showToast = useToast();

  return url => {
    const scheme = (['tel', 'mailto'] as const).find(name => url.startsWith(`${name}:`));
    links.openUrl(url).catch(() => showToast(t(`linkFailed.${scheme ?? 'other'}`), 'error'));
  };
}
