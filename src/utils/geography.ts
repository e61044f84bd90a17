export interface Coordinates {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_000;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** GeoJSON puts the longitude first. */
export function toGeoJsonPosition({ lat, lng }: Coordinates): [number, number] {
  return [lng, lat];
}

export function fromGeoJsonPosition([lng, lat]: number[]): Coordinates {
  return { lat, lng };
}

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** Returns the location nearest to `origin`, or several when they are equally near. */
export function listNearest<Location extends Coordinates>(
  locations: Location[],
  origin: Coordinates,
): Location[] {
  const distances = locations.map(location => getDistanceM(origin, location));
  const minDistance = distances.reduce((min, distance) => Math.min(min, distance), Infinity);
  return locations.filter((_, index) => distances[index] === minDistance);
}

/** Rounds for display: whole metres, tenths of a kilometre under 10 km, then whole kilometres. */
export function roundDistance(distanceM: number): { value: number; unit: 'm' | 'km' } {
  const metres = Math.round(distanceM);
  if (metres < 1000) {
    return { value: metres, unit: 'm' };
  }
  const value = metres < 10_000 ? Math.round(metres / 100) / 10 : Math.round(metres / 1000);
  return { value, unit: 'km' };
}

/** iOS has no built-in handler for `geo:` URLs, so it gets an Apple Maps link. */
export function buildNavigationUrl({ lat, lng }: Coordinates, platform: string): string {
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `geo:${destination}?q=${destination}`;
}
