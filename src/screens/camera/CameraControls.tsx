import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, LiveRegion, Row, Text, Touchable } from '../../components/ui';
import type { FlashMode } from '../../services/mediaServices';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

const FLASH_MODES = {
  auto: { icon: 'flash-outline', nextMode: 'on' },
  on: { icon: 'flash', nextMode: 'off' },
  off: { icon: 'flash-off-outline', nextMode: 'auto' },
} as const;

interface FlashButtonProps {
  flashMode: FlashMode;
  onChange: (flashMode: FlashMode) => void;
}

interface ShutterBarProps {
  savedCount: number;
  disabled: boolean;
  onShutter: () => void;
}

export function FlashButton({ flashMode, onChange }: FlashButtonProps): ReactElement {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const { icon, nextMode } = FLASH_MODES[flashMode];
  return (
    <Touchable onPress={() => onChange(nextMode)} style={[styles.pill, styles.flashButton]}>
      <Icon name={icon} size={18} color="onCamera" />
      <Text variant="label" color="onCamera">
        {t(`camera.flash.${flashMode}`)}
      </Text>
    </Touchable>
  );
}

export function ShutterBar({ savedCount, disabled, onShutter }: ShutterBarProps): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const hasSavedPhotos = savedCount > 0;
  const savedText = t('camera.savedCount', { count: savedCount });
  return (
    <Row style={styles.bar}>
      <View style={styles.side}>
        {hasSavedPhotos && (
          <LiveRegion announcement={savedText}>
            <Text variant="label" color="onCamera" align="center">
              {savedText}
            </Text>
          </LiveRegion>
        )}
      </View>
      <Touchable
        aria-label={t('takePhoto')}
        disabled={disabled}
        onPress={onShutter}
        style={[styles.shutterRing, disabled && styles.disabled]}
      >
        <View style={styles.shutterDisc} />
      </Touchable>
      <View style={styles.side}>
        {hasSavedPhotos && (
          <Touchable onPress={() => navigation.goBack()} style={styles.pill}>
            <Text variant="label" color="onCamera">
              {t('common:done')}
            </Text>
          </Touchable>
        )}
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.cameraControl,
  },
  flashButton: { marginRight: spacing.sm },
  bar: { paddingHorizontal: spacing.md, paddingVertical: spacing.xl },
  side: { flex: 1, alignItems: 'center' },
  shutterRing: {
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.onCamera,
    borderRadius: radii.pill,
  },
  shutterDisc: {
    width: 62,
    height: 62,
    borderRadius: radii.pill,
    backgroundColor: colors.onCamera,
  },
  disabled: { opacity: 0.4 },
}));
