import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Icon, Row, Text } from '../ui';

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

/** The last line of a list row whose change has stopped. */
export function SyncProblem({ message }: { message: string }): ReactElement {
  return (
    <Row gap="xs">
      <Icon name="alert-circle" size={14} color="red" />
      <Text variant="caption" color="red" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flexShrink: 1 },
});
