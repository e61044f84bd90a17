import type { ReactElement } from 'react';
import { createThemedStyles, radii, sizes } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'camera' | 'surface';
  isActive?: boolean;
}

const ICON_COLORS = { camera: 'onCamera', surface: 'link', active: 'onPrimary' } as const;

/** A control that floats over a camera preview or a map. */
export function RoundButton({
  icon,
  label,
  onPress,
  variant = 'camera',
  isActive,
}: RoundButtonProps): ReactElement {
  const styles = useStyles();
  const styleName = isActive ? 'active' : variant;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, styles[styleName]]}
    >
      <Icon name={icon} size={22} color={ICON_COLORS[styleName]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  camera: { backgroundColor: colors.cameraControl },
  surface: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  active: { backgroundColor: colors.primary },
}));
