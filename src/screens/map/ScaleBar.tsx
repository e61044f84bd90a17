import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDistanceFormatter } from '../../components/location/useDistanceFormatter';
import { Text } from '../../components/ui';
import { createThemedStyles, spacing } from '../../theme';
import { getScaleBar, type MapCamera } from '../../utils/mapProjection';

const MAX_WIDTH = 120;

export function ScaleBar({
  camera,
  bottomInset,
}: {
  camera: MapCamera;
  bottomInset: number;
}): ReactElement {
  const styles = useStyles();
  const formatDistance = useDistanceFormatter();
  const { distanceM, width } = getScaleBar(camera, MAX_WIDTH);
  return (
    <View style={[styles.scale, { bottom: bottomInset + spacing.lg }]}>
      <Text variant="badge" color="textSecondary">
        {formatDistance(distanceM)}
      </Text>
      <View style={[styles.bar, { width }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scale: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.textSecondary },
}));
