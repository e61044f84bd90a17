import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Icon } from '../ui';

/** Marks a list row whose change waits to be sent. */
export function PendingIcon(): ReactElement {
  const { t } = useTranslation('records');
  return (
    <View role="img" aria-label={t('syncState.pending')}>
      <Icon name="cloud-upload-outline" color="textMuted" />
    </View>
  );
}

export function PendingBadge(): ReactElement {
  const { t } = useTranslation('records');
  return <Badge icon="cloud-upload-outline" label={t('syncState.pending')} />;
}
