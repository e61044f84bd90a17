import { AxiosError } from 'axios';
import { platformTransport, type TransportService } from '../../src/services/transport';
import { isOffline } from './deviceStore';
import { fakeNetwork } from './network';

/** The app's real transport, which fails while the panel's connection is offline. */
export const fakeTransport: TransportService = {
  async httpAdapter(config) {
    if (isOffline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return platformTransport.httpAdapter(config);
  },
  openWebSocket(url, handlers) {
    const removeListener = fakeNetwork.addListener(() => connection.close());
    const connection = platformTransport.openWebSocket(url, {
      ...handlers,
      onClose(code) {
        removeListener();
        handlers.onClose(code);
      },
    });
    if (isOffline()) {
      connection.close();
    }
    return connection;
  },
};
