/** Reported by a camera component on a device without a back camera. A retry cannot help. */
export class NoCameraError extends Error {
  constructor() {
    super('The device has no camera at position "back"');
  }
}
