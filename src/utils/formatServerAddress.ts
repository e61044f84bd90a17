/** Omits `https://`, which is implied. An `http://` address of a debug build keeps its scheme. */
export function formatServerAddress(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
