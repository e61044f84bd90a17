import axios, {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import WebSocket from 'ws';
import type {
  TransportService,
  WebSocketConnection,
  WebSocketHandlers,
} from '../../src/services/transport';

/** A number is the status of an answer that replaces the server's. `timeout` loses the reply. */
export type Fault = 'dropRequest' | 'dropResponse' | 'timeout' | number;

export type Interceptor = (
  send: () => Promise<AxiosResponse>,
  request: InternalAxiosRequestConfig,
) => Promise<AxiosResponse>;

export function createFaultInterceptor(fault: Fault): Interceptor {
  return async (send, config) => {
    if (typeof fault === 'number') {
      const data = { code: 'injected_fault', message: `Injected status ${fault}` };
      const response = { status: fault, statusText: '', headers: {}, data, config };
      throw new AxiosError(data.message, undefined, config, null, response);
    }
    if (fault !== 'dropRequest') {
      await send().catch(() => undefined);
    }
    throw new AxiosError(
      fault,
      fault === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK,
    );
  };
}

/** Real HTTP and WebSockets, with injectable faults. A route reads like `POST /sync`, or `*`. */
export class TestTransport implements TransportService {
  isConnected = true;
  readonly requests: { route: string; body: string | undefined }[] = [];
  private readonly interceptors = new Set<{ route: string; interceptor: Interceptor }>();

  readonly httpAdapter: AxiosAdapter = request => {
    const route = `${request.method!.toUpperCase()} ${new URL(request.url!).pathname}`;
    const send = () => axios.getAdapter('http')({ ...request, proxy: false, maxRedirects: 0 });
    this.requests.push({ route, body: request.data });
    const interceptor = this.isConnected
      ? [...this.interceptors].find(entry => [route, '*'].includes(entry.route))?.interceptor
      : createFaultInterceptor('dropRequest');
    return interceptor ? interceptor(send, request) : send();
  };

  openWebSocket(url: string, handlers: WebSocketHandlers): WebSocketConnection {
    return new WebSocket(url)
      .on('open', handlers.onOpen)
      .on('message', handlers.onMessage)
      .on('close', handlers.onClose)
      .on('error', () => undefined);
  }

  /** Returns the function that removes the interceptor. */
  interceptRequests(route: string, interceptor: Interceptor) {
    const entry = { route, interceptor };
    this.interceptors.add(entry);
    return () => void this.interceptors.delete(entry);
  }

  interceptNext(route: string, interceptor: Interceptor) {
    const removeInterceptor = this.interceptRequests(route, (send, request) => {
      removeInterceptor();
      return interceptor(send, request);
    });
  }

  failNext(route: string, fault: Fault) {
    this.interceptNext(route, createFaultInterceptor(fault));
  }

  /** Runs `action` after the server has answered the next request and before the app sees the answer. */
  runBeforeNextResponse(route: string, action: () => unknown) {
    this.interceptNext(route, async send => {
      const response = await send();
      await action();
      return response;
    });
  }

  countRequests(route: string) {
    return this.requests.filter(request => request.route === route).length;
  }
}
