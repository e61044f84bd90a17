import { createRepeatFilter } from '../../src/utils/repeatFilter';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function checkAfterDelays(delaysMs: number[]) {
  const isRepeat = createRepeatFilter(1000);
  return delaysMs.map(delayMs => {
    jest.advanceTimersByTime(delayMs);
    return isRepeat('A');
  });
}

test('a key that keeps arriving stays a repeat', () => {
  expect(checkAfterDelays([0, 900, 900])).toEqual([false, true, true]);
});

test('a key is new again after the gap', () => {
  expect(checkAfterDelays([0, 1000])).toEqual([false, false]);
});

test('alternating keys are each reported once', () => {
  expect(['A', 'B', 'A', 'B'].map(createRepeatFilter(1000))).toEqual([false, false, true, true]);
});
