import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import { createThemedStyles, radii, spacing, useTransitionStyle } from '../../theme';
import { Icon, type IconName } from './Icon';
import { rowStyles } from './RowFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  icon?: IconName;
  /** Removes the padding, for use among the fields of a padded card. */
  isFlush?: boolean;
}

/** The whole row is one switch. A `Switch` inside it would be a second control for screen readers. */
export function SwitchRow({ label, value, onChange, icon, isFlush }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const trackTransition = useTransitionStyle('backgroundColor');
  const thumbTransition = useTransitionStyle('transform');
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      feedback={isFlush ? 'opacity' : 'highlight'}
      onPress={() => onChange(!value)}
      style={[rowStyles.row, isFlush && styles.flush]}
    >
      {icon && <Icon name={icon} size={22} />}
      <Text
        variant={isFlush ? 'label' : 'bodyStrong'}
        color={isFlush ? 'textSecondary' : 'text'}
        style={rowStyles.content}
      >
        {label}
      </Text>
      <Animated.View style={[styles.track, value && styles.activeTrack, trackTransition]}>
        <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbTransition]} />
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  flush: { paddingHorizontal: 0, paddingVertical: 0 },
  track: {
    width: 48,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
    transform: [{ translateX: 0 }],
  },
  activeThumb: { transform: [{ translateX: 20 }] },
}));
