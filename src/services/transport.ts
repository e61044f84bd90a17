import axios, { type AxiosAdapter } from 'axios';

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

export const platformTransport: TransportService = {
  // `fetch` settles through a timer, and timers stop while an Android app is in the background.
  httpAdapter: config => axios.getAdapter('xhr')(config),
  openWebSocket(url, handlers) {
    const socket = new WebSocket(url);
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = () => handlers.onMessage();
    socket.onclose = event => handlers.onClose(event.code);
    return socket;
  },
};
