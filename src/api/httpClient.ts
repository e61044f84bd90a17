import axios from 'axios';
import type { Services } from '../services';
import { translateAxiosError } from './errors';
import { type Client, createClient } from './generated/client';
import { parseServerUrl } from './serverUrl';

const REQUEST_TIMEOUT_MS = 30_000;

/** Calls `send` with the headers that authorize a request, possibly more than once. */
export type Authorizer = <Result>(
  send: (headers: Record<string, string>) => Promise<Result>,
) => Promise<Result>;

/** Creates a client for the generated API functions. They reject with `HttpError` or `TransportError`. */
export function createHttpClient(
  { buildConfig, transport }: Services,
  serverUrl: string,
  authorize: Authorizer = send => send({}),
): Client {
  const address = parseServerUrl(serverUrl, buildConfig.allowsLoopbackHttp);
  if ('error' in address) {
    throw new Error(`serverUrl ${serverUrl} is refused: ${address.error}`);
  }
  const instance = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    // Without this, a timeout has the same error code as an aborted connection.
    transitional: { clarifyTimeoutError: true },
    headers: { 'X-App-Version': buildConfig.appVersion },
    adapter: request =>
      authorize(async headers => {
        try {
          return await transport.httpAdapter({
            ...request,
            headers: request.headers.concat(headers),
          });
        } catch (error) {
          throw translateAxiosError(error);
        }
      }),
  });
  return createClient({ axios: instance, baseURL: address.url, throwOnError: true });
}
