import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Agenda } from '../../api/generated';
import { CaptureFailure } from '../../components/location/CaptureFailure';
import { usePositionCapture } from '../../components/location/usePositionCapture';
import { Banner, resolveIconName } from '../../components/ui';
import type { PinSet } from '../../repositories/recordPins';
import type { MapHandle } from '../../services/fieldServices';
import { useMotionDuration } from '../../theme';
import { type Coordinates, listNearest } from '../../utils/geography';
import {
  clampValue,
  fitCamera,
  type MapCamera,
  MAX_ZOOM,
  MIN_ZOOM,
  STREET_ZOOM,
  type ViewportSize,
} from '../../utils/mapProjection';
import type { Pin } from '../../utils/pinClusters';
import { MapControls } from './MapControls';
import { OwnPositionMarker } from './MapMarkers';
import { MapSurface } from './MapSurface';
import { PinCard } from './PinCard';
import { type PinSelection, refreshSelection } from './pinSelection';
import { PinSummary } from './PinSummary';
import { useOwnPosition } from './useOwnPosition';
import { usePinMarkers } from './usePinMarkers';

const MIN_OWN_POSITION_ZOOM = 12;

interface PinMapProps {
  /** Has at least one pin. */
  pinSet: PinSet;
  agenda: Agenda;
  viewport: ViewportSize;
  onOpenRecord: (recordId: string) => void;
}

export function PinMap({
  pinSet: { pins, isCapped },
  agenda,
  viewport,
  onOpenRecord,
}: PinMapProps): ReactElement {
  const { t } = useTranslation('map');
  const mapRef = useRef<MapHandle>(null);
  const durationMs = useMotionDuration('medium');
  const [camera, setCamera] = useState(() => fitCamera(pins, viewport));
  const [lastSelection, setLastSelection] = useState<PinSelection | null>(
    pins.length === 1 ? { pins, index: 0 } : null,
  );
  const selection = useMemo(
    () => lastSelection && refreshSelection(lastSelection, pins),
    [lastSelection, pins],
  );
  const [cardHeight, setCardHeight] = useState(0);
  const bottomInset = Math.max(useSafeAreaInsets().bottom, cardHeight);

  function moveCamera(target: MapCamera): void {
    mapRef.current?.moveCamera(target, durationMs);
  }

  function selectPins(selectedPins: Pin[], zoom = camera.zoom): void {
    setLastSelection({ pins: selectedPins, index: 0 });
    moveCamera({ center: selectedPins[0], zoom });
  }

  const pinMarkers = usePinMarkers({
    pins,
    icon: resolveIconName(agenda.icon),
    selectedPin: selection?.pins[selection.index],
    camera,
    viewport,
    onSelect: selectPins,
    onZoomIn: moveCamera,
  });

  function showPosition(center: Coordinates): void {
    moveCamera({ center, zoom: Math.max(camera.zoom, MIN_OWN_POSITION_ZOOM) });
  }

  const capture = usePositionCapture(result => 'fix' in result && showPosition(result.fix));
  // Watches share one native subscription, which reports a failure only when it starts.
  const ownPosition = useOwnPosition(
    capture.permissionStatus === 'granted' && !capture.isCapturing,
  );
  const ownMarkers = ownPosition
    ? [{ key: 'ownPosition', coordinates: ownPosition, element: <OwnPositionMarker /> }]
    : [];

  function showAllPins(): void {
    if (pins.length > 1) {
      setLastSelection(null);
    }
    // A single pin is fitted together with the user, which shows the direction to it.
    const locations = ownPosition && pins.length === 1 ? [...pins, ownPosition] : pins;
    moveCamera(fitCamera(locations, viewport));
  }

  return (
    <>
      <MapSurface
        ref={mapRef}
        camera={camera}
        viewport={viewport}
        bottomInset={bottomInset}
        markers={[...ownMarkers, ...pinMarkers]}
        onCameraIdle={setCamera}
      >
        {isCapped && (
          <Banner tone="amber" message={t('notices.capped', { pinCount: pins.length })} />
        )}
        <CaptureFailure capture={capture} />
      </MapSurface>
      <MapControls
        bottomInset={bottomInset}
        isLocating={capture.isCapturing}
        onZoom={zoomChange =>
          moveCamera({ ...camera, zoom: clampValue(camera.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM) })
        }
        onShowAllPins={showAllPins}
        onShowOwnPosition={ownPosition ? () => showPosition(ownPosition) : capture.startCapture}
      />
      <View style={styles.card} onLayout={event => setCardHeight(event.nativeEvent.layout.height)}>
        {selection ? (
          <PinCard
            selection={selection}
            agenda={agenda}
            ownPosition={ownPosition}
            onSelect={setLastSelection}
            onOpenRecord={onOpenRecord}
          />
        ) : (
          <PinSummary
            agenda={agenda}
            pinCount={pins.length}
            onShowNearest={
              ownPosition
                ? () => selectPins(listNearest(pins, ownPosition), STREET_ZOOM)
                : undefined
            }
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
