import type { Settings } from './settings';

export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_FILE_NAME_LENGTH = 500;
export const MAX_CAPTION_LENGTH = 2000;

/** A larger image is downloaded only when the user opens it. */
export const MAX_THUMBNAIL_SOURCE_BYTES = 2 * 1024 * 1024;

export const PHOTO_PRESETS = {
  standard: { maxEdgePixels: 1920, quality: 80 },
  reduced: { maxEdgePixels: 1440, quality: 70 },
  low: { maxEdgePixels: 1024, quality: 60 },
} as const satisfies Record<Settings['photoQuality'], object>;
