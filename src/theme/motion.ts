import type { ViewStyle } from 'react-native';
import { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';
import { durations } from './tokens';

/** Returns the duration in milliseconds, or 0 when the system asks for reduced motion. */
export function useMotionDuration(name: keyof typeof durations): number {
  return useReducedMotion() ? 0 : durations[name];
}

/** Returns a style that makes an `Animated.View` animate changes of `property`. */
export function useTransitionStyle(property: keyof ViewStyle): CSSTransitionProperties<ViewStyle> {
  return { transitionProperty: property, transitionDuration: useMotionDuration('short') };
}
