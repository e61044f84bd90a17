import type { WebSocketConnection } from '../services/transport';
import type { Account } from './account';
import { CONNECTION_BACKOFF, getBackoffDelay } from './backoff';

const TOKEN_REFUSED_CLOSE_CODE = 4401;

/** Calls `onChange` whenever the server announces a commit. Returns the function that disconnects. */
export function connectLiveUpdates(
  { api, logger, serverUrl, services }: Account,
  onChange: () => void,
): () => void {
  let socket: WebSocketConnection | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function scheduleReconnect(refusedToken?: string): void {
    if (!isStopped) {
      failureCount += 1;
      reconnectTimer = setTimeout(
        () => connectSocket(refusedToken),
        getBackoffDelay(CONNECTION_BACKOFF, failureCount),
      );
    }
  }

  function openSocket(accessToken: string): void {
    if (isStopped) {
      return;
    }
    socket = services.transport.openWebSocket(`${serverUrl.replace(/^http/, 'ws')}/live`, {
      // The token travels in a message, because URLs end up in access logs.
      onOpen: () => socket?.send(JSON.stringify({ accessToken })),
      onMessage() {
        failureCount = 0;
        onChange();
      },
      onClose: code =>
        scheduleReconnect(code === TOKEN_REFUSED_CLOSE_CODE ? accessToken : undefined),
    });
  }

  function connectSocket(refusedToken?: string): void {
    const accessToken = refusedToken ? api.renewAccessToken(refusedToken) : api.getAccessToken();
    accessToken.then(openSocket).catch((error: unknown) => {
      logger.warn('live', 'Connecting failed', error);
      scheduleReconnect(refusedToken);
    });
  }

  connectSocket();
  return () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}
