import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { pickTone, radii, useTheme, type Tone } from '../../theme';
import { Text } from './Text';

const AVATAR_SIZES = {
  small: { diameter: 32, variant: 'badge' },
  medium: { diameter: 40, variant: 'label' },
  large: { diameter: 56, variant: 'heading' },
} as const;

interface AvatarProps {
  name: string;
  size?: keyof typeof AVATAR_SIZES;
  tone?: Tone;
}

/** Skips academic titles, which end in a full stop: "Ing. Jana Nováková, Ph.D." gives "JN". */
function getInitials(name: string): string {
  const words = name
    .normalize()
    .split(/\s+/)
    .filter(word => word !== '' && !word.endsWith('.'));
  return words
    .slice(0, 2)
    .map(([initial]) => initial.toUpperCase())
    .join('');
}

export function Avatar({
  name,
  size = 'medium',
  tone = pickTone(name),
}: AvatarProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].background;
  const { diameter, variant } = AVATAR_SIZES[size];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}
    >
      <Text variant={variant} color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
