import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { STAGE_APPEARANCE } from '../../components/payments/stageAppearance';
import { IconTile } from '../../components/ui';
import { radii, useMotionDuration, useTheme } from '../../theme';
import type { PaymentStage } from '../../types/payments';
import { isPendingStage } from '../../utils/paymentStage';

const RINGS = [
  { opacity: 0.3, transform: [{ scale: 1.17 }] },
  { opacity: 0.12, transform: [{ scale: 1.34 }] },
];

const RIPPLE = {
  animationName: {
    from: { opacity: 0.5, transform: [{ scale: 1 }] },
    to: { opacity: 0, transform: [{ scale: 1.5 }] },
  },
  animationDuration: 2400,
  animationIterationCount: 'infinite' as const,
  animationTimingFunction: 'ease-out' as const,
};

const SCALE_IN = {
  animationName: { from: { transform: [{ scale: 0.5 }] }, '65%': { transform: [{ scale: 1.12 }] } },
  animationTimingFunction: 'ease-out' as const,
};

/** The stage's icon, with rings that ripple outwards while the outcome is pending. */
export function StageIcon({ stage }: { stage: PaymentStage }): ReactElement {
  const { tones } = useTheme();
  const isMotionReduced = useReducedMotion();
  const animationDuration = useMotionDuration('medium');
  const { icon, tone } = STAGE_APPEARANCE[stage];
  // An approval must be recognisable at a glance among the other outcomes.
  if (stage === 'approved') {
    return (
      <Animated.View style={[SCALE_IN, { animationDuration }]}>
        <IconTile icon={icon} tone={tone} size="large" isSolid />
      </Animated.View>
    );
  }
  return (
    <View>
      {isPendingStage(stage) &&
        RINGS.map((ring, index) => (
          <Animated.View
            key={index}
            style={[
              styles.ring,
              { borderColor: tones[tone].foreground },
              isMotionReduced
                ? ring
                : { ...RIPPLE, animationDelay: (-index * RIPPLE.animationDuration) / RINGS.length },
            ]}
          />
        ))}
      <IconTile icon={icon} tone={tone} size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', inset: 0, borderWidth: 1.5, borderRadius: radii.pill },
});
