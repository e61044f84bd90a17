const getRealTime = Date.now;

/** Sets the app's clock off by `offsetMs` until `jest.restoreAllMocks`. The server's clock stays true. */
export function offsetClock(offsetMs: number) {
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + offsetMs);
}
