import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName, Text, Touchable } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

const LABEL_HEIGHT = 22;
const LABEL_MAX_WIDTH = 150;

interface PinMarkerProps {
  icon: IconName;
  /** Undefined while it loads. */
  title: string | undefined;
  hasLabel: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function PinMarker({
  icon,
  title,
  hasLabel,
  isSelected,
  onPress,
}: PinMarkerProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const showsLabel = hasLabel && title !== undefined;
  return (
    <View style={[styles.marker, showsLabel && styles.labelledMarker]}>
      <Touchable aria-label={title ?? t('pin')} onPress={onPress} style={styles.touchTarget}>
        <View style={[styles.disc, isSelected ? styles.selectedPin : styles.pin]}>
          <Icon name={icon} size={isSelected ? 26 : 17} color="onPrimary" />
        </View>
      </Touchable>
      {showsLabel && (
        <View aria-hidden style={styles.label}>
          <Text variant="badge" numberOfLines={1} allowFontScaling={false}>
            {title}
          </Text>
        </View>
      )}
    </View>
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
    marker: { alignItems: 'center', pointerEvents: 'box-none' },
    // Balances the label, so that the disc stays centred on the coordinates.
    labelledMarker: { paddingTop: LABEL_HEIGHT },
    label: {
      ...centered,
      height: LABEL_HEIGHT,
      maxWidth: LABEL_MAX_WIDTH,
      paddingHorizontal: spacing.sm,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.pill,
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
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
    selectedPin: { width: 56, height: 56, margin: spacing.xs },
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
