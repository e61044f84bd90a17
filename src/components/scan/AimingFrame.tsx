import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';

/** Its parent has to clip it. */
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
    // Dims the rest of the picture, which keeps white text readable in a bright scene.
    boxShadow: `0 0 0 800px ${colors.scrim}`,
    pointerEvents: 'none',
  },
}));
