import { type ReactElement, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { MapMarker, MapProps } from '../../services/fieldServices';
import { createThemedStyles, useTheme } from '../../theme';
import {
  getWorldSize,
  projectCoordinates,
  type ViewportSize,
  type WorldCamera,
} from '../../utils/mapProjection';
import { useAnimatedCamera } from './useAnimatedCamera';

/** At a whole zoom level. A cell grows to twice this size until the next one. */
const GRID_CELL_SIZE = 96;
const GRID_SUBDIVISION_COUNT = 4;
/** A square that holds any marker. */
const MARKER_BOX_SIZE = 160;

interface BlankMapProps extends MapProps {
  viewport: ViewportSize;
}

/** The map without tiles: markers at their true positions over a grid that moves with them. */
export function BlankMap({
  ref,
  initialCamera,
  markers,
  viewport,
  onCameraIdle,
}: BlankMapProps): ReactElement {
  const styles = useStyles();
  const { camera, gesture, moveCamera } = useAnimatedCamera(initialCamera, viewport, onCameraIdle);
  useImperativeHandle(ref, () => ({ moveCamera }));
  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.map}>
        <Grid camera={camera} viewport={viewport} />
        {markers.map(marker => (
          <PositionedMarker key={marker.key} marker={marker} camera={camera} />
        ))}
      </View>
    </GestureDetector>
  );
}

interface GridProps {
  camera: SharedValue<WorldCamera>;
  viewport: ViewportSize;
}

function Grid({ camera, viewport }: GridProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = camera.get();
    const scale = 2 ** (zoom % 1);
    const cellSize = GRID_CELL_SIZE * scale;
    const worldSize = getWorldSize(zoom);
    return {
      transform: [
        { translateX: -((x * worldSize) % cellSize) },
        { translateY: -((y * worldSize) % cellSize) },
        { scale },
      ],
    };
  }, [camera]);
  const size = { width: getGridLength(viewport.width), height: getGridLength(viewport.height) };
  return (
    <Animated.View aria-hidden style={[styles.grid, animatedStyle]}>
      <Svg {...size}>
        <Path
          d={buildGridPath(size, GRID_CELL_SIZE / GRID_SUBDIVISION_COUNT)}
          stroke={colors.inputBorder}
          strokeOpacity={0.1}
        />
        <Path
          d={buildGridPath(size, GRID_CELL_SIZE)}
          stroke={colors.inputBorder}
          strokeOpacity={0.18}
        />
      </Svg>
    </Animated.View>
  );
}

/** Returns an even number of cells, with a spare one on each side for the grid's translation. */
function getGridLength(viewportLength: number): number {
  return 2 * GRID_CELL_SIZE * (Math.ceil(viewportLength / 2 / GRID_CELL_SIZE) + 1);
}

function buildGridPath({ width, height }: ViewportSize, step: number): string {
  const columns = Array.from(
    { length: width / step },
    (_, index) => `M${index * step} 0V${height}`,
  );
  const rows = Array.from({ length: height / step }, (_, index) => `M0 ${index * step}H${width}`);
  return [...columns, ...rows].join('');
}

interface PositionedMarkerProps {
  marker: MapMarker;
  camera: SharedValue<WorldCamera>;
}

function PositionedMarker({ marker, camera }: PositionedMarkerProps): ReactElement {
  const styles = useStyles();
  const { x: markerX, y: markerY } = projectCoordinates(marker.coordinates);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = camera.get();
    const worldSize = getWorldSize(zoom);
    return {
      transform: [
        { translateX: (markerX - x) * worldSize },
        { translateY: (markerY - y) * worldSize },
      ],
    };
  }, [camera, markerX, markerY]);
  return <Animated.View style={[styles.marker, animatedStyle]}>{marker.element}</Animated.View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Centres its absolute children, so that their translation is relative to the camera's centre.
  map: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  grid: { position: 'absolute' },
  marker: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    pointerEvents: 'box-none',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
