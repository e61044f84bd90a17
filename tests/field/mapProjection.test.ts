import {
  fitCamera,
  getScaleBar,
  getVisibleBounds,
  getWorldSize,
  panCamera,
  projectCoordinates,
  STREET_ZOOM,
  unprojectPoint,
  zoomCamera,
} from '../../src/utils/mapProjection';

const VIEWPORT = { width: 390, height: 600 };
const BRNO = { lat: 49.19522, lng: 16.60796 };
const PRAGUE = { lat: 50.08804, lng: 14.42076 };
const NEAR_BRNO = { lat: expect.closeTo(BRNO.lat, 8), lng: expect.closeTo(BRNO.lng, 8) };

test('unprojecting reverses projecting', () => {
  expect(unprojectPoint(projectCoordinates(BRNO))).toEqual(NEAR_BRNO);
});

test('a pole is projected onto the edge of the world', () => {
  expect(projectCoordinates({ lat: 90, lng: 0 }).y).toBeCloseTo(0, 5);
});

test('a single location is centred at street zoom', () => {
  expect(fitCamera([BRNO], VIEWPORT)).toEqual({ center: NEAR_BRNO, zoom: STREET_ZOOM });
});

test('a fitted camera shows every location', () => {
  const camera = fitCamera([BRNO, PRAGUE], VIEWPORT);

  const [west, south, east, north] = getVisibleBounds(camera, VIEWPORT, 0);

  expect(west).toBeLessThan(PRAGUE.lng);
  expect(north).toBeGreaterThan(PRAGUE.lat);
  expect(east).toBeGreaterThan(BRNO.lng);
  expect(south).toBeLessThan(BRNO.lat);
});

test('the scale bar is the longest round distance that fits', () => {
  // At the equator and zoom 15, one point is 2.39 m.
  const scaleBar = getScaleBar({ center: { lat: 0, lng: 0 }, zoom: 15 }, 100);

  expect(scaleBar).toEqual({ distanceM: 200, width: expect.closeTo(83.8, 1) });
});

test('panning stops at the edge of the world', () => {
  expect(panCamera({ x: 0.5, y: 0.5, zoom: 0 }, 128, -5000)).toEqual({ x: 0.25, y: 1, zoom: 0 });
});

test('a pinch keeps the point between the fingers in place', () => {
  const before = { x: 0.5, y: 0.3, zoom: 10 };

  const after = zoomCamera(before, 2, 100, 0);

  expect(after.zoom).toBe(11);
  expect(after.x + 100 / getWorldSize(11)).toBeCloseTo(before.x + 100 / getWorldSize(10), 12);
});
