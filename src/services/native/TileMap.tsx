import {
  Camera,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  StyleURL,
} from '@rnmapbox/maps';
import {
  type ComponentRef,
  type ComponentType,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { fromGeoJsonPosition, toGeoJsonPosition } from '../../utils/geography';
import { MAX_ZOOM, MIN_ZOOM } from '../../utils/mapProjection';
import type { TileMapProps } from '../fieldServices';

const LOGO_MARGIN = 8;
const LOGO_WIDTH = 88;

/** Mapbox is configured when a map opens, so that its SDK adds nothing to the app's start. */
export function createTileMap(accessToken: string): ComponentType<TileMapProps> {
  return function TileMap(props: TileMapProps): ReactElement | null {
    const [isConfigured, setIsConfigured] = useState(false);
    const reportError = useEffectEvent(() => props.onError());

    useEffect(() => {
      configureMapbox(accessToken).then(
        () => setIsConfigured(true),
        () => reportError(),
      );
    }, []);

    return isConfigured ? <MapboxMap {...props} /> : null;
  };
}

async function configureMapbox(accessToken: string): Promise<void> {
  // setTelemetryEnabled creates a native map on Android, so the token has to be set first.
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

function MapboxMap({
  ref,
  initialCamera,
  markers,
  bottomInset,
  colorScheme,
  onCameraIdle,
  onLoad,
  onError,
}: TileMapProps): ReactElement {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const [defaultSettings] = useState({
    centerCoordinate: toGeoJsonPosition(initialCamera.center),
    zoomLevel: initialCamera.zoom,
  });

  useImperativeHandle(ref, () => ({
    moveCamera: ({ center, zoom }, durationMs) =>
      cameraRef.current?.setCamera({
        centerCoordinate: toGeoJsonPosition(center),
        zoomLevel: zoom,
        animationMode: 'easeTo',
        animationDuration: durationMs,
      }),
  }));

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={colorScheme === 'dark' ? StyleURL.Dark : StyleURL.Street}
      // Markers are chosen for an upright, flat viewport.
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: bottomInset + LOGO_MARGIN, left: LOGO_MARGIN }}
      attributionPosition={{ bottom: bottomInset + LOGO_MARGIN, left: LOGO_MARGIN + LOGO_WIDTH }}
      onDidFinishLoadingMap={onLoad}
      onMapLoadingError={onError}
      onMapIdle={({ properties }) =>
        onCameraIdle({ center: fromGeoJsonPosition(properties.center), zoom: properties.zoom })
      }
    >
      <Camera
        ref={cameraRef}
        defaultSettings={defaultSettings}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      {markers.map(({ key, coordinates, element }) => (
        <MarkerView key={key} coordinate={toGeoJsonPosition(coordinates)} allowOverlap>
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}
