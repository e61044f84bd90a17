import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableState } from '../ui';

export function RecordUnavailable(): ReactElement {
  const { t } = useTranslation('records');
  return (
    <UnavailableState
      icon="eye-off-outline"
      title={t('unavailable.title')}
      message={t('unavailable.message')}
    />
  );
}
