import { Platform, Vibration } from 'react-native';
import { vibration } from '../../src/services/native/vibration';

test.each([
  ['android', 'success', 1],
  ['android', 'warning', 2],
  ['ios', 'success', 1],
  ['ios', 'warning', 2],
] as const)('on %s, the %s pattern has %d pulses', (platform, pattern, expectedPulseCount) => {
  jest.replaceProperty(Platform, 'OS', platform);

  vibration.playPattern(pattern);

  const timingsPerPulse = platform === 'android' ? 2 : 1;
  expect(jest.mocked(Vibration).vibrate.mock.lastCall?.[0]).toHaveLength(
    expectedPulseCount * timingsPerPulse,
  );
});
