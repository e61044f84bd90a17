export type ServerUrlError = 'invalid_address' | 'insecure_address';

// React Native's URL class accepts any string, so it cannot validate an address.
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([\p{L}\d](?:[\p{L}\d.-]*[\p{L}\d])?|\[[\da-f:]+\])(?::(\d{1,5}))?((?:\/[\w.~%-]+)*)\/*$/iu;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const HTTPS_PORT = 443;
const MAX_PORT = 65_535;

/** Normalizes an address as a user types it. The scheme defaults to `https`. */
export function parseServerUrl(
  text: string,
  allowsLoopbackHttp: boolean,
): { url: string } | { error: ServerUrlError } {
  const match = ADDRESS_PATTERN.exec(text.trim());
  if (!match || Number(match[3]) > MAX_PORT) {
    return { error: 'invalid_address' };
  }
  const [, typedScheme = 'https', typedHost, port, path] = match;
  const scheme = typedScheme.toLowerCase();
  const host = typedHost.toLowerCase();
  if (scheme === 'http' && !(allowsLoopbackHttp && LOOPBACK_HOSTS.includes(host))) {
    return { error: 'insecure_address' };
  }
  const hasDefaultPort = !port || (scheme === 'https' && Number(port) === HTTPS_PORT);
  return { url: `${scheme}://${host}${hasDefaultPort ? '' : `:${port}`}${path}` };
}
