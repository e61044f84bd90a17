import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme';

/** Draws assets/icon.svg at the size that it has on the native launch screens. */
export function AppLogo(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={80} height={80} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={18} fill={colors.primary} />
      <G
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M22 21h28M36 21v15" />
        <Path d="M18 53l11-11 7 7 7-7 11 11" strokeOpacity={0.7} />
      </G>
    </Svg>
  );
}
