import type { ImageResizer } from '../../../src/services/mediaServices';
import { readTemporaryBlob } from './fileStore';

interface JpegOptions {
  width: number;
  height: number;
  /** From 0 to 100. */
  quality: number;
}

/** Returns the temporary URI of the JPEG. */
export async function encodeJpeg(
  image: CanvasImageSource,
  { width, height, quality }: JpegOptions,
): Promise<string> {
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 }),
  );
}

export const fakeImageResizer: ImageResizer = {
  async resizeImage(uri, { maxEdgePixels, quality }) {
    const image = await createImageBitmap(await readTemporaryBlob(uri), {
      imageOrientation: 'from-image',
    });
    const scale = Math.min(1, maxEdgePixels / Math.max(image.width, image.height));
    return encodeJpeg(image, {
      width: Math.round(image.width * scale),
      height: Math.round(image.height * scale),
      quality,
    });
  },
};
