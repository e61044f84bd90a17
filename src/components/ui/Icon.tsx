import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { resolveColor, useTheme, type ColorName } from '../../theme';

export type IconName = IoniconsIconName;

const ICON_NAMES = new Set(Object.keys(glyphMap));

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 20, color = 'textMuted' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={resolveColor(useTheme(), color)} />;
}

function isIconName(name: string): name is IconName {
  return ICON_NAMES.has(name);
}

/** Returns the outline variant of an icon that the server names, or a generic one for an unknown name. */
export function resolveIconName(name: string): IconName {
  return [`${name}-outline`, name].find(isIconName) ?? 'albums-outline';
}
