import {
  buildNavigationUrl,
  getDistanceM,
  listNearest,
  roundDistance,
} from '../../src/utils/geography';

const BRNO = { lat: 49.19522, lng: 16.60796 };
const PRAGUE = { lat: 50.08804, lng: 14.42076 };

test('Brno is 186 km from Prague', () => {
  expect(getDistanceM(BRNO, PRAGUE) / 1000).toBeCloseTo(186, 0);
});

test('all locations at the nearest position are listed', () => {
  const [pump, boiler] = ['pump', 'boiler'].map(id => ({ id, ...BRNO }));

  expect(listNearest([pump, PRAGUE, boiler], { lat: 49, lng: 16 })).toEqual([pump, boiler]);
});

test.each([
  [7.6, { value: 8, unit: 'm' }],
  [999.6, { value: 1, unit: 'km' }],
  [1420, { value: 1.4, unit: 'km' }],
  [186_200, { value: 186, unit: 'km' }],
])('%d m is rounded to %o', (distanceM, expected) => {
  expect(roundDistance(distanceM)).toEqual(expected);
});

test('Android navigates with a geo: URL', () => {
  expect(buildNavigationUrl(BRNO, 'android')).toBe('geo:49.195220,16.607960?q=49.195220,16.607960');
});

test('iOS navigates with an Apple Maps URL', () => {
  expect(buildNavigationUrl(BRNO, 'ios')).toBe('https://maps.apple.com/?daddr=49.195220,16.607960');
});

test('a coordinate near zero is not written with an exponent', () => {
  expect(buildNavigationUrl({ lat: 51.5, lng: 9e-7 }, 'ios')).toContain('51.500000,0.000001');
});
