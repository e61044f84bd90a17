import type { PositionListener } from '../../src/services/fieldServices';
import {
  CAPTURE_TIMEOUT_MS,
  capturePosition,
  REFINEMENT_TIMEOUT_MS,
} from '../../src/usecases/capturePosition';

const THREE_HOURS_MS = 3 * 60 * 60 * 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startCapture(controller = new AbortController()) {
  const listeners = new Set<PositionListener>();
  const geolocation = {
    watchPosition(listener: PositionListener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  function sendFix(accuracyM: number, ageMs = 0) {
    const fix = { lat: 49.19522, lng: 16.60796, accuracyM, timestamp: Date.now() - ageMs };
    listeners.forEach(listener => listener.onFix(fix));
    return fix;
  }
  const result = capturePosition(geolocation, controller.signal);
  return { result, listeners, controller, sendFix };
}

test('a fresh fix within 100 m is accurate', async () => {
  const { result, sendFix } = startCapture();

  const fix = sendFix(100);

  expect(await result).toEqual({ outcome: 'accurate', fix });
});

test('a fix worse than 100 m is inaccurate', async () => {
  const { result, sendFix } = startCapture();

  const fix = sendFix(101);
  jest.advanceTimersByTime(REFINEMENT_TIMEOUT_MS);

  expect(await result).toEqual({ outcome: 'inaccurate', fix });
});

test('an accurate fix replaces the inaccurate one before it', async () => {
  const { result, sendFix } = startCapture();

  sendFix(1500);
  const fix = sendFix(12);

  expect(await result).toEqual({ outcome: 'accurate', fix });
});

test('the best of several inaccurate fixes is returned', async () => {
  const { result, sendFix } = startCapture();

  const [, bestFix] = [900, 150, 400].map(accuracyM => sendFix(accuracyM));
  jest.advanceTimersByTime(REFINEMENT_TIMEOUT_MS);

  expect(await result).toEqual({ outcome: 'inaccurate', fix: bestFix });
});

test('a cached fix is skipped in favour of a fresh one just before the timeout', async () => {
  const { result, sendFix } = startCapture();

  sendFix(5, THREE_HOURS_MS);
  jest.advanceTimersByTime(CAPTURE_TIMEOUT_MS - 1);
  const fix = sendFix(20);

  expect(await result).toEqual({ outcome: 'accurate', fix });
});

test('a capture with only a cached fix times out after 30 s', async () => {
  const { result, sendFix } = startCapture();

  sendFix(5, THREE_HOURS_MS);
  jest.advanceTimersByTime(30_000);

  expect(await result).toEqual({ outcome: 'timeout' });
});

test('disabled location services end the capture at once', async () => {
  const { result, listeners } = startCapture();

  listeners.forEach(listener => listener.onFailure('locationDisabled'));

  expect(await result).toEqual({ outcome: 'locationDisabled' });
});

test('cancelling stops the watch and the timer', async () => {
  const { result, listeners, controller } = startCapture();

  controller.abort();

  expect(await result).toEqual({ outcome: 'cancelled' });
  expect(listeners.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

test('an already aborted signal starts no watch', async () => {
  const controller = new AbortController();
  controller.abort();

  const { result, listeners } = startCapture(controller);

  expect(listeners.size).toBe(0);
  expect(await result).toEqual({ outcome: 'cancelled' });
});
