import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Icon, Text, Touchable } from '../../components/ui';
import { useTransferableAgendas, useUnfinishedTransfer } from '../../hooks/useTransfers';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

export function BatchTransferButton({ isOnCamera }: { isOnCamera?: boolean }): ReactElement | null {
  const { t } = useTranslation('transfers');
  const styles = useStyles();
  const navigation = useNavigation();
  const agendas = useTransferableAgendas();
  const unfinishedTransfer = useUnfinishedTransfer();
  const label = unfinishedTransfer
    ? t('resume', { count: unfinishedTransfer.assetCount })
    : t('batch');

  function openTransfer(): void {
    navigation.navigate('AssetTransfer', { draftId: unfinishedTransfer?.draftId });
  }

  if (agendas.length === 0) {
    return null;
  }
  if (!isOnCamera) {
    return (
      <Button
        variant="secondary"
        icon="swap-horizontal-outline"
        label={label}
        onPress={openTransfer}
      />
    );
  }
  return (
    <Touchable
      style={[styles.button, unfinishedTransfer && styles.unfinished]}
      onPress={openTransfer}
    >
      <Icon name="swap-horizontal-outline" color="onCamera" />
      <Text variant="bodyStrong" color="onCamera" align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xl,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.cameraControl,
  },
  unfinished: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
