import type { FieldServices } from '../../src/services/fieldServices';
import { BarcodeCamera } from './BarcodeCamera';
import { logDeviceEvent } from './deviceStore';
import { geolocation } from './geolocation';

export function createFakeFieldServices(): FieldServices {
  return {
    geolocation,
    vibration: { playPattern: pattern => logDeviceEvent(`Vibration: ${pattern}`) },
    BarcodeCamera,
    // The preview shows the map as a build without a Mapbox token does.
    TileMap: null,
  };
}
