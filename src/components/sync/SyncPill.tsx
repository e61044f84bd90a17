import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { sizes } from '../../theme';
import { Badge, Touchable } from '../ui';
import { getSyncBadge } from './getSyncBadge';

export function SyncPill(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const badge = getSyncBadge(useSyncStatus(), t);
  return (
    <Touchable
      aria-label={`${t('title')}: ${badge.label}`}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.pill}
    >
      <Badge {...badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
