import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '../mediaServices';

const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
// The library rotates the pixels, so a copied EXIF orientation would rotate them a second time.
const KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeImage(uri, { maxEdgePixels, quality }) {
    const image = await NativeImageResizer.createResizedImage(
      uri,
      maxEdgePixels,
      maxEdgePixels,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      DEFAULT_OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return image.uri;
  },
};
