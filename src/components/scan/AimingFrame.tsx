import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';

export function AimingFrame(): ReactElement {
  return <View style={useStyles().frame} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: '70%',
    maxWidth: 280,
    aspectRatio: 1.55,
    borderWidth: 3,
    borderColor: colors.onCamera,
    borderRadius: radii.sheet,
    // Keeps the white frame visible in front of a white label.
    boxShadow: `0 0 0 1px ${colors.scrim}`,
    pointerEvents: 'none',
  },
}));
