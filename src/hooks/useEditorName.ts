import { useTranslation } from 'react-i18next';

import { useUserName } from './useUsers';

/** Returns a function that names the author of an edit. A null `userId` is the main system. */
export function useEditorName(): (userId: string | null) => string {
  const { t } = useTranslation('records');
  const getUserName = useUserName();
  return userId => (userId === null ? t('mainSystem') : getUserName(userId));
}
