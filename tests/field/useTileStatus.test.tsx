import { act, renderHook } from '@testing-library/react-native';
import { TILE_TIMEOUT_MS, useTileStatus } from '../../src/screens/map/useTileStatus';

const ONLINE = { hasTileMap: true, isOnline: true };
const OFFLINE = { ...ONLINE, isOnline: false };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a map that reports nothing falls back after the timeout', async () => {
  const { result } = await renderHook(useTileStatus, { initialProps: ONLINE });

  await act(() => jest.advanceTimersByTime(TILE_TIMEOUT_MS));

  expect(result.current).toMatchObject({ showsTiles: false, hasFailed: true });
});

test('an error while loading falls back until a retry', async () => {
  const { result } = await renderHook(useTileStatus, { initialProps: ONLINE });

  await act(() => result.current.reportError());
  expect(result.current.showsTiles).toBe(false);

  await act(() => result.current.retryLoad());
  expect(result.current.showsTiles).toBe(true);
});

test('a loaded map stays after a later error and offline', async () => {
  const { result, rerender } = await renderHook(useTileStatus, { initialProps: ONLINE });
  await act(() => result.current.reportLoad());

  await act(() => result.current.reportError());
  await rerender(OFFLINE);

  expect(result.current.showsTiles).toBe(true);
});

test('tiles are first requested when the connection returns', async () => {
  const { result, rerender } = await renderHook(useTileStatus, { initialProps: OFFLINE });
  expect(result.current.showsTiles).toBe(false);

  await rerender(ONLINE);

  expect(result.current.showsTiles).toBe(true);
});
