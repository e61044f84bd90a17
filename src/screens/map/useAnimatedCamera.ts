import { useCallback, useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { MapHandle } from '../../services/fieldServices';
import {
  type MapCamera,
  panCamera,
  projectCoordinates,
  unprojectPoint,
  type ViewportSize,
  type WorldCamera,
  zoomCamera,
} from '../../utils/mapProjection';

/** After a pan, the map travels on as far as the finger would have in this time. */
const INERTIA_SECONDS = 0.12;
const INERTIA_DURATION_MS = 300;
const EASING = Easing.out(Easing.cubic);

interface AnimatedCamera {
  camera: SharedValue<WorldCamera>;
  gesture: ComposedGesture;
  moveCamera: MapHandle['moveCamera'];
}

function toWorldCamera({ center, zoom }: MapCamera): WorldCamera {
  return { ...projectCoordinates(center), zoom };
}

/** Pans and zooms on the UI thread. React learns of the camera only when it comes to rest. */
export function useAnimatedCamera(
  initialCamera: MapCamera,
  { width, height }: ViewportSize,
  onIdle: (camera: MapCamera) => void,
): AnimatedCamera {
  const camera = useSharedValue(toWorldCamera(initialCamera));

  const reportIdle = useCallback(
    (target: WorldCamera) => onIdle({ center: unprojectPoint(target), zoom: target.zoom }),
    [onIdle],
  );

  const animateCamera = useCallback(
    (target: WorldCamera, duration: number) => {
      'worklet';
      camera.set(
        withTiming(target, { duration, easing: EASING }, isFinished => {
          if (isFinished) {
            scheduleOnRN(reportIdle, target);
          }
        }),
      );
    },
    [camera, reportIdle],
  );

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => camera.set(panCamera(camera.get(), changeX, changeY)))
      .onEnd(({ velocityX, velocityY }) => {
        const target = panCamera(
          camera.get(),
          velocityX * INERTIA_SECONDS,
          velocityY * INERTIA_SECONDS,
        );
        animateCamera(target, INERTIA_DURATION_MS);
      });
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) =>
        camera.set(zoomCamera(camera.get(), scaleChange, focalX - width / 2, focalY - height / 2)),
      )
      .onEnd(() => scheduleOnRN(reportIdle, camera.get()));
    return Gesture.Simultaneous(pan, pinch);
  }, [animateCamera, camera, height, reportIdle, width]);

  return {
    camera,
    gesture,
    moveCamera: (target, durationMs) => animateCamera(toWorldCamera(target), durationMs),
  };
}
