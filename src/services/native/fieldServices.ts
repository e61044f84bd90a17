import type { FieldServices } from '../fieldServices';
import { BarcodeCamera } from './BarcodeCamera';
import { geolocation } from './geolocation';
import { createTileMap } from './TileMap';
import { vibration } from './vibration';

interface FieldServicesConfig {
  mapboxAccessToken: string;
}

export function createNativeFieldServices({
  mapboxAccessToken,
}: FieldServicesConfig): FieldServices {
  return {
    geolocation,
    vibration,
    BarcodeCamera,
    // On Android, Mapbox crashes the app when a map is created without a token.
    TileMap: mapboxAccessToken ? createTileMap(mapboxAccessToken) : null,
  };
}
