import { useMemo } from 'react';
import type { IconName } from '../../components/ui';
import { useRecordTitles } from '../../hooks/useRecords';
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

/** With more pins in view, their labels would cover one another. */
const MAX_LABELLED_PIN_COUNT = 10;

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
  const items = listVisibleItems(index, camera, viewport);
  const clusters = items.filter(item => 'clusterId' in item);
  const visiblePins = items
    .filter(item => 'recordId' in item)
    .filter(pin => pin.recordId !== selectedPin?.recordId)
    .concat(selectedPin ?? []);
  const { data: titles } = useRecordTitles(visiblePins.map(pin => pin.recordId));

  function buildPinMarker(pin: Pin): MapMarker {
    const isSelected = pin === selectedPin;
    const element = (
      <PinMarker
        icon={icon}
        title={titles?.[pin.recordId]}
        hasLabel={isSelected || visiblePins.length <= MAX_LABELLED_PIN_COUNT}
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

  return [...clusters.map(buildClusterMarker), ...visiblePins.map(buildPinMarker)];
}
