import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { RefreshControl } from 'react-native';
import { App } from '../../App';
import { renderJpeg } from '../../dev/demo/files/renderFiles';
import { DEMO_PASSWORD, FULL_ACCESS_USER } from '../../dev/demo/users';
import type { PhotoCameraProps } from '../../src/services/mediaServices';
import type { TestDevice } from '../support/testDevice';
import type { TestMedia } from '../support/testMedia';

function createPhotoCamera(media: TestMedia) {
  async function takePhoto() {
    const photo = await renderJpeg('gauge');
    return media.createTemporaryFile(new Uint8Array(await photo.arrayBuffer()));
  }

  return function PhotoCamera({ ref, onReady }: PhotoCameraProps) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => onReady({ hasFlash: true }), [onReady]);
    return null;
  };
}

export async function pressButton(name: string | RegExp) {
  const [button] = await screen.findAllByRole('button', { name, disabled: false });
  await userEvent.press(button);
}

export async function pressText(text: string | RegExp) {
  const [element] = await screen.findAllByText(text);
  await userEvent.press(element);
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export function expectText(text: string | RegExp) {
  return waitFor(() => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());
}

/** Renders the whole app, signs in as the demo user with all rights, and waits for the first sync. */
export async function renderSignedInApp(serverUrl: string, device: TestDevice, media: TestMedia) {
  const services = device.startProcess({
    fileStore: media.fileStore,
    fileTransfer: media.fileTransfer,
    imageResizer: media.imageResizer,
    locale: { getLanguageTag: () => 'en-GB', addListener: () => jest.fn() },
    setSystemColorScheme: jest.fn(),
    geolocation: { watchPosition: () => jest.fn() },
    vibration: { playPattern: jest.fn() },
    BarcodeCamera: () => null,
    PdfView: () => null,
    PhotoCamera: createPhotoCamera(media),
    TileMap: null,
    RefreshControl,
  });
  await render(<App services={services} />);

  await fillField('Server address', serverUrl);
  await fillField('User name', FULL_ACCESS_USER.systemLogin);
  await fillField('Password', DEMO_PASSWORD);
  await pressButton('Sign in');
  await expectText('Synced');
  return services;
}
