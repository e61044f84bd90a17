import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui';

export function RecordUnavailable(): ReactElement {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="eye-off-outline"
      tone="gray"
      title={t('unavailable.title')}
      message={t('unavailable.message')}
      action={{ label: t('goBack'), onPress: () => navigation.goBack() }}
    />
  );
}
