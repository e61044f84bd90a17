import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { ScannedCode } from '../../services/fieldServices';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Sheet } from '../ui';
import { AimingFrame } from './AimingFrame';
import { useScanner } from './useScanner';

/** Of the screen's height. Leaves room for the last scan and its button on a small phone. */
const VIEWPORT_HEIGHT_RATIO = 0.36;

interface ScannerSheetProps {
  isOpen: boolean;
  title: string;
  keepsScreenOn?: boolean;
  onCode: (code: ScannedCode) => void;
  onClose: () => void;
  /** Shown under the camera. */
  children: ReactNode;
}

export function ScannerSheet({
  keepsScreenOn,
  onCode,
  children,
  ...sheetProps
}: ScannerSheetProps): ReactElement {
  const styles = useStyles();
  const height = useSafeAreaFrame().height * VIEWPORT_HEIGHT_RATIO;
  const { camera, torchButton, fallback } = useScanner({
    keepsScreenOn,
    onCode,
    // The camera still delivers frames while the sheet slides away.
    canAcceptCode: () => sheetProps.isOpen,
  });
  return (
    <Sheet {...sheetProps}>
      {fallback || (
        <>
          <View style={[styles.viewport, { height }]}>
            {camera}
            <AimingFrame />
            <View style={styles.torch}>{torchButton}</View>
          </View>
          {children}
        </>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.cameraBackground,
  },
  torch: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
