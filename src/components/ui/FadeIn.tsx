import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { spacing, useMotionDuration } from '../../theme';

interface FadeInProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const FADE_IN = {
  animationName: { from: { opacity: 0, transform: [{ translateY: spacing.sm }] } },
  animationTimingFunction: 'ease-out' as const,
};

export function FadeIn({ style, children }: FadeInProps): ReactElement {
  const animationDuration = useMotionDuration('medium');
  return <Animated.View style={[style, FADE_IN, { animationDuration }]}>{children}</Animated.View>;
}
