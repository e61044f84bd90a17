import { fitCamera, MAX_ZOOM } from '../../src/utils/mapProjection';
import {
  buildPinIndex,
  type Cluster,
  expandCluster,
  listVisibleItems,
  type Pin,
} from '../../src/utils/pinClusters';

const VIEWPORT = { width: 430, height: 780 };

const gridPins = Array.from({ length: 10_000 }, (_, index) => ({
  recordId: `record-${index}`,
  lat: 49 + Math.floor(index / 100) * 0.004,
  lng: 16 + (index % 100) * 0.006,
}));

function clusterPins(pins: Pin[]) {
  const index = buildPinIndex(pins);
  const [cluster] = listVisibleItems(index, { center: pins[0], zoom: 5 }, VIEWPORT);
  return { index, cluster: cluster as Cluster };
}

test('the fitted map accounts for each of 10,000 pins', () => {
  const items = listVisibleItems(buildPinIndex(gridPins), fitCamera(gridPins, VIEWPORT), VIEWPORT);

  const pinCounts = items.map(item => ('pinCount' in item ? item.pinCount : 1));

  expect(pinCounts.reduce((sum, pinCount) => sum + pinCount)).toBe(10_000);
});

test('10,000 pins give at most 100 markers at any zoom', () => {
  const index = buildPinIndex(gridPins);
  const { center } = fitCamera(gridPins, VIEWPORT);

  const markerCounts = Array.from(
    { length: MAX_ZOOM + 1 },
    (_, zoom) => listVisibleItems(index, { center, zoom }, VIEWPORT).length,
  );

  expect(Math.max(...markerCounts)).toBeLessThanOrEqual(100);
});

test('expanding a cluster gives a camera that shows its pins apart', () => {
  const pins = gridPins.slice(0, 2);
  const { index, cluster } = clusterPins(pins);

  const expansion = expandCluster(index, cluster);

  expect('camera' in expansion && listVisibleItems(index, expansion.camera, VIEWPORT)).toEqual(
    pins,
  );
});

test('expanding a cluster of identical coordinates gives its pins', () => {
  const pins = ['pump', 'boiler'].map(recordId => ({ recordId, lat: 49.2, lng: 16.6 }));
  const { index, cluster } = clusterPins(pins);

  expect(expandCluster(index, cluster)).toEqual({ pins });
});
