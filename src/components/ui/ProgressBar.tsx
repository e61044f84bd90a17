import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createThemedStyles, radii, useTransitionStyle } from '../../theme';

interface ProgressBarProps {
  value: number;
  total: number;
  label: string;
}

export function ProgressBar({ value, total, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const transition = useTransitionStyle('width');
  const percent = total > 0 ? Math.round(Math.min(value / total, 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, transition, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
}));
