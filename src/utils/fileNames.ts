import { toDateOnly } from './dateOnly';

/** File systems allow 255 bytes per name. */
const MAX_FILE_NAME_BYTES = 255;
const EXTENSION_PATTERN = /\.[a-z0-9]{1,10}$/i;

/** Returns the ASCII extension with its dot, or an empty string. */
export function getExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[0] ?? '';
}

function getStem(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '');
}

export function normalizeFileName(fileName: string): string {
  return fileName.trim().normalize('NFC');
}

/** Gives a name the extension of a JPEG. A dot inside a name, as in "Pump no.2", is kept. */
export function toJpegFileName(fileName: string): string {
  const name = normalizeFileName(fileName);
  return /\.jpe?g$/i.test(name) ? name : `${name.replace(/\.hei[cf]$/i, '')}.jpg`;
}

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '.').length;
}

/** Returns a name that is valid as one path segment on Android and iOS. */
export function toPathSegment(fileName: string): string {
  const name = fileName.replace(/[/\\\p{Cc}]|^\.+$/gu, '_');
  const extension = getExtension(name);
  let remainingBytes = MAX_FILE_NAME_BYTES - extension.length;
  let stem = '';
  for (const character of getStem(name)) {
    // iOS decomposes names, which makes them longer.
    remainingBytes -= countUtf8Bytes(character.normalize('NFD'));
    if (remainingBytes < 0) {
      break;
    }
    stem += character;
  }
  return stem + extension;
}

/** Returns the local time as "2027-01-09 09.41.07", which sorts well and is valid on any system. */
export function formatFileNameTimestamp(date: Date): string {
  const timeParts = [date.getHours(), date.getMinutes(), date.getSeconds()];
  return `${toDateOnly(date)} ${timeParts.map(part => String(part).padStart(2, '0')).join('.')}`;
}
