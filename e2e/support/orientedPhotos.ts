import { createCanvas, loadImage } from '@napi-rs/canvas';

const STORED_WIDTH = 4032;
const STORED_HEIGHT = 3024;

export const UPRIGHT_LETTER = ['###', '#..', '##.', '#..'];

/** For each EXIF orientation, the matrix from the upright unit square to the stored one. */
const STORAGE_TRANSFORMS = {
  1: [1, 0, 0, 1, 0, 0],
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, 1, 1, 0, 0, 0],
  6: [0, -1, 1, 0, 0, 1],
  7: [0, -1, -1, 0, 1, 1],
  8: [0, 1, -1, 0, 1, 0],
} as const;

function buildExifSegment(orientation: number) {
  const app1Header = 'ffe10022457869660000';
  const tiffHeader = '4d4d002a00000008';
  const directoryWithOrientation = `00010112000300000001000${orientation}000000000000`;
  return Buffer.from(app1Header + tiffHeader + directoryWithOrientation, 'hex');
}

/** Returns a JPEG for each of the eight orientations. Displayed correctly, all show an upright F. */
export function buildOrientedPhotos() {
  return Object.entries(STORAGE_TRANSFORMS).map(([orientation, [a, b, c, d, e, f]]) => {
    const canvas = createCanvas(STORED_WIDTH, STORED_HEIGHT);
    const context = canvas.getContext('2d');
    context.scale(STORED_WIDTH, STORED_HEIGHT);
    context.transform(a, b, c, d, e, f);
    context.scale(1 / UPRIGHT_LETTER[0].length, 1 / UPRIGHT_LETTER.length);
    UPRIGHT_LETTER.forEach((row, y) =>
      [...row].forEach((cell, x) => {
        context.fillStyle = cell === '#' ? 'black' : 'white';
        context.fillRect(x, y, 1, 1);
      }),
    );
    const jpeg = canvas.encodeSync('jpeg');
    const buffer = Buffer.concat([
      jpeg.subarray(0, 2),
      buildExifSegment(Number(orientation)),
      jpeg.subarray(2),
    ]);
    return { name: `${orientation}.jpg`, mimeType: 'image/jpeg', buffer };
  });
}

export async function measurePhoto(content: Buffer) {
  const image = await loadImage(content);
  const { width, height } = image;
  const context = createCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  const readCell = (x: number, y: number) => {
    const left = ((x + 0.5) * width) / UPRIGHT_LETTER[0].length;
    const top = ((y + 0.5) * height) / UPRIGHT_LETTER.length;
    return context.getImageData(left, top, 1, 1).data[0] < 128 ? '#' : '.';
  };
  const letter = UPRIGHT_LETTER.map((row, y) => [...row].map((_, x) => readCell(x, y)).join(''));
  return { width, height, letter };
}
