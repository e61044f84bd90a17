import { useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import {
  fitContainer,
  ResumableZoom,
  useImageResolution,
  type SwipeDirection,
} from 'react-native-zoom-toolkit';
import { createThemedStyles } from '../../theme';

const MAX_SCALE = 5;
const SWIPE_OFFSETS: Record<SwipeDirection, number> = { left: 1, right: -1, up: 0, down: 0 };

interface ImageViewerProps {
  uri: string;
  label: string;
  /** Called with 1 or -1 when the user swipes to the next or previous file. */
  onMove: (offset: number) => void;
  onError: () => void;
}

export function ImageViewer({ uri, label, onMove, onError }: ImageViewerProps): ReactElement {
  const styles = useStyles();
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const { resolution } = useImageResolution({ uri });
  // Panning stops at the child's edges, so the child must have the picture's own proportions.
  const imageSize = resolution
    ? fitContainer(resolution.width / resolution.height, frameSize)
    : frameSize;

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        setFrameSize({ width: layout.width, height: layout.height })
      }
    >
      <ResumableZoom
        extendGestures
        maxScale={MAX_SCALE}
        onSwipe={direction => onMove(SWIPE_OFFSETS[direction])}
      >
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="scale"
          style={imageSize}
          onError={onError}
        />
      </ResumableZoom>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.cameraBackground },
}));
