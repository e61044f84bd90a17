import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { createThemedStyles, radii, useMotionDuration } from '../../theme';
import { Card } from './Card';
import { Column } from './Layout';
import { RowFrame, rowStyles } from './RowFrame';
import { Scrollable } from './ScrollContent';

const PULSE = {
  animationName: { to: { opacity: 0.5 } },
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonRowsProps {
  rowCount?: number;
  /** Matches rows that start with an icon tile. */
  hasIcons?: boolean;
}

function SkeletonFrame({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const animationDuration = useMotionDuration('pulse');
  return (
    <Scrollable>
      <Animated.View
        accessible
        testID="skeleton"
        role="progressbar"
        aria-label={t('loading')}
        style={animationDuration > 0 && { ...PULSE, animationDuration }}
      >
        <Column>{children}</Column>
      </Animated.View>
    </Scrollable>
  );
}

function SkeletonCard({ rowCount = 5, hasIcons = true }: SkeletonRowsProps): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowFrame key={index}>
          {hasIcons && <View style={[styles.shape, styles.tile]} />}
          <Column gap="sm" style={rowStyles.content}>
            <View style={[styles.shape, styles.title]} />
            <View style={[styles.shape, styles.caption]} />
          </Column>
        </RowFrame>
      ))}
    </Card>
  );
}

export function SkeletonList(props: SkeletonRowsProps): ReactElement {
  return (
    <SkeletonFrame>
      <SkeletonCard {...props} />
    </SkeletonFrame>
  );
}

export function SkeletonDetail(): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonFrame>
      <View style={[styles.shape, styles.heading]} />
      <View style={[styles.shape, styles.caption]} />
      <SkeletonCard rowCount={3} hasIcons={false} />
      <SkeletonCard rowCount={2} hasIcons={false} />
    </SkeletonFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shape: { borderRadius: radii.input, backgroundColor: colors.border },
  tile: { width: 40, height: 40 },
  heading: { width: '70%', height: 26 },
  title: { width: '65%', height: 14 },
  caption: { width: '40%', height: 10 },
}));
