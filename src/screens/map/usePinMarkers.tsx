import { useMemo } from 'react';
import type { IconName } from '../../components/ui';
import type { MapMarker } from '../../services/fieldServices';
import type { MapCamera, ViewportSize } from '../../utils/mapProjection';
import {
  buildPinIndex,
  type Cluster,
  expandCluster,
  listVisibleItems,
  type Pin,
} from '../../utils/pinClusters';
import { ClusterMarker, PinMarker } from './MapMarkers';

interface PinMarkerOptions {
  pins: Pin[];
  icon: IconName;
  selectedPin: Pin | undefined;
  camera: MapCamera;
  viewport: ViewportSize;
  /** Receives several pins when they share one position. */
  onSelect: (pins: Pin[]) => void;
  onZoomIn: (camera: MapCamera) => void;
}

/** Returns markers for the pins and clusters in view. The selected pin is last, and so on top. */
export function usePinMarkers({
  pins,
  icon,
  selectedPin,
  camera,
  viewport,
  onSelect,
  onZoomIn,
}: PinMarkerOptions): MapMarker[] {
  const index = useMemo(() => buildPinIndex(pins), [pins]);

  return useMemo(() => {
    function buildPinMarker(pin: Pin): MapMarker {
      const isSelected = pin === selectedPin;
      const element = (
        <PinMarker
          icon={icon}
          isSelected={isSelected}
          onPress={() => !isSelected && onSelect([pin])}
        />
      );
      return { key: `pin:${pin.recordId}`, coordinates: pin, element };
    }

    function openCluster(cluster: Cluster): void {
      const expansion = expandCluster(index, cluster);
      if ('camera' in expansion) {
        onZoomIn(expansion.camera);
      } else {
        onSelect(expansion.pins);
      }
    }

    function buildClusterMarker(cluster: Cluster): MapMarker {
      const element = (
        <ClusterMarker pinCount={cluster.pinCount} onPress={() => openCluster(cluster)} />
      );
      return { key: `cluster:${cluster.clusterId}`, coordinates: cluster, element };
    }

    const markers = listVisibleItems(index, camera, viewport)
      .filter(item => 'clusterId' in item || item.recordId !== selectedPin?.recordId)
      .map(item => ('clusterId' in item ? buildClusterMarker(item) : buildPinMarker(item)));
    return selectedPin ? [...markers, buildPinMarker(selectedPin)] : markers;
  }, [index, icon, selectedPin, camera, viewport, onSelect, onZoomIn]);
}
