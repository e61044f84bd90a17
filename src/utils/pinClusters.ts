import Supercluster from 'supercluster';
import { type Coordinates, fromGeoJsonPosition, toGeoJsonPosition } from './geography';
import { getVisibleBounds, type MapCamera, MAX_ZOOM, type ViewportSize } from './mapProjection';

export interface Pin extends Coordinates {
  recordId: string;
}

export interface Cluster extends Coordinates {
  clusterId: number;
  pinCount: number;
}

type PinIndex = Supercluster<{ pin: Pin }, object>;

/** In screen points. It keeps a phone's viewport under the 100 marker views that Mapbox advises. */
const CLUSTER_RADIUS = 72;
/** Markers this far outside the viewport are rendered, so that a short pan reveals no gap. */
const VIEWPORT_MARGIN = 48;
/** An animation to zoom 12 can end at 11.9999, which must cluster like 12. */
const ZOOM_TOLERANCE = 0.01;

export function buildPinIndex(pins: Pin[]): PinIndex {
  const index: PinIndex = new Supercluster({ radius: CLUSTER_RADIUS, maxZoom: MAX_ZOOM });
  return index.load(
    pins.map(pin => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toGeoJsonPosition(pin) },
      properties: { pin },
    })),
  );
}

export function listVisibleItems(
  index: PinIndex,
  camera: MapCamera,
  viewport: ViewportSize,
): (Pin | Cluster)[] {
  const bounds = getVisibleBounds(camera, viewport, VIEWPORT_MARGIN);
  const zoom = Math.floor(camera.zoom + ZOOM_TOLERANCE);
  return index.getClusters(bounds, zoom).map(({ geometry, properties }) =>
    'pin' in properties
      ? properties.pin
      : {
          ...fromGeoJsonPosition(geometry.coordinates),
          clusterId: properties.cluster_id,
          pinCount: properties.point_count,
        },
  );
}

/** Returns the camera at which `cluster` splits, or its pins when no zoom separates them. */
export function expandCluster(
  index: PinIndex,
  cluster: Cluster,
): { camera: MapCamera } | { pins: Pin[] } {
  const zoom = index.getClusterExpansionZoom(cluster.clusterId);
  if (zoom <= MAX_ZOOM) {
    return { camera: { center: { lat: cluster.lat, lng: cluster.lng }, zoom } };
  }
  return { pins: index.getLeaves(cluster.clusterId, Infinity).map(leaf => leaf.properties.pin) };
}
