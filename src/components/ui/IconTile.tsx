import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: 'medium' | 'large';
  /** Uses the tone's full colour instead of its tint. */
  isSolid?: boolean;
}

const ICON_SIZES = { medium: 22, large: 40 };

export function IconTile({
  icon,
  tone = 'blue',
  size = 'medium',
  isSolid,
}: IconTileProps): ReactElement {
  const { tones } = useTheme();
  const backgroundColor = isSolid ? tones[tone].foreground : tones[tone].background;
  return (
    <View style={[styles.tile, styles[size], { backgroundColor }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={isSolid ? 'surface' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  medium: { width: 40, height: 40, borderRadius: 10 },
  large: { width: 88, height: 88, borderRadius: radii.pill },
});
