import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName, Text, Touchable } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

interface PinMarkerProps {
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function PinMarker({ icon, isSelected, onPress }: PinMarkerProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t(isSelected ? 'selectedPin' : 'pin')}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.disc, isSelected ? styles.selectedPin : styles.pin]}>
        <Icon name={icon} size={isSelected ? 26 : 17} color="onPrimary" />
      </View>
    </Touchable>
  );
}

interface ClusterMarkerProps {
  pinCount: number;
  onPress: () => void;
}

export function ClusterMarker({ pinCount, onPress }: ClusterMarkerProps): ReactElement {
  const { t } = useTranslation('map');
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('cluster', { count: pinCount })}
      onPress={onPress}
      style={[styles.disc, styles.cluster]}
    >
      <Text variant="label" color="onPrimary" numberOfLines={1} allowFontScaling={false}>
        {formatNumber(pinCount)}
      </Text>
    </Touchable>
  );
}

export function OwnPositionMarker(): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <View role="img" aria-label={t('ownPosition')} style={styles.ownPosition}>
      <View style={styles.halo} />
      <View style={[styles.disc, styles.dot]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones, shadows }) => {
  const centered = { alignItems: 'center', justifyContent: 'center' } as const;
  return {
    touchTarget: { ...centered, minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
    disc: {
      ...centered,
      ...shadows.floating,
      borderWidth: 3,
      borderColor: colors.onPrimary,
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
    },
    pin: { width: 36, height: 36 },
    selectedPin: { width: 56, height: 56 },
    cluster: {
      minWidth: sizes.touchTarget,
      height: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
    },
    ownPosition: { ...centered, width: 52, height: 52, pointerEvents: 'none' },
    halo: {
      position: 'absolute',
      inset: 0,
      opacity: 0.2,
      borderRadius: radii.pill,
      backgroundColor: tones.cyan.foreground,
    },
    dot: { width: 20, height: 20, backgroundColor: tones.cyan.foreground },
  };
});
