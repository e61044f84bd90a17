import { type Coordinates, EARTH_RADIUS_M, toRadians } from './geography';

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface ViewportSize {
  width: number;
  height: number;
}

/** A Web Mercator position: both axes run from 0 to 1, starting in the north-west. */
interface WorldPoint {
  x: number;
  y: number;
}

/** A `MapCamera` whose centre is projected. */
export type WorldCamera = { x: number; y: number; zoom: number };

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 19;
export const STREET_ZOOM = 15;

const TILE_SIZE = 512;
const MAX_MERCATOR_LATITUDE = 85.0511;
/** The part of the viewport that fitted points may take. The rest is left to overlaid controls. */
const FITTED_FRACTION = 0.6;

/** Returns the width of the world at `zoom`, in screen points. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns the camera after the map was dragged by `deltaX` and `deltaY` screen points. */
export function panCamera(
  { x, y, zoom }: WorldCamera,
  deltaX: number,
  deltaY: number,
): WorldCamera {
  'worklet';
  const worldSize = getWorldSize(zoom);
  return {
    x: clampValue(x - deltaX / worldSize, 0, 1),
    y: clampValue(y - deltaY / worldSize, 0, 1),
    zoom,
  };
}

/** Scales the map around the point that is `offsetX` and `offsetY` from the viewport's centre. */
export function zoomCamera(
  camera: WorldCamera,
  scale: number,
  offsetX: number,
  offsetY: number,
): WorldCamera {
  'worklet';
  const zoom = clampValue(camera.zoom + Math.log2(scale), MIN_ZOOM, MAX_ZOOM);
  return panCamera({ ...panCamera(camera, -offsetX, -offsetY), zoom }, offsetX, offsetY);
}

export function projectCoordinates({ lat, lng }: Coordinates): WorldPoint {
  const clampedLatitude = clampValue(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE);
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(toRadians(clampedLatitude))) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (x - 0.5) * 360,
  };
}

/** Returns the camera that shows all of `locations`, which must not be empty. */
export function fitCamera(locations: Coordinates[], viewport: ViewportSize): MapCamera {
  const bounds = { left: 1, right: 0, top: 1, bottom: 0 };
  for (const { x, y } of locations.map(projectCoordinates)) {
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  const { left, right, top, bottom } = bounds;
  const worldSize =
    FITTED_FRACTION * Math.min(viewport.width / (right - left), viewport.height / (bottom - top));
  return {
    center: unprojectPoint({ x: (left + right) / 2, y: (top + bottom) / 2 }),
    zoom: clampValue(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, STREET_ZOOM),
  };
}

/** Returns `[west, south, east, north]` of the viewport, widened by `margin` points on each side. */
export function getVisibleBounds(
  { center, zoom }: MapCamera,
  viewport: ViewportSize,
  margin: number,
): [number, number, number, number] {
  const { x, y } = projectCoordinates(center);
  const halfWidth = (viewport.width / 2 + margin) / getWorldSize(zoom);
  const halfHeight = (viewport.height / 2 + margin) / getWorldSize(zoom);
  const southWest = unprojectPoint({ x: x - halfWidth, y: y + halfHeight });
  const northEast = unprojectPoint({ x: x + halfWidth, y: y - halfHeight });
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

/** Returns the longest round distance that fits into `maxWidth` points, and its width. */
export function getScaleBar(
  { center, zoom }: MapCamera,
  maxWidth: number,
): { distanceM: number; width: number } {
  const metresPerPoint =
    (2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(center.lat))) / getWorldSize(zoom);
  const maxDistanceM = maxWidth * metresPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const multiplier = [5, 2].find(candidate => candidate * magnitude <= maxDistanceM) ?? 1;
  const distanceM = multiplier * magnitude;
  return { distanceM, width: distanceM / metresPerPoint };
}
