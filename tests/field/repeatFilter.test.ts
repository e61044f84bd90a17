import { setTimeout as sleep } from 'node:timers/promises';
import { createRepeatFilter, type RepeatFilter } from '../../src/utils/repeatFilter';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function checkAndMark(filter: RepeatFilter, key: string) {
  const isRepeat = filter.isRepeat(key);
  filter.markSeen(key);
  return isRepeat;
}

function checkAfterDelays(delaysMs: number[]) {
  const filter = createRepeatFilter(1000);
  return delaysMs.map(delayMs => {
    jest.advanceTimersByTime(delayMs);
    return checkAndMark(filter, 'A');
  });
}

function blockThread(durationMs: number) {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs);
}

test('a key that keeps arriving stays a repeat', () => {
  expect(checkAfterDelays([0, 900, 900])).toEqual([false, true, true]);
});

test('a key is new again after the gap', () => {
  expect(checkAfterDelays([0, 1000])).toEqual([false, false]);
});

test('alternating keys are each reported once', () => {
  const filter = createRepeatFilter(1000);

  const results = ['A', 'B', 'A', 'B'].map(key => checkAndMark(filter, key));

  expect(results).toEqual([false, false, true, true]);
});

test('a stall of the JavaScript thread does not count towards the gap', async () => {
  jest.useRealTimers();
  const filter = createRepeatFilter(1000);
  filter.markSeen('A');

  blockThread(1100);
  // Overdue timers may run before the queued frames.
  await sleep(0);

  expect(filter.isRepeat('A')).toBe(true);
});
