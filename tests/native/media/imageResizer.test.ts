import { resizerModule } from './nativeModules';
import { PHOTO_PRESETS } from '../../../src/config/files';
import { imageResizer } from '../../../src/services/native/imageResizer';

beforeEach(() => {
  resizerModule.createResizedImage.mockResolvedValue({
    uri: 'file:///cache/1.JPEG',
    path: '/cache/1.JPEG',
  });
});

test('a standard photo is fitted into 1920 px at 80% JPEG, and never enlarged', async () => {
  await imageResizer.resizeImage('file:///cache/photo.jpg', PHOTO_PRESETS.standard);

  const [uri, width, height, format, quality, mode, onlyScaleDown, rotation, , keepMeta] =
    resizerModule.createResizedImage.mock.lastCall;
  expect({ uri, width, height, format, quality, mode, onlyScaleDown, rotation, keepMeta }).toEqual({
    uri: 'file:///cache/photo.jpg',
    width: 1920,
    height: 1920,
    format: 'JPEG',
    quality: 80,
    mode: 'contain',
    onlyScaleDown: true,
    rotation: 0,
    keepMeta: false,
  });
});

test('the result is a file URI', async () => {
  const uri = await imageResizer.resizeImage('file:///cache/photo.jpg', PHOTO_PRESETS.standard);

  expect(uri).toBe('file:///cache/1.JPEG');
});
