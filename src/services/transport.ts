import axios, { type AxiosAdapter, AxiosError, isAxiosError } from 'axios';

export interface WebSocketHandlers {
  onOpen(): void;
  onMessage(): void;
  /** Also called when the connection fails to open. */
  onClose(code: number | undefined): void;
}

export interface WebSocketConnection {
  send(text: string): void;
  close(): void;
}

export interface TransportService {
  httpAdapter: AxiosAdapter;
  openWebSocket(url: string, handlers: WebSocketHandlers): WebSocketConnection;
}

/**
 * On Android, React Native reports an elapsed `timeout` as a network error. Only OkHttp's message,
 * which becomes the response text, tells the two apart.
 */
function rethrowWithTimeoutCode(error: unknown): never {
  if (isAxiosError(error) && !error.response && error.request?.responseText === 'timeout') {
    error.code = AxiosError.ETIMEDOUT;
  }
  throw error;
}

export const platformTransport: TransportService = {
  // `fetch` settles through a timer, and timers stop while an Android app is in the background.
  httpAdapter: config => axios.getAdapter('xhr')(config).catch(rethrowWithTimeoutCode),
  openWebSocket(url, handlers) {
    const socket = new WebSocket(url);
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = () => handlers.onMessage();
    socket.onclose = event => handlers.onClose(event.code);
    return socket;
  },
};
