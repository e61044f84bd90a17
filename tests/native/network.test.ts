import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNativeNetwork } from '../../src/services/native/network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

test('switches off the reachability requests to a third-party host', () => {
  createNativeNetwork();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  ['wifi', true, { isConnected: true, isCellular: false }],
  ['cellular', true, { isConnected: true, isCellular: true }],
  ['none', false, { isConnected: false, isCellular: false }],
  ['unknown', null, { isConnected: true, isCellular: false }],
])('maps connection type %s', async (type, isConnected, expected) => {
  jest.mocked(NetInfo.refresh).mockResolvedValueOnce({ type, isConnected } as NetInfoState);

  expect(await createNativeNetwork().getState()).toEqual(expected);
});
