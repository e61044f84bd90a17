// The library's own components run on the native mocks that it publishes.
import '@rnmapbox/maps/setup-jest';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules, Text } from 'react-native';
import type { MapHandle } from '../../src/services/fieldServices';
import { createNativeFieldServices } from '../../src/services/native/fieldServices';
import { createTileMap } from '../../src/services/native/TileMap';

jest.mock('../../src/services/native/BarcodeCamera', () => ({}));
jest.mock('../../src/services/native/geolocation', () => ({}));

const BRNO = { lat: 49.2, lng: 16.6 };
const TileMap = createTileMap('pk.test');
const mapboxModule = NativeModules.RNMBXModule as Record<string, jest.Mock>;
const cameraModule = NativeModules.RNMBXCameraModule as Record<string, jest.Mock>;

// The published mocks lack this event type, which both native modules export.
Object.assign(mapboxModule.EventTypes, { MapLoadingError: 'MapLoadingError' });

beforeEach(() => jest.clearAllMocks());

async function renderMap() {
  const props = {
    ref: createRef<MapHandle>(),
    onCameraIdle: jest.fn(),
    onLoad: jest.fn(),
    onError: jest.fn(),
  };
  await render(
    <TileMap
      {...props}
      initialCamera={{ center: BRNO, zoom: 12 }}
      markers={[{ key: 'pump', coordinates: BRNO, element: <Text>Pump</Text> }]}
      bottomInset={0}
      colorScheme="light"
    />,
  );
  // The library mounts its native view after the first layout.
  if (screen.root) {
    await fireEvent(screen.root, 'layout', {
      nativeEvent: { layout: { width: 390, height: 600 } },
    });
  }
  return props;
}

function findNativeView(name: string) {
  return screen.container.queryAll(element => element.type === name)[0];
}

function sendMapEvent(type: string, payload: object = {}) {
  return fireEvent(findNativeView('RNMBXMapView'), 'mapChange', { nativeEvent: { type, payload } });
}

test('a build without a token has no tile map', () => {
  expect(createNativeFieldServices({ mapboxAccessToken: '' }).TileMap).toBeNull();
});

test('nothing native is created until the token is set', async () => {
  mapboxModule.setAccessToken.mockReturnValueOnce(new Promise(() => {}));

  await renderMap();

  expect(mapboxModule.setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(mapboxModule.setTelemetryEnabled).not.toHaveBeenCalled();
  expect(findNativeView('RNMBXMapView')).toBeUndefined();
});

test('telemetry is switched off', async () => {
  await renderMap();

  expect(mapboxModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('a failure to set the token is reported', async () => {
  mapboxModule.setAccessToken.mockRejectedValueOnce(new Error('Native module failed'));

  const { onError } = await renderMap();

  expect(onError).toHaveBeenCalled();
});

test('a marker is positioned longitude first', async () => {
  await renderMap();

  expect(findNativeView('RNMBXMarkerView')).toHaveProp('coordinate', [16.6, 49.2]);
});

test('a loaded map is reported', async () => {
  const { onLoad } = await renderMap();

  await sendMapEvent('DidFinishLoadingMap');

  expect(onLoad).toHaveBeenCalled();
});

test('a tile that fails to load is reported', async () => {
  const { onError } = await renderMap();

  await sendMapEvent('MapLoadingError');

  expect(onError).toHaveBeenCalled();
});

test('an idle map reports its camera', async () => {
  const { onCameraIdle } = await renderMap();

  await sendMapEvent('MapIdle', { properties: { center: [14.4, 50.1], zoom: 9.5 } });

  expect(onCameraIdle).toHaveBeenCalledWith({ center: { lat: 50.1, lng: 14.4 }, zoom: 9.5 });
});

test('moving the camera reaches the native module', async () => {
  const { ref } = await renderMap();

  await act(() => ref.current?.moveCamera({ center: { lat: 50.1, lng: 14.4 }, zoom: 15 }, 300));

  expect(cameraModule.updateCameraStop.mock.lastCall).toContainEqual(
    expect.objectContaining({
      centerCoordinate: expect.stringContaining('[14.4,50.1]'),
      zoom: 15,
      duration: 300,
    }),
  );
});
