import { DeviceEventEmitter, NativeModules } from 'react-native';
import type { Services } from '../../src/services';

// axios looks for XMLHttpRequest when it loads, so React Native's class is installed first.
Object.assign(globalThis, {
  XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
});
const { createHttpClient } = jest.requireActual('../../src/api/httpClient');
const { platformTransport } = jest.requireActual('../../src/services/transport');

const REQUEST_ID = 1;

function sendFailingRequest(nativeMessage: string, isFlaggedAsTimeout: boolean) {
  NativeModules.Networking.sendRequest.mockImplementationOnce(
    (_request: unknown, onStart: (requestId: number) => void) => {
      onStart(REQUEST_ID);
      DeviceEventEmitter.emit('didCompleteNetworkResponse', [
        REQUEST_ID,
        nativeMessage,
        isFlaggedAsTimeout,
      ]);
    },
  );
  const services = {
    buildConfig: { appVersion: '1.0.0' },
    transport: platformTransport,
  } as Services;
  return createHttpClient(services, 'https://erp.example.test').get({ url: '/me' });
}

test.each([
  ['an iOS timeout', 'timeout', 'The request timed out.', true],
  ['an Android timeout', 'timeout', 'timeout', false],
  ['a refused connection', 'unreachable', 'Failed to connect to erp.example.test', false],
])('%s has the reason %s', async (_name, expectedReason, nativeMessage, isFlaggedAsTimeout) => {
  await expect(sendFailingRequest(nativeMessage, isFlaggedAsTimeout)).rejects.toMatchObject({
    reason: expectedReason,
  });
});
